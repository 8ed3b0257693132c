import { Excerpt, ListRow } from "@/components";
import type { TouchableProps } from "@/components/Touchable";
import type { MoodEntry } from "../types";
import { describeMood } from "../wording";
import MoodFace from "./MoodFace";
import TagPills from "./TagPills";

type Props = Pick<TouchableProps, "onPress" | "testID"> & {
	entry: MoodEntry;
	tagNames: string[];
	/** What was searched for, to be marked in the note. */
	search?: string;
};

/** An entry as every list shows it. */
export default function MoodLine({ entry, tagNames, search = "", ...touch }: Props) {
	const { score, note } = entry;

	return (
		<ListRow title={describeMood(entry)} leading={<MoodFace score={score} size={38} />} {...touch}>
			{note !== null && <Excerpt text={note} search={search} />}
			{tagNames.length > 0 && <TagPills names={tagNames} score={score} />}
		</ListRow>
	);
}
