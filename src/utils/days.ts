import type { Day, WeekStart } from "@/types/time";

const DAY_MS = 86_400_000;

// Days are worked out in UTC. Under Hermes, the local dates that date-fns works in skip or repeat a day after a change of zone.
const toDay = (date: Date): Day => date.toISOString().slice(0, 10) as Day;

export function isDay(text: string): text is Day {
	return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && toDay(new Date(text)) === text;
}

export function shiftDay(day: Day, count: number): Day {
	return toDay(new Date(Date.parse(day) + count * DAY_MS));
}

/** A day that the other month lacks becomes its last. */
export function shiftMonth(day: Day, count: number): Day {
	const [year = 0, month = 0, date = 0] = day.split("-").map(Number);
	return toDay(new Date(Math.min(Date.UTC(year, month - 1 + count, date), Date.UTC(year, month + count, 0))));
}

export function daysBetween(from: Day, to: Day): number {
	return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function daysFrom(first: Day, count: number): Day[] {
	return Array.from({ length: count }, (_, index) => shiftDay(first, index));
}

/** 1 is Monday and 7 is Sunday. */
export function isoWeekday(day: Day): number {
	return new Date(day).getUTCDay() || 7;
}

/** The ISO Monday that names a day's week. With a Sunday start, Sunday belongs to the Monday after it. */
export function weekMonday(day: Day, weekStart: WeekStart): Day {
	const weekday = isoWeekday(day);
	return shiftDay(day, weekStart === "sun" && weekday === 7 ? 1 : 1 - weekday);
}

export function weekFirstDay(monday: Day, weekStart: WeekStart): Day {
	return weekStart === "sun" ? shiftDay(monday, -1) : monday;
}

export function monthFirstDay(day: Day): Day {
	return `${day.slice(0, 8)}01` as Day;
}

/** The whole weeks that hold a day's month. */
export function monthWeeks(day: Day, weekStart: WeekStart): Day[][] {
	const month = monthFirstDay(day);
	const first = weekFirstDay(weekMonday(month, weekStart), weekStart);
	const weekCount = Math.ceil(daysBetween(first, shiftMonth(month, 1)) / 7);
	return Array.from({ length: weekCount }, (_, week) => daysFrom(shiftDay(first, week * 7), 7));
}
