import type { Day } from "@/types/time";
import { daysBetween, isoWeekday, shiftDay, shiftMonth } from "./days";

export const PLAIN_REPEATS = ["none", "daily", "weekdays", "weekly", "monthly", "yearly"] as const;
export const REPEAT_UNITS = ["day", "week", "month", "year"] as const;

export type PlainRepeat = (typeof PLAIN_REPEATS)[number];
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

/** As it is stored: a plain one's name, "3 month", or "2 week 24" for Tuesday and Thursday. Equal rules have equal text. */
export type Repeat = PlainRepeat | `${number} ${RepeatUnit}` | `${number} week ${string}`;

export type Repeating = Exclude<Repeat, "none">;

/** `weekdays` are ISO and in order. Without any, weeks keep the anchor's weekday. */
export type RepeatRule = { every: number; unit: RepeatUnit; weekdays: number[] };

/** Which occurrences of a repeat a change is for. */
export type Scope = "one" | "later";

const SPELLED_OUT: Partial<Record<Repeat, Repeating>> = {
	daily: "1 day",
	weekdays: "1 week 12345",
	weekly: "1 week",
	monthly: "1 month",
	yearly: "1 year",
};

export const isPlainRepeat = (repeat: Repeat): repeat is PlainRepeat => repeat === "none" || repeat in SPELLED_OUT;

export function ruleOf(repeat: Repeating): RepeatRule {
	const [every, unit, weekdays = ""] = (SPELLED_OUT[repeat] ?? repeat).split(" ");
	return { every: Number(every), unit: unit as RepeatUnit, weekdays: [...weekdays].map(Number) };
}

export function repeatOf({ every, unit, weekdays }: RepeatRule): Repeat {
	const text = `${every} ${unit} ${unit === "week" ? weekdays.join("") : ""}`.trim() as Repeating;
	return PLAIN_REPEATS.find((plain) => SPELLED_OUT[plain] === text) ?? text;
}

/** 1 looks ahead and −1 looks back. */
type Way = 1 | -1;

const monthNumber = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

function everyFewDays(anchor: Day, day: Day, way: Way, days: number): Day {
	return days === 1 ? day : shiftDay(anchor, days * way * Math.ceil((way * daysBetween(anchor, day)) / days));
}

// Weeks count from the Monday of the anchor's, whatever day the user's week starts on.
function onWeekdays(anchor: Day, day: Day, way: Way, { every, weekdays }: RepeatRule): Day {
	const cycle = 7 * every;
	const sinceMonday = daysBetween(anchor, day) + isoWeekday(anchor) - 1;
	const distances = weekdays.map((weekday) => (((way * (weekday - 1 - sinceMonday)) % cycle) + cycle) % cycle);
	const distance = Math.min(...distances);
	return distance === 0 ? day : shiftDay(day, way * distance);
}

// Each date is counted from the anchor, so a short month moves none of those after it.
function everyFewMonths(anchor: Day, day: Day, way: Way, months: number): Day {
	const count = Math.floor((monthNumber(day) - monthNumber(anchor)) / months) * months;
	const near = shiftMonth(anchor, count);
	return daysBetween(day, near) * way >= 0 ? near : shiftMonth(anchor, count + way * months);
}

function nearest(repeat: Repeat, anchor: Day, day: Day, way: Way): Day {
	if (repeat === "none") return anchor;
	const rule = ruleOf(repeat);
	const { every, unit, weekdays } = rule;
	if (unit === "month" || unit === "year")
		return everyFewMonths(anchor, day, way, unit === "year" ? 12 * every : every);
	if (weekdays.length > 0) return onWeekdays(anchor, day, way, rule);
	return everyFewDays(anchor, day, way, unit === "week" ? 7 * every : every);
}

/** A repeat has nothing before its anchor. Only "none" can have no day left. */
export function scheduledOnOrAfter(repeat: Exclude<Repeat, "none">, anchor: Day, day: Day): Day;
export function scheduledOnOrAfter(repeat: Repeat, anchor: Day, day: Day): Day | null;
export function scheduledOnOrAfter(repeat: Repeat, anchor: Day, day: Day): Day | null {
	const next = nearest(repeat, anchor, day < anchor ? anchor : day, 1);
	return next >= day ? next : null;
}

/** Null before the repeat's first day. */
export function scheduledOnOrBefore(repeat: Repeat, anchor: Day, day: Day): Day | null {
	const latest = nearest(repeat, anchor, day, -1);
	return latest >= anchor && latest <= day ? latest : null;
}

/** The fewest days between two of its dates. For several months it can fall a little short. */
export function shortestGap(repeat: Repeating): number {
	const { every, unit, weekdays } = ruleOf(repeat);
	const cycle = { day: every, week: 7 * every, month: Math.floor(30.4 * every) - 2, year: 365 * every }[unit];
	const [first = 1] = weekdays;
	return Math.min(cycle, ...weekdays.map((weekday, index) => (weekdays[index + 1] ?? first + cycle) - weekday));
}

/** Equal for two repeats that fall on the same days, however they were set and whenever they began. */
export function datesKey(repeat: Repeating, anchor: Day): string {
	let day: Day = "4000-01-01";
	return Array.from({ length: 8 }, () => (day = scheduledOnOrAfter(repeat, anchor, shiftDay(day, 1)))).join();
}
