import type { Day, Time, Timestamp, Zone } from "@/types/time";
import { daysBetween, shiftDay } from "@/utils/days";
import { dayOf, instantOf, stampAt, timeOf } from "@/utils/timestamps";
import type { CalendarEvent } from "../types";

const DAYS_APART = { none: Infinity, daily: 1, weekly: 7 };

export type Occurrence = { event: CalendarEvent; firstDay: Day; startTime: Time; endDay: Day; endTime: Time };

/** A timed event follows the device's zone; an all-day one keeps its dates. */
export function localStamp({ allDay }: CalendarEvent, stamp: Timestamp, zone?: Zone): Timestamp {
	return allDay ? stamp : stampAt(instantOf(stamp), zone);
}

/** Makes a function that finds an event's latest occurrence that touches a day. A repeat keeps its wall times. */
function finderFor(event: CalendarEvent, zone?: Zone): (day: Day) => Occurrence | null {
	const start = localStamp(event, event.start, zone);
	const end = localStamp(event, event.end, zone);
	const extraDays = daysBetween(dayOf(start), dayOf(end));
	const extraDaysTouched = extraDays > 0 && timeOf(end) === "00:00" ? extraDays - 1 : extraDays;

	return (day) => {
		if (day < dayOf(start) || (event.repeat === "none" && day > dayOf(end))) return null;
		const daysIn = daysBetween(dayOf(start), day) % DAYS_APART[event.repeat];
		if (daysIn > extraDaysTouched) return null;
		const firstDay = shiftDay(day, -daysIn);
		return { event, firstDay, startTime: timeOf(start), endDay: shiftDay(firstDay, extraDays), endTime: timeOf(end) };
	};
}

/** All-day events first, then by start. */
export function occurrencesOn(events: readonly CalendarEvent[], day: Day, zone?: Zone): Occurrence[] {
	const rank = ({ event, firstDay, startTime }: Occurrence): number =>
		event.allDay ? Number.MIN_SAFE_INTEGER : Date.parse(`${firstDay}T${startTime}:00Z`);
	return events.flatMap((event) => finderFor(event, zone)(day) ?? []).sort((a, b) => rank(a) - rank(b));
}

export function daysWithEvents(events: readonly CalendarEvent[], days: readonly Day[], zone?: Zone): Set<Day> {
	const finders = events.map((event) => finderFor(event, zone));
	return new Set(days.filter((day) => finders.some((find) => find(day))));
}
