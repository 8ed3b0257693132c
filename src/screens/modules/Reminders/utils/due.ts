import type { ReminderSubject } from "@/notifications";
import type { Day, Instant, Time, Timestamp, Zone } from "@/types/time";
import { changedFields } from "@/utils/changedFields";
import { daysFrom, isoWeekday, shiftDay } from "@/utils/days";
import { Problem } from "@/utils/problems";
import { readTime } from "@/utils/readMoment";
import { dayOf, HOUR, instantOf, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import type { Dose, Reminder, ReminderTick } from "../types";

export const HISTORY_DAYS = 14;

/** How long a dose that is not ticked stays on Today, if midnight comes sooner. */
const CARRY_MS = 8 * HOUR;

export const historyDays = (today: Day): Day[] => daysFrom(shiftDay(today, 1 - HISTORY_DAYS), HISTORY_DAYS);

export const dueAt = ({ date, time }: Pick<Dose, "date" | "time">, zone?: Zone): Instant =>
	instantOf(stampOn(date, time, zone));

export function fallsOn({ enabled, repeat, date, weekdays }: Reminder, day: Day): boolean {
	return enabled && (repeat === "daily" || date === day || weekdays.includes(isoWeekday(day)));
}

/** The time that it is due at on a day, by the schedule that it had then. One that is set after its time is not due that day. */
export function timeDueOn(reminder: Reminder, date: Day, now: Timestamp, zone?: Zone): Time | undefined {
	const { setAt, time, earlierTimes } = reminder;
	const usual = fallsOn(reminder, date) ? time : undefined;
	// One that was set well after now was set by a clock that has since been put back.
	if (setAt === null || instantOf(setAt) > instantOf(now) + HOUR || instantOf(setAt) < dueAt({ date, time }, zone))
		return usual;
	return date < dayOf(setAt) ? earlierTimes[date] : earlierTimes[date] && usual;
}

/** Its dose on a day, if it is due or ticked then. */
export function doseOn(
	reminder: Reminder,
	date: Day,
	ticks: readonly ReminderTick[],
	now: Timestamp,
	zone?: Zone,
): Dose[] {
	const tick = ticks.find((each) => each.reminderId === reminder.id && each.date === date);
	const time = timeDueOn(reminder, date, now, zone) ?? (tick && reminder.time);
	return time ? [{ reminder, date, time, tick }] : [];
}

/** Those that can be ticked now, by time: today's, and yesterday's while it is carried over. One ticked since midnight stays. */
export function currentDoses(
	reminders: readonly Reminder[],
	ticks: readonly ReminderTick[],
	now: Timestamp,
	zone?: Zone,
): Dose[] {
	const today = dayOf(now);
	const on = (date: Day): Dose[] =>
		reminders
			.flatMap((reminder) => doseOn(reminder, date, ticks, now, zone))
			.sort((a, b) => a.time.localeCompare(b.time));
	const isCarried = (dose: Dose): boolean =>
		instantOf(now) < dueAt(dose, zone) + CARRY_MS && (!dose.tick || dayOf(dose.tick.at) === today);
	return [...on(shiftDay(today, -1)).filter(isCarried), ...on(today)];
}

const SCHEDULE = ["time", "date", "repeat", "weekdays", "enabled"];

/** A new schedule counts from now, and the reminder remembers what the old one made due. */
export function withHistory(edited: Reminder, saved: Reminder, now: Timestamp): Reminder {
	const changed = changedFields(edited, saved);
	if (!SCHEDULE.some((field) => field in changed))
		return { ...edited, setAt: saved.setAt, earlierTimes: saved.earlierTimes };

	const today = dayOf(now);
	const timeOn = (day: Day): Time | undefined =>
		timeDueOn(saved, day, now) ?? (day === today ? saved.earlierTimes[day] : undefined);
	const times = historyDays(today).map((day) => [day, timeOn(day)] as const);
	return { ...edited, setAt: now, earlierTimes: Object.fromEntries(times.filter(([, time]) => time)) };
}

/** A corrected tick's moment: on its day, or in the small hours after it while the dose was carried over. */
export function readTickTime(dose: Dose, typed: string, now: Timestamp): Timestamp | Problem {
	const time = readTime(typed);
	if (time instanceof Problem) return time;
	const nextDay = stampOn(shiftDay(dose.date, 1), time);
	const isAfterMidnight = instantOf(nextDay) <= Math.min(dueAt(dose) + CARRY_MS, instantOf(now));
	const at = isAfterMidnight ? nextDay : stampOn(dose.date, time);
	return instantOf(at) > instantOf(now) ? new Problem("future") : at;
}

/** The day that a notification rang for, whether it rang before or after a change of zone, or a little late. */
export function dayRungFor(subject: ReminderSubject, deliveredAt: Instant): Day {
	if ("day" in subject) return subject.day;
	const whereScheduled = stampAt(deliveredAt, subject.zone);
	if (timeOf(whereScheduled) === subject.time) return dayOf(whereScheduled);
	// The day whose time lies nearest to the delivery.
	return dayOf(stampAt(deliveredAt - Date.parse(`1970-01-01T${subject.time}:00Z`) + 12 * HOUR));
}
