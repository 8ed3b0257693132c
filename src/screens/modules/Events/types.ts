import type { Day, Time, Timestamp, Zone } from "@/types/time";
import type { Alert } from "@/utils/alerts";
import type { Repeat } from "@/utils/repeats";

/** Wall times from a first day, and the number of midnights between them. All day is 00:00 to 23:59. */
export type Timing = { firstDay: Day; startTime: Time; endTime: Time; nights: number };

export type Span = { start: Timestamp; end: Timestamp };

/** What the editor sets. A single event is read from its span, and a repeat from its timing alone. */
export type EventFields = Timing &
	Span & {
		title: string;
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
	/** What a repeat counts from, if it goes on from an earlier one. */
	anchor: Day | null;
	/** The days whose occurrence was deleted, or changed alone. */
	skipped: Day[];
	/** A series is repeats that follow each other, and their exceptions. This is the id of the record that it began as. */
	seriesId: string | null;
	/** An exception is a single event that stands for one day of a repeat. */
	repeatId: string | null;
	standsFor: Day | null;
};

/** `day` names it within its event, wherever the phone is. Its span is in the phone's zone. */
export type Occurrence = Span & { event: CalendarEvent; day: Day };

declare module "@/types/routes" {
	interface Routes {
		/** `date` is where a new event starts, or a saved one's occurrence. */
		EventEditor: { date: Day; id?: string };
	}
}
