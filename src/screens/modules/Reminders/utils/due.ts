import type { ReminderSubject } from "@/notifications/notifier";
import type { Day, Instant, Timestamp, Zone } from "@/types/time";
import { isoWeekday } from "@/utils/days";
import { dayOf, HOUR, instantOf, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import type { Reminder, ReminderTick } from "../types";
import { upcomingOf, type Upcoming } from "./firings";

const NEXT_SHOWN = 3;

export function fallsOn({ enabled, repeat, date, weekdays }: Reminder, day: Day): boolean {
	return enabled && (repeat === "daily" || date === day || weekdays.includes(isoWeekday(day)));
}

/** Whether its time today has come, and it was set by then. */
function hasComeDue(reminder: Reminder, now: Timestamp, zone?: Zone): boolean {
	if (!fallsOn(reminder, dayOf(now))) return false;
	const due = instantOf(stampOn(dayOf(now), reminder.time, zone));
	// One that was set well after now was set by a clock that has since been put back.
	const setAt = reminder.setAt === null ? -Infinity : instantOf(reminder.setAt);
	return due <= instantOf(now) && (setAt < due || setAt > instantOf(now) + HOUR);
}

/** An edit that leaves today's time standing does not undo its having come due. */
export function setAtAfterEdit(saved: Reminder | undefined, edited: Reminder, now: Timestamp): Timestamp | null {
	const isUnmoved = saved?.time === edited.time && fallsOn(saved, dayOf(now)) === fallsOn(edited, dayOf(now));
	return isUnmoved ? saved.setAt : now;
}

/** What Today shows: those that have come due or have a tick, by time, and the next three to ring. */
export function onToday(
	reminders: readonly Reminder[],
	ticks: readonly ReminderTick[],
	now: Timestamp,
	zone?: Zone,
): { due: Reminder[]; next: Upcoming[] } {
	const isDue = (reminder: Reminder): boolean =>
		ticks.some(({ reminderId }) => reminderId === reminder.id) || hasComeDue(reminder, now, zone);
	return {
		due: reminders.filter(isDue).sort((a, b) => a.time.localeCompare(b.time)),
		next: upcomingOf(reminders, instantOf(now), zone).slice(0, NEXT_SHOWN),
	};
}

/** Whether Today will show a reminder once it is saved among the current ones. */
export function isOnToday(
	reminder: Reminder,
	current: readonly Reminder[],
	ticks: readonly ReminderTick[],
	now: Timestamp,
): boolean {
	const { due, next } = onToday([...current.filter(({ id }) => id !== reminder.id), reminder], ticks, now);
	return due.includes(reminder) || next.some((upcoming) => upcoming.reminder === reminder);
}

/** The day that a notification rang for, whether it rang before or after a change of zone, or a little late. */
export function dayRungFor(subject: ReminderSubject, deliveredAt: Instant): Day {
	if ("day" in subject) return subject.day;
	const whereScheduled = stampAt(deliveredAt, subject.zone);
	if (timeOf(whereScheduled) === subject.time) return dayOf(whereScheduled);
	// The day whose time lies nearest to the delivery.
	return dayOf(stampAt(deliveredAt - Date.parse(`1970-01-01T${subject.time}:00Z`) + 12 * HOUR));
}
