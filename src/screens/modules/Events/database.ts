import { defineQuery, defineTable } from "@/database";
import type { Day } from "@/types/time";
import { shiftDay } from "@/utils/days";
import type { CalendarEvent } from "./types";

export const eventTable = defineTable<CalendarEvent>("events", {
	id: "plain",
	title: "plain",
	start: "plain",
	end: "plain",
	allDay: "flag",
	repeat: "plain",
	notes: "plain",
});

/** The format's `isLasting` is true of an event that repeats or runs longer than this. */
const SHORT_EVENT_DAYS = 7;

/** How far a stored date can be from the same instant's date in another zone. */
const ZONE_DAYS = 2;

/** Every event that may touch a range of days; `occurrencesOn` tells which do. */
export const eventsAround = defineQuery([eventTable], (first: Day, last: Day) =>
	eventTable.select(
		`WHERE rowid IN (
			SELECT rowid FROM events WHERE NOT isLasting AND start >= ?1 AND start < ?2
			UNION ALL
			SELECT rowid FROM events WHERE isLasting AND reach >= ?1 AND start < ?2
		) ORDER BY rowid`,
		shiftDay(first, -SHORT_EVENT_DAYS - ZONE_DAYS),
		shiftDay(last, ZONE_DAYS + 1),
	),
);
