import { commit, defineQuery, defineTable } from "@/database";
import type { Day } from "@/types/time";
import type { Reminder, ReminderCategory } from "./types";

export const categoryTable = defineTable<ReminderCategory>("reminderCategories", {
	id: "plain",
	name: "plain",
	color: "plain",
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
});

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

/** Records which notifications each reminder now has; one that is not named has none. */
export async function recordNotificationIds(idsByReminder: Map<string, string[]>): Promise<void> {
	const stored = await reminderTable.select("INDEXED BY scheduledReminders WHERE notificationIds <> '[]'");
	const before = new Map(stored.map(({ id, notificationIds }) => [id, JSON.stringify(notificationIds)]));
	const changes = [...new Set([...before.keys(), ...idsByReminder.keys()])].flatMap((id) => {
		const ids = JSON.stringify(idsByReminder.get(id) ?? []);
		const change = reminderTable.change("UPDATE reminders SET notificationIds = ? WHERE id = ?", ids, id);
		return ids === before.get(id) ? [] : change;
	});
	// Told of this change, the scheduling would start again.
	await commit(changes, { quiet: true });
}
