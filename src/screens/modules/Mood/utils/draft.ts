import type { Day, Timestamp, Zone } from "@/types/time";
import { andThen, checkAll, Problem, type Checked } from "@/utils/problems";
import { momentOf, readMoment, readPastMoment, type Moment } from "@/utils/readMoment";
import { NOTE_LIMIT, readOptionalText } from "@/utils/readText";
import { dayOf, instantOf, openingStamp, stampAt } from "@/utils/timestamps";
import type { KeptDraft, MoodDraft, MoodEntry, UnsavedMood } from "../types";

/** A day that lies ahead, as one can after a flight west, takes no new mood: its form opens on now. */
export function blankDraft(id: string, date: Day, now: Timestamp): MoodDraft {
	return { id, score: null, note: "", tagIds: [], at: momentOf(date > dayOf(now) ? now : openingStamp(date, now)) };
}

export function moodDraftOf(entry: MoodEntry): MoodDraft {
	return { id: entry.id, score: entry.score, note: entry.note ?? "", tagIds: entry.tagIds, at: momentOf(entry.at) };
}

export function checkMood(draft: MoodDraft, now: Timestamp): Checked<MoodEntry> {
	const fields = checkAll({
		id: draft.id,
		score: draft.score ?? new Problem("unchosen"),
		note: readOptionalText(draft.note, NOTE_LIMIT),
		tagIds: draft.tagIds,
		at: readPastMoment(draft.at, now),
	});
	return andThen(fields, (entry) => ({ value: { ...entry, date: dayOf(entry.at) } }));
}

/** When a draft's mood would be filed, passing over a date or a time that is half typed. */
export function stampOfDraft({ at }: KeptDraft): Timestamp {
	const stamp = readMoment(at);
	return stamp instanceof Problem ? at.original : stamp;
}

/** The draft that a form starts from: the one that it was opened on by id, or else a new mood left on its day. */
export function draftFor(unsaved: readonly UnsavedMood[], date: Day, id?: string): UnsavedMood | undefined {
	return unsaved.find(({ draft, isCorrection }) =>
		id === undefined ? !isCorrection && dayOf(stampOfDraft(draft)) === date : draft.id === id,
	);
}

/** A correction brings back only what was touched. Any other draft has no entry to take the rest from. */
export function editsOf({ draft: { touched, ...contents }, isCorrection }: UnsavedMood): Partial<MoodDraft> {
	if (!isCorrection || !touched) return contents;
	return Object.fromEntries(Object.entries(contents).filter(([field]) => touched.includes(field)));
}

/** A time picked for an unsaved mood means that time in `zone`, wherever its draft was begun. */
export function pickedIn(zone: Zone, moment: Moment): Moment {
	return { ...moment, original: stampAt(instantOf(moment.original), zone) };
}
