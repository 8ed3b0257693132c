import { commit } from "@/database";
import { draftTable, moodTable, tagTable } from "./database";
import type { KeptDraft, MoodEntry, MoodTag } from "./types";
import { isStarter } from "./utils/tags";

export function keepMoodDraft(id: string, draft: KeptDraft | null): Promise<void> {
	return commit(draft ? draftTable.put({ id, draft }) : draftTable.remove(id));
}

export function saveMood(entry: MoodEntry, from?: MoodEntry): Promise<void> {
	return commit([moodTable.put(entry, from), draftTable.remove(entry.id)]);
}

export function saveTag(tag: MoodTag): Promise<void> {
	return commit(tagTable.put(tag));
}

export function removeTag(id: string): Promise<void> {
	return commit(isStarter(id) ? tagTable.put({ id, name: null }) : tagTable.remove(id));
}
