import { commit, type Change } from "@/database";
import { removeIfConfirmed } from "@/hooks";
import { t } from "@/i18n";
import { MOMENT_MS, type NotificationRequest } from "@/notifications";
import type { Instant } from "@/types/time";
import { categoryNamed, HEALTH_CATEGORY_ID } from "./categories";
import {
	allCategories,
	categoryTable,
	checkInReminder,
	reminderTable,
	scheduledReminders,
	snoozeTable,
	ticksBetween,
	tickTable,
} from "./database";
import type { Reminder, ReminderCategory, ReminderTick, Snooze } from "./types";
import type { CheckedReminder } from "./utils/draft";
import { nextDue } from "./utils/firings";

/** A reminder that is moved or switched loses its snooze, and a "once" that is set anew is meant to be done again. */
function resetting({ id, date, time, enabled }: Reminder, saved: Reminder | undefined): Change[] {
	if (!saved || (time === saved.time && date === saved.date && enabled === saved.enabled)) return [];
	const unticking = tickTable.change("DELETE FROM reminderTicks WHERE reminderId = ? AND date = ?", id, date);
	return [snoozeTable.remove(id), ...(saved.repeat === "once" && time !== saved.time ? [unticking] : [])];
}

export function saveReminder({ reminder, categoryName }: CheckedReminder, saved: Reminder | undefined): Promise<void> {
	return commit(async () => {
		const named = categoryName === null ? null : categoryNamed(await allCategories().load(), categoryName);
		return [
			...(named ? [categoryTable.put(named)] : []),
			reminderTable.put({ ...reminder, categoryId: named?.id ?? reminder.categoryId }, saved),
			...resetting(reminder, saved),
		];
	});
}

export const removeReminder = (id: string): Promise<void | false> =>
	removeIfConfirmed(t("reminders.deleteTitle"), reminderTable.remove(id));

export const saveCategory = (category: ReminderCategory, from: ReminderCategory): Promise<void> =>
	commit(categoryTable.put(category, from));

export const removeCategory = (id: string): Promise<void | false> =>
	removeIfConfirmed(t("categories.deleteTitle"), categoryTable.remove(id));

/** There is at most one. It goes under Health, which is made anew if it was removed. */
export function saveCheckIn(checkIn: Omit<Reminder, "categoryId">): Promise<void> {
	return commit(async () => {
		if (await checkInReminder().load()) return [];
		const categories = await allCategories().load();
		const category =
			categories.find((known) => known.id === HEALTH_CATEGORY_ID) ??
			categoryNamed(categories, t("reminders.categories.health"));
		return [categoryTable.put(category), reminderTable.put({ ...checkIn, categoryId: category.id })];
	});
}

/** A tick ends that day's snooze. Gives the day's tick, which is the earlier one if it had one, or null if the reminder is gone. */
export function addTick(tick: ReminderTick): Promise<ReminderTick | null> {
	const { reminderId, date } = tick;
	return commit<ReminderTick | null>(async () => {
		const [reminder, [standing]] = await Promise.all([
			reminderTable.byId(reminderId).load(),
			ticksBetween(reminderId, date, date).load(),
		]);
		if (!reminder || standing) return { changes: [], result: standing ?? null };
		const endingSnooze = snoozeTable.change("DELETE FROM reminderSnoozes WHERE id = ? AND date = ?", reminderId, date);
		return { changes: [tickTable.put(tick), endingSnooze], result: tick };
	});
}

export const removeTick = (id: string): Promise<void> => commit(tickTable.remove(id));

/** Puts a tick in place of any other for its day, unless its reminder has been deleted. */
export function replaceTick({ id, reminderId, date, at, moodId }: ReminderTick): Promise<void> {
	const sql = `REPLACE INTO reminderTicks (id, reminderId, date, at, moodId, changedAt)
		SELECT ?, id, ?, ?, ?, ? FROM reminders WHERE id = ?`;
	return commit(tickTable.change(sql, id, date, at, moodId, Date.now(), reminderId));
}

/** Gives the snooze that then stands, since one that is still running is not made longer. */
export function snooze(wanted: Snooze): Promise<Snooze> {
	return commit(async () => {
		const standing = await snoozeTable.byId(wanted.id).load();
		const isRunning = standing?.date === wanted.date && standing.until > Date.now();
		return isRunning ? { changes: [], result: standing } : { changes: snoozeTable.put(wanted), result: wanted };
	});
}

/** A "once" that is still pending after its time was jumped over, as by a flight east. It rings late, as a snooze. */
export function ringSkippedReminders(pendingIds: string[], now: Instant): Promise<void> {
	return commit(async () =>
		(await scheduledReminders()).flatMap((reminder) => {
			const { id, date } = reminder;
			const isWaiting = reminder.notificationIds.some((own) => own.startsWith("reminder:") && pendingIds.includes(own));
			const isSkipped = date !== null && isWaiting && nextDue(reminder, now - MOMENT_MS) === null;
			return isSkipped ? snoozeTable.put({ id, date, until: now + MOMENT_MS }) : [];
		}),
	);
}

/** Records which of these pending notifications each reminder has. */
export async function recordNotificationIds(pending: NotificationRequest[]): Promise<void> {
	const after = new Map<string, string[]>();
	for (const { id, subject } of pending) {
		if (subject?.kind === "reminder") after.set(subject.id, [...(after.get(subject.id) ?? []), id]);
	}
	const before = new Map((await scheduledReminders()).map(({ id, notificationIds }) => [id, notificationIds]));
	const changes = [...new Set([...before.keys(), ...after.keys()])].flatMap((id) => {
		const ids = JSON.stringify(after.get(id) ?? []);
		const change = reminderTable.change("UPDATE reminders SET notificationIds = ? WHERE id = ?", ids, id);
		return ids === JSON.stringify(before.get(id)) ? [] : change;
	});
	// Told of this change, the scheduling would start again.
	await commit(changes, { quiet: true });
}
