import type { EntryParams } from "@/types/routes";
import type { Day, Timestamp } from "@/types/time";
import type { Moment } from "@/utils/readMoment";

export type MoodScore = 1 | 2 | 3 | 4 | 5;

export type MoodEntry = { id: string; date: Day; at: Timestamp; score: MoodScore; note: string | null };

export type MoodTag = { id: string; name: string };

/** Without a name, it is a starter tag that was removed. */
export type StoredTag = { id: string; name: string | null };

/** The form's contents. It is also stored while unsaved, so changing its shape takes a migration. */
export type MoodDraft = { id: string; score: MoodScore | null; note: string; at: Moment };

declare module "@/types/routes" {
	interface Routes {
		MoodEditor: EntryParams & { startsInNote?: boolean };
		MoodHistory: undefined;
	}
}
