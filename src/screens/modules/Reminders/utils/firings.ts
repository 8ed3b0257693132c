import { nextFiring, wallTrigger } from "@/notifications/nextFiring";
import type { Trigger } from "@/notifications/notifier";
import type { Day, Instant, Zone } from "@/types/time";
import { isoWeekday, shiftDay } from "@/utils/days";
import { instantOf, stampOn } from "@/utils/timestamps";
import type { Reminder } from "../types";

export function triggersOf({ repeat, date, time, weekdays }: Reminder): Trigger[] {
	if (date !== null) return [wallTrigger(instantOf(stampOn(date, time)))];
	return repeat === "daily"
		? [{ type: "daily", time }]
		: weekdays.map((weekday) => ({ type: "weekly", weekday, time }));
}

/** When it is next due, whether enabled or not; null for a "once" that has passed. */
export function nextDue(reminder: Reminder, now: Instant, zone?: Zone): Instant | null {
	const firings = triggersOf(reminder).flatMap((trigger) => nextFiring(trigger, now, zone) ?? []);
	return firings.length > 0 ? Math.min(...firings) : null;
}

export type Upcoming = { reminder: Reminder; due: Instant };

/** The enabled reminders that will still fire, soonest first. */
export function upcomingOf(reminders: readonly Reminder[], now: Instant, zone?: Zone): Upcoming[] {
	return reminders
		.flatMap((reminder) => {
			const due = reminder.enabled ? nextDue(reminder, now, zone) : null;
			return due === null ? [] : { reminder, due };
		})
		.sort((a, b) => a.due - b.due);
}

/** Takes whole reminders in the order given, each that still fits in the number of notifications. */
export function fitWithin(reminders: readonly Reminder[], slots: number): { fitting: Reminder[]; left: Reminder[] } {
	const fitting: Reminder[] = [];
	const left: Reminder[] = [];
	let free = slots;
	for (const reminder of reminders) {
		const needed = triggersOf(reminder).length;
		(needed <= free ? fitting : left).push(reminder);
		if (needed <= free) free -= needed;
	}
	return { fitting, left };
}

/** As many as the app is likely to stay closed for. Its usual triggers return at the first opening after its time. */
const WEEKS_SPELLED_OUT = 4;

/** A repeating trigger cannot leave out a day, so today's weekday is spelled out as dates. */
export function triggersAfter(today: Day, { repeat, time, weekdays }: Reminder): Trigger[] {
	const others = (repeat === "daily" ? [1, 2, 3, 4, 5, 6, 7] : weekdays).filter((day) => day !== isoWeekday(today));
	return [
		...others.map((weekday) => ({ type: "weekly", weekday, time }) as const),
		...Array.from(
			{ length: WEEKS_SPELLED_OUT },
			(_, week) => ({ type: "once", day: shiftDay(today, 7 * (week + 1)), time }) as const,
		),
	];
}
