import { dailyLogQuery, dayPageQuery, defineQuery, defineTable, perDay, selectRows } from "@/database";
import type { Day } from "@/types/time";
import type {
	KeptDraft,
	MoodEntry,
	MoodImport,
	MoodMoment,
	MoodScore,
	StoredDraft,
	StoredTag,
	UnsavedMood,
} from "./types";

export const moodTable = defineTable<MoodEntry>("moodEntries", {
	id: "plain",
	date: "plain",
	at: "plain",
	isTimeKnown: "flag",
	score: "plain",
	note: "plain",
	tagIds: "json",
});

export const draftTable = defineTable<StoredDraft>("moodDrafts", { id: "plain", draft: "json" });

export const tagTable = defineTable<StoredTag>("moodTags", { id: "plain", name: "plain" });

export const importTable = defineTable<MoodImport>("moodImports", {
	id: "plain",
	at: "plain",
	count: "plain",
	tagIds: "json",
	entryIds: "json",
});

export const STORED_TAGS = defineQuery([tagTable], () => tagTable.select("ORDER BY rowid"))();

export const moodsOn = dayPageQuery(moodTable, "julianday(at)");

export const notesOn = dayPageQuery(moodTable, "julianday(at)", "note IS NOT NULL");

export const notesBetween = (first: Day, last: Day): Promise<MoodEntry[]> =>
	moodTable.select("WHERE date BETWEEN ? AND ? AND note IS NOT NULL ORDER BY date, julianday(at), rowid", first, last);

const RECENT_MOODS = 300;

/** The tags of the latest moods, the most used first. */
export const USUAL_TAG_IDS = defineQuery([moodTable], async () => {
	const used = await selectRows<{ id: string }>(
		`SELECT value AS id FROM (SELECT tagIds FROM moodEntries ORDER BY date DESC, julianday(at) DESC LIMIT ${RECENT_MOODS}), json_each(tagIds)
		GROUP BY value ORDER BY count(*) DESC`,
	);
	return used.map(({ id }) => id);
})();

export const HAS_MOODS = defineQuery(
	[moodTable],
	async () => (await selectRows("SELECT 1 FROM moodEntries LIMIT 1")).length > 0,
)();

export const allMoods = (): Promise<MoodEntry[]> => moodTable.select("ORDER BY date, julianday(at), rowid");

export const DAILY_MOODS = perDay<MoodScore[]>(moodTable, "json_group_array(score)");

export const scoresBetween = dailyLogQuery({ scores: DAILY_MOODS });

export const momentsBetween = dailyLogQuery({
	moments: perDay<MoodMoment[]>(
		moodTable,
		"json_group_array(json_object('at', iif(isTimeKnown, at, NULL), 'score', score, 'tagIds', json(tagIds)))",
	),
});

export const UNSAVED_MOODS = defineQuery([draftTable, moodTable], async (): Promise<UnsavedMood[]> => {
	const rows = await selectRows<{ draft: string; hasEntry: number }>(
		"SELECT draft, EXISTS (SELECT 1 FROM moodEntries WHERE id = moodDrafts.id) AS hasEntry FROM moodDrafts",
	);
	return rows.map(({ draft, hasEntry }) => ({ draft: JSON.parse(draft) as KeptDraft, isCorrection: hasEntry === 1 }));
})();
