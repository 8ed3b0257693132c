import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getISODay } from "date-fns/getISODay";
import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import type { Day, WeekStart } from "@/types/time";

// A day becomes a Date at noon and straight back, so neither the zone nor daylight saving can move it.
const toNoon = (day: Day): Date => new Date(`${day}T12:00:00`);
const toDay = (date: Date): Day => lightFormat(date, "yyyy-MM-dd");

export function isDay(text: string): boolean {
	const [, year, month, day] = /^((?:19|2\d)\d\d)-(\d\d)-(\d\d)$/.exec(text) ?? [];
	return isExists(Number(year), Number(month) - 1, Number(day));
}

export function shiftDay(day: Day, count: number): Day {
	return toDay(addDays(toNoon(day), count));
}

export function shiftMonth(day: Day, count: number): Day {
	return toDay(addMonths(toNoon(day), count));
}

export function daysBetween(from: Day, to: Day): number {
	return differenceInCalendarDays(toNoon(to), toNoon(from));
}

export function daysFrom(first: Day, count: number): Day[] {
	return Array.from({ length: count }, (_, index) => shiftDay(first, index));
}

/** 1 is Monday and 7 is Sunday. */
export function isoWeekday(day: Day): number {
	return getISODay(toNoon(day));
}

/** The ISO Monday that names a day's week. With a Sunday start, Sunday belongs to the Monday after it. */
export function weekMonday(day: Day, weekStart: WeekStart): Day {
	return toDay(startOfISOWeek(toNoon(weekStart === "sun" ? shiftDay(day, 1) : day)));
}

export function weekFirstDay(monday: Day, weekStart: WeekStart): Day {
	return weekStart === "sun" ? shiftDay(monday, -1) : monday;
}

export function monthFirstDay(day: Day): Day {
	return `${day.slice(0, 8)}01`;
}

/** The whole weeks that hold a day's month. */
export function monthWeeks(day: Day, weekStart: WeekStart): Day[][] {
	const month = monthFirstDay(day);
	const first = weekFirstDay(weekMonday(month, weekStart), weekStart);
	const weekCount = Math.ceil(daysBetween(first, shiftMonth(month, 1)) / 7);
	return Array.from({ length: weekCount }, (_, week) => daysFrom(shiftDay(first, week * 7), 7));
}
