import type { EntryParams } from "@/types/routes";
import type { Day, Timestamp } from "@/types/time";
import type { Moment } from "@/utils/readMoment";

export type MoodScore = 1 | 2 | 3 | 4 | 5;

export type MoodEntry = { id: string; date: Day; at: Timestamp; score: MoodScore; note: string | null };

export type MoodTag = { id: string; name: string };

/** Without a name, it is a starter tag that was removed. */
export type StoredTag = { id: string; name: string | null };

/** The form's contents. */
export type MoodDraft = { id: string; score: MoodScore | null; note: string; at: Moment };

/** The contents as they are stored while unsaved, with the fields that the user changed. Format 3 stored no `touched`. */
export type KeptDraft = MoodDraft & { touched?: string[] };

/** `isCorrection` holds while an entry has the draft's id. */
export type UnsavedMood = { draft: KeptDraft; isCorrection: boolean };

declare module "@/types/routes" {
	interface Routes {
		MoodEditor: EntryParams & { draftId?: string; startsInNote?: boolean };
		MoodHistory: undefined;
	}
}
