import type { Day, Zone } from "@/types/time";
import { A_DAY } from "@/utils/alerts";
import { daysBetween, shiftDay } from "@/utils/days";
import { scheduledOnOrAfter, scheduledOnOrBefore } from "@/utils/repeats";
import { dayOf, instantOf, MINUTE, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import type { CalendarEvent, Span, Timing } from "../types";

export function timingOf({ start, end }: Span): Timing {
	return {
		firstDay: dayOf(start),
		startTime: timeOf(start),
		endTime: timeOf(end),
		nights: daysBetween(dayOf(start), dayOf(end)),
	};
}

/** From start to end by the clock on the wall. */
export function wallMinutes({ startTime, endTime, nights }: Timing): number {
	return nights * A_DAY + (Date.parse(`2000-01-01T${endTime}Z`) - Date.parse(`2000-01-01T${startTime}Z`)) / MINUTE;
}

/** The first day on or after `from` with an occurrence. */
export function nextDay({ repeat, firstDay, anchor, lastDay, skipped }: CalendarEvent, from: Day): Day | null {
	let day = scheduledOnOrAfter(repeat, anchor ?? firstDay, from < firstDay ? firstDay : from);
	while (day && skipped.includes(day)) day = scheduledOnOrAfter(repeat, anchor ?? firstDay, shiftDay(day, 1));
	return day && lastDay && day > lastDay ? null : day;
}

/** The day of the next occurrence, or of the last if they are all over. */
export function nearestDay(event: CalendarEvent, today: Day): Day {
	const { repeat, anchor, firstDay, lastDay, skipped } = event;
	const upTo = (day: Day): Day | null => scheduledOnOrBefore(repeat, anchor ?? firstDay, day);
	let day = nextDay(event, today) ?? upTo(lastDay ?? today);
	while (day && skipped.includes(day)) day = upTo(shiftDay(day, -1));
	return day ?? firstDay;
}

export function spanOn(timing: Timing, day: Day, zone: Zone): Span {
	const { startTime, endTime, nights } = timing;
	const start = stampOn(day, startTime, zone);
	const end = stampOn(nights === 0 ? day : shiftDay(day, nights), endTime, zone);
	if (instantOf(end) > instantOf(start)) return { start, end };
	// Daylight saving has moved the start up to the end or past it, so the end moves as well.
	return { start, end: stampAt(instantOf(start) + Math.max(Math.abs(wallMinutes(timing)) * MINUTE, 1), zone) };
}
