import { dailyLogQuery, dayPageQuery, defineQuery, defineTable, perDay, selectRows } from "@/database";
import type { KeptDraft, MoodEntry, MoodMoment, MoodScore, StoredDraft, StoredTag, UnsavedMood } from "./types";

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

export const STORED_TAGS = defineQuery([tagTable], () => tagTable.select("ORDER BY rowid"))();

export const moodsOn = dayPageQuery(moodTable, "julianday(at)");

export const notesOn = dayPageQuery(moodTable, "julianday(at)", "note IS NOT NULL");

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
