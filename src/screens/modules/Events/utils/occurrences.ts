import type { Day, Timestamp, Zone } from "@/types/time";
import { daysBetween, shiftDay } from "@/utils/days";
import { dayOf, instantOf, stampAt, timeOf } from "@/utils/timestamps";
import type { CalendarEvent, Occurrence, Span } from "../types";
import { nextDay, spanOn } from "./schedule";

/** How far a date in one zone can be from the same instant's date in another. */
export const ZONE_DAYS = 2;

/** A timed occurrence is read in the phone's zone; an all-day one keeps its dates. */
export function occurrenceOf(event: CalendarEvent, day: Day, zone: Zone): Occurrence {
	if (event.allDay || (event.zone === zone && event.repeat !== "none")) {
		return { event, day, ...spanOn(event, day, zone) };
	}
	const { start, end } = event.repeat === "none" ? event : spanOn(event, day, event.zone);
	const here = (stamp: Timestamp): Timestamp => stampAt(instantOf(stamp), zone);
	return { event, day, start: here(start), end: here(end) };
}

/** An end at 00:00 does not touch that day. */
export function lastDayTouched({ start, end }: Span): Day {
	return timeOf(end) === "00:00" && dayOf(end) > dayOf(start) ? shiftDay(dayOf(end), -1) : dayOf(end);
}

const touches = (span: Span, day: Day): boolean => dayOf(span.start) <= day && day <= lastDayTouched(span);

export const keepsDates = ({ allDay, zone }: CalendarEvent, phoneZone: Zone): boolean => allDay || zone === phoneZone;

/** The days of the occurrences that may touch a range. */
function daysNear(event: CalendarEvent, first: Day, last: Day, zone: Zone): Day[] {
	const slack = keepsDates(event, zone) ? 0 : ZONE_DAYS;
	const lead = event.nights + slack;
	const [from, to] = [lead === 0 ? first : shiftDay(first, -lead), slack === 0 ? last : shiftDay(last, slack)];
	const days: Day[] = [];
	for (let day = nextDay(event, from); day && day <= to; day = day < to ? nextDay(event, shiftDay(day, 1)) : null) {
		days.push(day);
	}
	return days;
}

/** All-day events first, then by start. A repeat that runs overnight is there twice. */
export function occurrencesOn(events: readonly CalendarEvent[], day: Day, zone: Zone): Occurrence[] {
	const rank = ({ event, start }: Occurrence): number => (event.allDay ? Number.MIN_SAFE_INTEGER : instantOf(start));
	return events
		.flatMap((event) => daysNear(event, day, day, zone).map((near) => occurrenceOf(event, near, zone)))
		.filter((occurrence) => touches(occurrence, day))
		.map((occurrence) => ({ occurrence, rank: rank(occurrence) }))
		.sort((a, b) => a.rank - b.rank)
		.map(({ occurrence }) => occurrence);
}

export function daysWithEvents(events: readonly CalendarEvent[], first: Day, last: Day, zone: Zone): Set<Day> {
	const marked = new Set<Day>();
	const dayCount = daysBetween(first, last) + 1;
	for (const event of events) {
		if (marked.size === dayCount) break;
		const isWithinDay = event.nights === 0 && keepsDates(event, zone);
		for (const near of daysNear(event, first, last, zone)) {
			const span = isWithinDay ? undefined : occurrenceOf(event, near, zone);
			const [from, to] = span ? [dayOf(span.start), lastDayTouched(span)] : [near, near];
			for (let day = from < first ? first : from; day <= to && day <= last; day = shiftDay(day, 1)) marked.add(day);
		}
	}
	return marked;
}
