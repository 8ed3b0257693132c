import { commit } from "@/database";
import { addEntryWithUndo, offerUndo, type Toast } from "@/hooks";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { draftTable, moodTable, tagTable } from "./database";
import { announceNewMood } from "./newMoods";
import type { KeptDraft, MoodEntry, MoodTag } from "./types";
import { isStarter } from "./utils/tags";

export function keepMoodDraft(id: string, draft: KeptDraft | null): Promise<void> {
	return commit(draft ? draftTable.put({ id, draft }) : draftTable.remove(id));
}

export async function saveMood(
	entry: MoodEntry,
	from: MoodEntry | undefined,
	askedAbout: Day | undefined,
): Promise<void> {
	await commit([moodTable.put(entry, from), draftTable.remove(entry.id)]);
	if (!from) announceNewMood({ ...entry, askedAbout });
}

/** From a single tap. */
export async function addMood(entry: MoodEntry, toast: Toast): Promise<void> {
	await addEntryWithUndo(moodTable, entry, toast);
	announceNewMood(entry);
}

/** Undo also brings back what was typed over the entry and not saved, as its draft. */
export async function removeMood(id: string, draft: KeptDraft | null): Promise<void> {
	const entry = await commit(async () => ({
		result: await moodTable.byId(id).load(),
		changes: [moodTable.remove(id), draftTable.remove(id)],
	}));
	const restoring = [entry && moodTable.put(entry), draft && draftTable.put({ id, draft })].filter(
		(change) => change !== null,
	);
	if (restoring.length > 0) offerUndo({ about: id, message: t("mood.deleted") }, () => commit(restoring));
}

export function saveTag(tag: MoodTag): Promise<void> {
	return commit(tagTable.put(tag));
}

export function removeTag(id: string): Promise<void> {
	return commit(isStarter(id) ? tagTable.put({ id, name: null }) : tagTable.remove(id));
}
