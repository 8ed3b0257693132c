import type { Day } from "@/types/time";
import { daysBetween, isoWeekday, shiftDay, shiftMonth } from "./days";

export const REPEATS = ["none", "daily", "weekdays", "weekly", "monthly", "yearly"] as const;

export type Repeat = (typeof REPEATS)[number];

/** 1 looks ahead and −1 looks back. */
type Way = 1 | -1;

const monthNumber = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

// Each date is counted from the anchor, so a short month moves none of those after it.
function everyFewMonths(anchor: Day, day: Day, way: Way, months: number): Day {
	const count = Math.floor((monthNumber(day) - monthNumber(anchor)) / months) * months;
	const near = shiftMonth(anchor, count);
	return daysBetween(day, near) * way >= 0 ? near : shiftMonth(anchor, count + way * months);
}

const NEAREST: Record<Repeat, (anchor: Day, day: Day, way: Way) => Day> = {
	none: (anchor) => anchor,
	daily: (_, day) => day,
	weekdays: (_, day, way) => (isoWeekday(day) <= 5 ? day : shiftDay(day, (way === 1 ? 8 : 5) - isoWeekday(day))),
	weekly: (anchor, day, way) => shiftDay(anchor, 7 * way * Math.ceil((way * daysBetween(anchor, day)) / 7)),
	monthly: (anchor, day, way) => everyFewMonths(anchor, day, way, 1),
	yearly: (anchor, day, way) => everyFewMonths(anchor, day, way, 12),
};

/** A repeat has nothing before its anchor. Only "none" can have no day left. */
export function scheduledOnOrAfter(repeat: Exclude<Repeat, "none">, anchor: Day, day: Day): Day;
export function scheduledOnOrAfter(repeat: Repeat, anchor: Day, day: Day): Day | null;
export function scheduledOnOrAfter(repeat: Repeat, anchor: Day, day: Day): Day | null {
	const next = NEAREST[repeat](anchor, day < anchor ? anchor : day, 1);
	return next >= day ? next : null;
}

/** Null before the repeat's first day. */
export function scheduledOnOrBefore(repeat: Repeat, anchor: Day, day: Day): Day | null {
	const latest = NEAREST[repeat](anchor, day, -1);
	return latest >= anchor && latest <= day ? latest : null;
}
