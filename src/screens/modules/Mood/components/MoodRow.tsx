import { memo } from "react";
import { useRouter } from "@/hooks";
import { useMoodTags } from "../tags";
import type { MoodEntry } from "../types";
import { tagNamesOf } from "../utils/tags";
import MoodLine from "./MoodLine";

type Props = {
	entry: MoodEntry;
	/** What was searched for, to be marked in the note. */
	search?: string;
	/** Without it, a tap opens the entry's form over the screen. */
	onOpen?: (entry: MoodEntry) => unknown;
};

function MoodRow({ entry, search, onOpen }: Props) {
	const router = useRouter();
	const { id, date, tagIds } = entry;
	const tagNames = tagNamesOf(tagIds, useMoodTags() ?? []);

	return (
		<MoodLine
			entry={entry}
			tagNames={tagNames}
			search={search}
			onPress={() => (onOpen ? onOpen(entry) : router.navigate("MoodEditor", { date, id }))}
			testID="mood-row"
		/>
	);
}

export default memo(MoodRow);
