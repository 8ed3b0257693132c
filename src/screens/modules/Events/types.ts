import type { Day, Timestamp, Zone } from "@/types/time";
import type { Alert } from "@/utils/alerts";
import type { Repeat } from "@/utils/repeats";

/** What the editor sets. An all-day event runs from 00:00 on its first day to 23:59 on its last. */
export type EventFields = {
	title: string;
	start: Timestamp;
	end: Timestamp;
	allDay: boolean;
	repeat: Repeat;
	/** No occurrence starts after it. */
	lastDay: Day | null;
	alert: Alert;
	notes: string | null;
};

/** A repeat's wall times and all its days are those of `zone`. */
export type CalendarEvent = EventFields & {
	id: string;
	zone: Zone;
	/** What a monthly or yearly repeat counts from, if its start fell in a month too short for its date. */
	anchor: Day | null;
	/** The days whose occurrence was deleted, or changed into a record of its own. */
	skipped: Day[];
	/** Changing some occurrences splits a series into parts. This is the id of the record that it began as. */
	seriesId: string | null;
};

/** `day` names it within its event, wherever the phone is. `start` and `end` are in the phone's zone. */
export type Occurrence = { event: CalendarEvent; day: Day; start: Timestamp; end: Timestamp };

/** Which occurrences of a series a save or a delete is for. */
export type Scope = "one" | "later" | "all";

declare module "@/types/routes" {
	interface Routes {
		/** `date` is where a new event starts, or a saved one's occurrence. `listedOn` is the day on the screen behind. */
		EventEditor: { date: Day; id?: string; listedOn?: Day };
	}
}
