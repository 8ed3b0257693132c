import { defineQuery, selectRows, type Query } from "@/database";
import { moodTable } from "./database";
import type { MoodEntry, MoodScore } from "./types";
import { globFor, quickGlobsFor } from "./utils/search";

/** No scores means any score. */
export type MoodFilter = { text: string; scores: MoodScore[]; tagId: string | null };

// Pasted text can hold an accent as a sign of its own after the letter.
const LOOSE_ACCENTS = [0x300, 0x301, 0x302, 0x303, 0x304, 0x306, 0x307, 0x308, 0x30a, 0x30b, 0x30c, 0x327, 0x328];
const STRIPPED = LOOSE_ACCENTS.reduce((text, accent) => `replace(${text}, char(${accent}), '')`, "note");

// In UTF-8, loose accents and the letters just past Latin-1 (ř, ś) start with these bytes.
const IS_UNUSUAL = ["CC", "C4", "C5"].map((byte) => `instr(CAST(note AS BLOB), x'${byte}')`).join(" OR ");

// The exact pattern is slow, so quick ones first rule out most of the usual notes.
const MAY_MATCH = "lower(note) GLOB ?6 OR (?7 <> '' AND length(note) < length(CAST(note AS BLOB)) AND note GLOB ?7)";
const MATCHES = `CASE WHEN ${IS_UNUSUAL} THEN ${STRIPPED} GLOB ?5 WHEN ${MAY_MATCH} THEN note GLOB ?5 END`;

const IN_NOTES = "INDEXED BY moodNotes WHERE note IS NOT NULL";
const FILTERED = "(?1 = '' OR instr(?1, score)) AND (?2 = '' OR instr(tagIds, ?2))";
const NEWEST_FIRST = "ORDER BY date DESC, julianday(at) DESC";
const PAGE = "LIMIT ?3 OFFSET ?4";

const page = defineQuery([moodTable], (text: string, ...params: (string | number)[]) => {
	const glob = globFor(text);
	if (glob === "") return moodTable.select(`WHERE ${FILTERED} ${NEWEST_FIRST}, rowid DESC ${PAGE}`, ...params);
	const clauses = `${IN_NOTES} AND ${MATCHES} AND ${FILTERED} ${NEWEST_FIRST} ${PAGE}`;
	return moodTable.select(clauses, ...params, glob, ...quickGlobsFor(text));
});

/** Newest first. */
export function moodsMatching({ text, scores, tagId }: MoodFilter, limit: number, offset: number): Query<MoodEntry[]> {
	return page(text.trim(), scores.join(""), tagId === null ? "" : JSON.stringify(tagId), limit, offset);
}

/** Brings the notes from disk into SQLite's cache, so that the first search is as quick as the next. */
export async function prepareSearch(): Promise<void> {
	// Years of notes outgrow the usual 2 MB, and each key would then read them all from disk again.
	await selectRows("PRAGMA cache_size = -16000");
	await selectRows(`SELECT count(*) FROM moodEntries ${IN_NOTES}`);
}
