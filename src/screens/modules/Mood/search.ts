import { defineQuery, type Query } from "@/database";
import { moodTable } from "./database";
import type { MoodEntry, MoodScore } from "./types";
import { globFor } from "./utils/search";

/** No scores means any score. */
export type MoodFilter = { text: string; scores: MoodScore[]; tagId: string | null };

// Pasted text can hold an accent as a sign of its own after the letter. In UTF-8 each of those starts with byte CC.
const LOOSE_ACCENTS = [..."\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030a\u030b\u030c\u0327\u0328"];
const STRIPPED = LOOSE_ACCENTS.reduce((text, accent) => `replace(${text}, char(${accent.charCodeAt(0)}), '')`, "note");
const NOTE = `iif(instr(CAST(note AS BLOB), x'CC'), ${STRIPPED}, note)`;

// The notes themselves are searched, so there is no second copy of them to keep in step or to leave a trace in.
const page = defineQuery([moodTable], (glob: string, scores: string, tag: string, limit: number, offset: number) =>
	moodTable.select(
		`WHERE (?2 = '' OR instr(?2, score)) AND (?3 = '' OR instr(tagIds, ?3)) AND (?1 = '' OR ${NOTE} GLOB ?1)
		ORDER BY date DESC, julianday(at) DESC, rowid DESC LIMIT ?4 OFFSET ?5`,
		glob,
		scores,
		tag,
		limit,
		offset,
	),
);

/** Newest first. */
export function moodsMatching({ text, scores, tagId }: MoodFilter, limit: number, offset: number): Query<MoodEntry[]> {
	return page(globFor(text), scores.join(""), tagId === null ? "" : JSON.stringify(tagId), limit, offset);
}
