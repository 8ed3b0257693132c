import { defineQuery, defineTable, type Query } from "@/database";
import type { Day } from "@/types/time";
import { monthFirstDay, shiftDay, shiftMonth } from "@/utils/days";
import type { CalendarEvent } from "./types";
import { ZONE_DAYS } from "./utils/occurrences";

export const eventTable = defineTable<CalendarEvent>("events", {
	id: "plain",
	title: "plain",
	start: "plain",
	end: "plain",
	allDay: "flag",
	repeat: "plain",
	notes: "plain",
	zone: "plain",
	alert: "plain",
	firstDay: "plain",
	startTime: "plain",
	endTime: "plain",
	nights: "plain",
	lastDay: "plain",
	anchor: "plain",
	skipped: "json",
	seriesId: "plain",
	repeatId: "plain",
	standsFor: "plain",
});

/** The format's `isLasting` is true of an event that repeats or runs longer than this. */
const SHORT_EVENT_DAYS = 7;

const eventsAround = defineQuery([eventTable], (first: Day, until: Day) =>
	eventTable.select(
		`WHERE rowid IN (
			SELECT rowid FROM events WHERE NOT isLasting AND start >= ?1 AND start < ?2
			UNION ALL
			SELECT rowid FROM events WHERE isLasting AND reach >= ?1 AND start < ?2
		) ORDER BY rowid`,
		shiftDay(first, -SHORT_EVENT_DAYS - ZONE_DAYS),
		shiftDay(until, ZONE_DAYS),
	),
);

/** Every event that may touch a day's month; `occurrencesOn` tells which do. */
export function eventsOfMonth(day: Day): Query<CalendarEvent[]> {
	return eventsAround(monthFirstDay(day), shiftMonth(monthFirstDay(day), 1));
}

/** Every event that may still have an alert ahead. */
export function alertingEvents(today: Day): Promise<CalendarEvent[]> {
	return eventTable.select("WHERE alert IS NOT NULL AND reach >= ?", shiftDay(today, -ZONE_DAYS));
}

export function partsOf(seriesId: string): Promise<CalendarEvent[]> {
	return eventTable.select("WHERE id = ?1 OR seriesId = ?1", seriesId);
}

/** An event, with every part of its series, itself included. */
export type EventInSeries = { event: CalendarEvent; parts: CalendarEvent[] };

export const eventInSeries = defineQuery([eventTable], async (id: string): Promise<EventInSeries | null> => {
	const event = await eventTable.byId(id).load();
	return event && { event, parts: await partsOf(event.seriesId ?? id) };
});
