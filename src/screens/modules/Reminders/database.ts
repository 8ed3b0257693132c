import { commit, defineQuery, defineTable, type Change } from "@/database";
import type { NotificationRequest } from "@/notifications";
import type { Day, Instant } from "@/types/time";
import type { Reminder, ReminderCategory, ReminderTick, Snooze } from "./types";

export const categoryTable = defineTable<ReminderCategory>("reminderCategories", {
	id: "plain",
	name: "plain",
	color: "plain",
	isRenamed: "flag",
});

export const reminderTable = defineTable<Reminder>("reminders", {
	id: "plain",
	title: "plain",
	time: "plain",
	date: "plain",
	repeat: "plain",
	weekdays: "json",
	categoryId: "plain",
	enabled: "flag",
	notificationIds: "json",
	setAt: "plain",
	isCheckIn: "flag",
});

export const tickTable = defineTable<ReminderTick>("reminderTicks", {
	id: "plain",
	reminderId: "plain",
	date: "plain",
	at: "plain",
});

export const snoozeTable = defineTable<Snooze>("reminderSnoozes", { id: "plain", date: "plain", until: "plain" });

/** The tables that reminders' notifications are made from. */
export const REMINDER_TABLES = [reminderTable, categoryTable, snoozeTable];

export const allCategories = defineQuery([categoryTable], () => categoryTable.select("ORDER BY rowid"));

/** Those that repeat, or whose one day has not gone by. */
export const currentReminders = defineQuery([reminderTable], (today: Day) =>
	reminderTable.select(
		`WHERE rowid IN (SELECT rowid FROM reminders WHERE date IS NULL UNION ALL SELECT rowid FROM reminders WHERE date >= ?)
		ORDER BY date, time, rowid`,
		today,
	),
);

export const pastRemindersPage = defineQuery([reminderTable], (today: Day, limit: number, offset: number) =>
	reminderTable.select("WHERE date < ? ORDER BY date DESC, time DESC LIMIT ? OFFSET ?", today, limit, offset),
);

/** The ids of the categories that a reminder is in, a past one included. */
export const usedCategoryIds = defineQuery([categoryTable, reminderTable], async () => {
	const used = await categoryTable.select(
		"WHERE EXISTS (SELECT 1 FROM reminders WHERE categoryId = reminderCategories.id)",
	);
	return used.map(({ id }) => id);
});

export const checkInReminder = defineQuery([reminderTable], async () => {
	const [reminder] = await reminderTable.select("INDEXED BY checkInReminders WHERE isCheckIn LIMIT 1");
	return reminder ?? null;
});

export const ticksOn = defineQuery([tickTable], (day: Day) => tickTable.select("WHERE date = ?", day));

export const ticksBetween = defineQuery([tickTable], (reminderId: string, first: Day, last: Day) =>
	tickTable.select("WHERE reminderId = ? AND date BETWEEN ? AND ?", reminderId, first, last),
);

export const snoozesAfter = defineQuery([snoozeTable], (instant: Instant) =>
	snoozeTable.select("WHERE until > ? ORDER BY until", instant),
);

/** A tick ends that day's snooze. A day that has a tick keeps it, with its time. */
export function ticking({ id, reminderId, date, at }: ReminderTick): Change[] {
	return [
		tickTable.change(
			"INSERT INTO reminderTicks (id, reminderId, date, at) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING",
			id,
			reminderId,
			date,
			at,
		),
		snoozeTable.change("DELETE FROM reminderSnoozes WHERE id = ? AND date = ?", reminderId, date),
	];
}

/** Puts a tick back in place of any later one for its day, unless its reminder has been deleted. */
export function restoringTick({ id, reminderId, date, at }: ReminderTick): Change {
	const sql = "REPLACE INTO reminderTicks (id, reminderId, date, at) SELECT ?, id, ?, ? FROM reminders WHERE id = ?";
	return tickTable.change(sql, id, date, at, reminderId);
}

export function scheduledReminders(): Promise<Reminder[]> {
	return reminderTable.select("INDEXED BY scheduledReminders WHERE notificationIds <> '[]'");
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
