import { memo } from "react";
import { Excerpt, ListRow } from "@/components";
import { useRouter } from "@/hooks";
import { showTime } from "@/i18n";
import { timeOf } from "@/utils/timestamps";
import type { MoodEntry } from "../types";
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

	const { id, date, at, score, note, tagIds } = entry;

	return (
		<ListRow
			title={`${moodWord(score)} · ${showTime(timeOf(at))}`}
			leading={<MoodFace score={score} size={38} />}
			onPress={() => (onOpen ? onOpen(entry) : router.navigate("MoodEditor", { date, id }))}
			testID="mood-row"
		>
			{note !== null && <Excerpt text={note} search={search} />}
			{tagIds.length > 0 && <TagPills tagIds={tagIds} score={score} />}
		</ListRow>
	);
}

export default memo(MoodRow);
