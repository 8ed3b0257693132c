import { memo } from "react";
import { AppText, Emoji, ListRow } from "@/components";
import { useRouter } from "@/hooks";
import { showTime } from "@/i18n";
import { timeOf } from "@/utils/timestamps";
import type { MoodEntry } from "../types";
import { FACES, moodWord } from "../wording";

/** `opensBy` is "replace" inside the form, so that forms do not pile up. */
type Props = { entry: MoodEntry; opensBy?: "navigate" | "replace" };

function MoodRow({ entry, opensBy = "navigate" }: Props) {
	const router = useRouter();
	const params = { date: entry.date, id: entry.id };
	return (
		<ListRow
			title={`${moodWord(entry.score)} · ${showTime(timeOf(entry.at))}`}
			leading={<Emoji symbol={FACES[entry.score]} size={26} />}
			onPress={() =>
				opensBy === "replace" ? router.replace("MoodEditor", params) : router.navigate("MoodEditor", params)
			}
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
