import type { MoodEntry, MoodTag } from "@/screens/modules/Mood";
import type { Timestamp } from "@/types/time";
import { groupedBy } from "@/utils/groupedBy";
import { foldText } from "@/utils/readText";
import { offsetTextOf, openingStamp, stampOn } from "@/utils/timestamps";
import type { NewRow } from "./planImport";

/** The wall time stays as it is written, also in an hour that daylight saving skips. */
function stampOf({ date, row: { time } }: NewRow, now: Timestamp): Timestamp {
	return time === null ? openingStamp(date, now) : `${date}T${time}:00.000${offsetTextOf(stampOn(date, time))}`;
}

/** The tags that the phone lacks, spelled as the file first has them. */
export function newTagNames(rows: readonly NewRow[], tags: readonly MoodTag[]): string[] {
	const firstLines = new Map<string, number>();
	for (const { row } of rows)
		for (const name of row.tags) firstLines.set(name, Math.min(row.line, firstLines.get(name) ?? Infinity));

	const known = new Set(tags.map(({ name }) => foldText(name)));
	const inFileOrder = [...firstLines].sort((a, b) => a[1] - b[1]).map(([name]) => name);
	return [...groupedBy(inFileOrder, foldText)].flatMap(([folded, spellings]) =>
		known.has(folded) ? [] : spellings.slice(0, 1),
	);
}

/** `tags` has a tag for each of the rows' names. */
export function entriesOf(rows: readonly NewRow[], tags: readonly MoodTag[], now: Timestamp): MoodEntry[] {
	const ids = new Map(tags.map(({ id, name }) => [foldText(name), id]));

	return rows.map((each) => {
		const { id, date, score, row } = each;
		const tagIds = [...new Set(row.tags.flatMap((name) => ids.get(foldText(name)) ?? []))].sort();
		return { id, date, at: stampOf(each, now), isTimeKnown: row.time !== null, score, note: row.note, tagIds };
	});
}
