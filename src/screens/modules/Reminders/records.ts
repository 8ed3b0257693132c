import type { TableRecords } from "@/database";
import { categoryTable, reminderTable, snoozeTable, tickTable } from "./database";

const UNTOUCHED_CATEGORY = `id GLOB '00000000-0000-4000-8000-*' AND NOT isRenamed
	AND id NOT IN (SELECT categoryId FROM main.reminders)`;

export const REMINDER_RECORDS: TableRecords[] = [
	{
		table: categoryTable,
		join: {
			// The built-in ones are defaults until they are used or renamed. If the backup changed any, its own take their place.
			before: `DELETE FROM main.reminderCategories WHERE ${UNTOUCHED_CATEGORY} AND EXISTS (
			SELECT 1 FROM main.reminderCategories
			WHERE ${UNTOUCHED_CATEGORY} AND id NOT IN (SELECT id FROM backup.reminderCategories WHERE NOT isRenamed)
		)`,
			ifNamesake: [
				"UPDATE backup.reminders SET categoryId = ?2 WHERE categoryId = ?1",
				"DELETE FROM backup.reminderCategories WHERE id = ?1",
			],
		},
	},
	{
		table: reminderTable,
		countedAs: "backup.kinds.reminders",
		join: {
			before: "UPDATE backup.reminders SET notificationIds = '[]'",
			unless: "isCheckIn AND EXISTS (SELECT 1 FROM main.reminders WHERE isCheckIn)",
		},
	},
	{ table: tickTable },
	{
		table: snoozeTable,
		join: { unless: "id IN (SELECT id FROM main.reminders)" },
	},
];
