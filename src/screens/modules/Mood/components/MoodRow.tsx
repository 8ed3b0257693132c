import { memo } from "react";
import { AppText, Emoji, ListRow } from "@/components";
import { useRouter } from "@/hooks";
import { showTime } from "@/i18n";
import { timeOf } from "@/utils/timestamps";
import type { MoodEntry } from "../types";
import { FACES, moodWord } from "../wording";

/** Without `onOpen`, a tap opens the entry's form over the screen. */
type Props = { entry: MoodEntry; onOpen?: (entry: MoodEntry) => unknown };

function MoodRow({ entry, onOpen }: Props) {
	const router = useRouter();
	return (
		<ListRow
			title={`${moodWord(entry.score)} · ${showTime(timeOf(entry.at))}`}
			leading={<Emoji symbol={FACES[entry.score]} size={26} />}
			onPress={() => (onOpen ? onOpen(entry) : router.navigate("MoodEditor", { date: entry.date, id: entry.id }))}
			testID="mood-row"
		>
			{entry.note !== null && (
				<AppText kind="secondary" tone="muted">
					{entry.note}
				</AppText>
			)}
		</ListRow>
	);
}

export default memo(MoodRow);
