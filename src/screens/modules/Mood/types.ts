import type { EntryParams } from "@/types/routes";
import type { Day, Timestamp } from "@/types/time";
import type { EntryMoment } from "@/utils/readMoment";

export type MoodScore = 1 | 2 | 3 | 4 | 5;

export type MoodEntry = {
	id: string;
	/** The day that it counts for: that of `at`, or the one before. */
	date: Day;
	at: Timestamp;
	/** False for a day that was filled in or imported without a time. */
	isTimeKnown: boolean;
	score: MoodScore;
	note: string | null;
	tagIds: string[];
};

/** What patterns need of an entry, which leaves out its note. `at` is null if its time is not known. */
export type MoodMoment = Pick<MoodEntry, "score" | "tagIds"> & { at: Timestamp | null };

/** `entryIds` outlast their entries, so that one that was deleted here is not imported again. `tagIds` are the tags that it made. */
export type MoodImport = { id: string; at: Timestamp; count: number; tagIds: string[]; entryIds: string[] };

export type MoodTag = { id: string; name: string };

/** Without a name, it is a starter tag that was removed. */
export type StoredTag = { id: string; name: string | null };

/** The form's contents. */
export type MoodDraft = Pick<MoodEntry, "id" | "tagIds" | "isTimeKnown"> & {
	score: MoodScore | null;
	note: string;
	at: EntryMoment;
};

/** The contents as they are stored while unsaved, with the fields that the user changed. Earlier formats stored less. */
export type KeptDraft = Partial<MoodDraft> & Omit<MoodDraft, "tagIds" | "isTimeKnown"> & { touched?: string[] };

/** It has the id of the entry that it corrects or will become. */
export type StoredDraft = { id: string; draft: KeptDraft };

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
