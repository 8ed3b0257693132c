import type { Day, Time, Timestamp, Zone } from "@/types/time";
import { daysBetween, shiftDay } from "@/utils/days";
import { scheduledOnOrAfter } from "@/utils/repeats";
import { dayOf, instantOf, MINUTE, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import { offsetAt } from "@/utils/zone";
import type { CalendarEvent } from "../types";

/** The wall times that every occurrence has, and the number of midnights between them. */
export type Shape = { startTime: Time; endTime: Time; nights: number };

/** An event with its first occurrence read in its own zone. */
export type Schedule = Shape & { event: CalendarEvent; firstDay: Day };

export type Span = { start: Timestamp; end: Timestamp };

function wallOf({ allDay, zone }: CalendarEvent, stamp: Timestamp): Timestamp {
	if (allDay) return stamp;
	// Nearly every stamp was written in its event's zone, and checking that costs far less than writing it anew.
	const instant = instantOf(stamp);
	const offset = (Date.parse(`${stamp.slice(0, -6)}Z`) - instant) / MINUTE;
	return offset === offsetAt(instant, zone) ? stamp : stampAt(instant, zone);
}

function readSchedule(event: CalendarEvent): Schedule {
	const start = wallOf(event, event.start);
	const end = wallOf(event, event.end);
	const firstDay = dayOf(start);
	const nights = dayOf(end) === firstDay ? 0 : daysBetween(firstDay, dayOf(end));
	return { event, firstDay, nights, startTime: timeOf(start), endTime: timeOf(end) };
}

const schedules = new WeakMap<CalendarEvent, Schedule>();

/** Today, the month and each of its days ask about the same records, so each is read once. */
export function scheduleOf(event: CalendarEvent): Schedule {
	const schedule = schedules.get(event) ?? readSchedule(event);
	schedules.set(event, schedule);
	return schedule;
}

/** The first day on or after `from` with an occurrence. */
export function nextDay({ event, firstDay }: Schedule, from: Day): Day | null {
	const { repeat, anchor, lastDay, skipped } = event;
	let day = scheduledOnOrAfter(repeat, anchor ?? firstDay, from < firstDay ? firstDay : from);
	while (day && skipped.includes(day)) day = scheduledOnOrAfter(repeat, anchor ?? firstDay, shiftDay(day, 1));
	return day && lastDay && day > lastDay ? null : day;
}

export function spanOn({ startTime, endTime, nights }: Shape, day: Day, zone: Zone): Span {
	const start = stampOn(day, startTime, zone);
	const end = stampOn(nights === 0 ? day : shiftDay(day, nights), endTime, zone);
	if (instantOf(end) > instantOf(start)) return { start, end };
	// Daylight saving has moved the start up to the end or past it, so the end moves as well.
	const length = Math.abs(Date.parse(`${day}T${endTime}Z`) - Date.parse(`${day}T${startTime}Z`));
	return { start, end: stampAt(instantOf(start) + Math.max(length, 1), zone) };
}
