import { memo } from "react";
import { Text } from "react-native";
import { AppText, ListRow } from "@/components";
import { useRouter } from "@/hooks";
import { showTime } from "@/i18n";
import { FONT, themedSheet } from "@/theme";
import { timeOf } from "@/utils/timestamps";
import type { MoodEntry } from "../types";
import { excerptOf } from "../utils/excerpt";
import { moodWord } from "../wording";
import MoodFace from "./MoodFace";
import TagPills from "./TagPills";

type Props = {
	entry: MoodEntry;
	/** What was searched for, to be marked in the note. */
	search?: string;
	/** Without it, a tap opens the entry's form over the screen. */
	onOpen?: (entry: MoodEntry) => unknown;
};

function MoodRow({ entry, search = "", onOpen }: Props) {
	const router = useRouter();
	const sheet = useSheet();
	const { id, date, at, score, note, tagIds } = entry;
	const excerpt = note !== null && excerptOf(note, search);
	return (
		<ListRow
			title={`${moodWord(score)} · ${showTime(timeOf(at))}`}
			leading={<MoodFace score={score} size={38} />}
			onPress={() => (onOpen ? onOpen(entry) : router.navigate("MoodEditor", { date, id }))}
			testID="mood-row"
		>
			{excerpt && (
				<AppText kind="secondary" tone="muted">
					{excerpt.before}
					{excerpt.match !== "" && (
						<Text style={sheet.match} testID="match">
							{excerpt.match}
						</Text>
					)}
					{excerpt.after}
				</AppText>
			)}
			{tagIds.length > 0 && <TagPills tagIds={tagIds} score={score} />}
		</ListRow>
	);
}

export default memo(MoodRow);

const useSheet = themedSheet((colors) => ({
	match: { fontFamily: FONT.semibold, color: colors.strong, backgroundColor: colors.tint },
}));
