import { defineQuery, selectList, type Query } from "@/database";
import { searchFor } from "@/utils/textSearch";
import { moodTable } from "./database";
import type { MoodEntry, MoodScore } from "./types";

/** No scores means any score. */
export type MoodFilter = { text: string; scores: MoodScore[]; tagId: string | null };

const FILTERED = "(?1 = '' OR instr(?1, score)) AND (?2 = '' OR instr(tagIds, ?2))";
const NEWEST_FIRST = "ORDER BY date DESC, julianday(at) DESC";

const NOTES = `(
	SELECT rowid, note FROM moodEntries INDEXED BY moodNotes WHERE note IS NOT NULL AND ${FILTERED} ${NEWEST_FIRST}
)`;

const page = defineQuery(
	[moodTable],
	async (text: string, scores: string, tag: string, limit: number, offset: number) => {
		const order = `${NEWEST_FIRST}, rowid DESC`;
		if (text === "")
			return moodTable.select(`WHERE ${FILTERED} ${order} LIMIT ?3 OFFSET ?4`, scores, tag, limit, offset);

		const notes = await selectList<[number, string]>("json_array(rowid, note)", NOTES, scores, tag);
		const { isIn } = searchFor(text);
		const matches = notes.filter(([, note]) => isIn(note));
		const rowIds = matches.slice(offset, offset + limit).map(([rowId]) => rowId);
		return moodTable.select(`WHERE rowid IN (SELECT value FROM json_each(?)) ${order}`, JSON.stringify(rowIds));
	},
);

/** Newest first. */
export function moodsMatching({ text, scores, tagId }: MoodFilter, limit: number, offset: number): Query<MoodEntry[]> {
	return page(text.trim(), scores.join(""), tagId === null ? "" : JSON.stringify(tagId), limit, offset);
}
