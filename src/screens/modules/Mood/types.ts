import type { EntryParams } from "@/types/routes";
import type { Day, Time, Timestamp } from "@/types/time";
import type { Moment } from "@/utils/readMoment";

export type MoodScore = 1 | 2 | 3 | 4 | 5;

export type MoodEntry = {
	id: string;
	date: Day;
	at: Timestamp;
	score: MoodScore;
	note: string | null;
	tagIds: string[];
};

/** What patterns need of an entry, which leaves out its note. */
export type MoodMoment = Pick<MoodEntry, "score" | "tagIds"> & { time: Time };

export type MoodTag = { id: string; name: string };

/** Without a name, it is a starter tag that was removed. */
export type StoredTag = { id: string; name: string | null };

/** The form's contents. */
export type MoodDraft = { id: string; score: MoodScore | null; note: string; tagIds: string[]; at: Moment };

/** The contents as they are stored while unsaved, with the fields that the user changed. Format 3 had neither those nor tags. */
export type KeptDraft = Omit<MoodDraft, "tagIds"> & { tagIds?: string[]; touched?: string[] };

/** `isCorrection` holds while an entry has the draft's id. */
export type UnsavedMood = { draft: KeptDraft; isCorrection: boolean };

declare module "@/types/routes" {
	interface Routes {
		/** `askedAbout` is the day of the check-in that a new mood answers. */
		MoodEditor: EntryParams & { askedAbout?: Day; draftId?: string; startsInNote?: boolean };
		MoodHistory: undefined;
		MoodTags: undefined;
		/** An id that no tag has yet makes a new one. */
		MoodTagEditor: { id: string };
	}
}
