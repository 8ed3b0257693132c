import { defineQuery, defineTable } from "@/database";
import type { Day, Instant } from "@/types/time";
import { shiftDay } from "@/utils/days";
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
	earlierTimes: "json",
	isCheckIn: "flag",
});

export const tickTable = defineTable<ReminderTick>("reminderTicks", {
	id: "plain",
	reminderId: "plain",
	date: "plain",
	at: "plain",
	moodId: "plain",
});

export const snoozeTable = defineTable<Snooze>("reminderSnoozes", { id: "plain", date: "plain", until: "plain" });

/** The tables that reminders' notifications are made from. */
export const REMINDER_TABLES = [reminderTable, categoryTable, snoozeTable, tickTable];

export const allCategories = defineQuery([categoryTable], () => categoryTable.select("ORDER BY rowid"));

/** Those that repeat, or whose one day is not before `first`. */
export const currentReminders = defineQuery([reminderTable], (first: Day) =>
	reminderTable.select(
		`WHERE rowid IN (SELECT rowid FROM reminders WHERE date IS NULL UNION ALL SELECT rowid FROM reminders WHERE date >= ?)
		ORDER BY date, time, rowid`,
		first,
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

/** Today's and yesterday's. */
export const currentTicks = defineQuery([tickTable], (today: Day) =>
	tickTable.select("WHERE date BETWEEN ? AND ?", shiftDay(today, -1), today),
);

export const ticksBetween = defineQuery([tickTable], (reminderId: string, first: Day, last: Day) =>
	tickTable.select("WHERE reminderId = ? AND date BETWEEN ? AND ?", reminderId, first, last),
);

export const snoozesAfter = defineQuery([snoozeTable], (instant: Instant) =>
	snoozeTable.select("WHERE until > ? ORDER BY until", instant),
);

export function scheduledReminders(): Promise<Reminder[]> {
	return reminderTable.select("INDEXED BY scheduledReminders WHERE notificationIds <> '[]'");
}
