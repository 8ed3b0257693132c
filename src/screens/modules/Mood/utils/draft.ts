import type { Day, Timestamp, Zone } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { andThen, checkAll, Problem, type Checked } from "@/utils/problems";
import { countedDay, dayPickedIn, entryMomentOf, readMoment, readPastMoment, type Moment } from "@/utils/readMoment";
import { MOOD_NOTE_LIMIT, readOptionalText } from "@/utils/readText";
import { dayOf, instantOf, openingStamp, stampAt, timeOf } from "@/utils/timestamps";
import type { KeptDraft, MoodDraft, MoodEntry, UnsavedMood } from "../types";

/**
 * A day that lies ahead, as one can after a flight west, takes no new mood: its form opens on now. The answer to
 * yesterday's check-in keeps its real time.
 */
export function blankDraft(id: string, day: Day, now: Timestamp, isAnswer: boolean): MoodDraft {
	const date = day > dayOf(now) ? dayOf(now) : day;
	const at = isAnswer && shiftDay(date, 1) === dayOf(now) ? now : openingStamp(date, now);
	return { id, score: null, note: "", tagIds: [], at: entryMomentOf({ date, at }), isTimeKnown: at === now };
}

export function moodDraftOf({ date, at, note, ...rest }: MoodEntry): MoodDraft {
	return { ...rest, note: note ?? "", at: entryMomentOf({ date, at }) };
}

export function checkMood(draft: MoodDraft, now: Timestamp, isNew: boolean): Checked<MoodEntry> {
	const { date, time, original } = draft.at;
	const fields = checkAll({
		id: draft.id,
		score: draft.score ?? new Problem("unchosen"),
		note: readOptionalText(draft.note, MOOD_NOTE_LIMIT),
		tagIds: draft.tagIds,
		at: readPastMoment(draft.at, now),
		// The time that a form opened at says nothing of another day.
		isTimeKnown: time !== timeOf(original) || (draft.isTimeKnown && !(isNew && date !== dayOf(original))),
	});
	return andThen(fields, (entry) => ({ value: { ...entry, date: countedDay(dayOf(entry.at), draft.at) } }));
}

/** When a draft's mood would be filed, passing over a date or a time that is half typed. */
export function stampOfDraft({ at }: KeptDraft): Timestamp {
	const stamp = readMoment(at);
	return stamp instanceof Problem ? at.original : stamp;
}

/** The draft that a form starts from: the one that it was opened on by id, or else a new mood left on its day. */
export function draftFor(unsaved: readonly UnsavedMood[], date: Day, id?: string): UnsavedMood | undefined {
	return unsaved.find(({ draft, isCorrection }) =>
		id === undefined ? !isCorrection && dayPickedIn(draft.at) === date : draft.id === id,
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
