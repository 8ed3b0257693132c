import { commit, dayQuery, defineQuery, dailyLogQuery, defineTable, perDay } from "@/database";
import type { MoodDraft, MoodEntry, MoodScore, StoredTag } from "./types";

export const moodTable = defineTable<MoodEntry>("moodEntries", {
	id: "plain",
	date: "plain",
	at: "plain",
	score: "plain",
	note: "plain",
});

/** A draft has the id of the entry that it corrects or will become. */
const draftTable = defineTable<{ id: string; draft: MoodDraft }>("moodDrafts", { id: "plain", draft: "json" });

const tagTable = defineTable<StoredTag>("moodTags", { id: "plain", name: "plain" });

export const STORED_TAGS = defineQuery([tagTable], () => tagTable.select("ORDER BY rowid"))();

export const moodsOn = dayQuery(moodTable, "julianday(at)");

export const DAILY_MOODS = perDay<MoodScore[]>(moodTable, "json_group_array(score)");

export const scoresBetween = dailyLogQuery({ scores: DAILY_MOODS });

/** Pages hold whole days, so that no day's average is taken from a part of it. */
export const moodHistoryPage = defineQuery([moodTable], async (dayCount: number, offset: number) => {
	const entries = await moodTable.select(
		`WHERE date IN (SELECT DISTINCT date FROM moodEntries ORDER BY date DESC LIMIT ? OFFSET ?)
		ORDER BY date DESC, julianday(at) DESC, rowid DESC`,
		dayCount,
		offset,
	);
	const days = [...new Set(entries.map(({ date }) => date))];
	return days.map((day) => entries.filter(({ date }) => date === day));
});

/** Every unsaved draft, with the entry that it corrects, if any. */
export const unsavedMoods = defineQuery([draftTable], async () => {
	const drafts = await draftTable.select("");
	const entries = drafts.length > 0 ? await moodTable.select("WHERE id IN (SELECT id FROM moodDrafts)") : [];
	return drafts.map(({ id, draft }) => ({ draft, entry: entries.find((entry) => entry.id === id) }));
});

export function keepMoodDraft(id: string, draft: MoodDraft | null): Promise<void> {
	return commit(draft ? draftTable.put({ id, draft }) : draftTable.remove(id));
}

export function saveMood(entry: MoodEntry, from?: MoodEntry): Promise<void> {
	return commit([moodTable.put(entry, from), draftTable.remove(entry.id)]);
}
