import { CHANGED_ON, joinOnePer, type Joining, type ModuleRecords } from "@/database";
import { DAY, TIME, TIMES_BY_DAY, TIMESTAMP, WEEKDAY_LIST } from "@/database/shapes";
import { showTime } from "@/i18n";
import type { Stamped } from "@/utils/copies";
import { dayOf, instantOf } from "@/utils/timestamps";
import { categoryLabel, isBuiltInCategory } from "./categories";
import { categoryTable, reminderTable, snoozeTable, tickTable } from "./database";
import type { Reminder, Snooze } from "./types";
import { upcomingOf } from "./utils/firings";
import { joinCategories, joinReminders, REMINDER_TWINS } from "./utils/joins";
import { showRingDays } from "./wording";

const TICKS = {
	table: tickTable,
	countedAs: "backup.kinds.reminderTicks",
	namedBy: "date",
	shapes: { date: DAY, at: TIMESTAMP },
	writtenOn: "date",
	keptSince: "SELECT min(date) FROM reminderTicks",
} as const;

/** One that may not start comes in switched off, with its history. */
function asAllowed({ now, mayStart }: Joining, rows: Stamped<Reminder>[], ours: Reminder[]): Stamped<Reminder>[] {
	const ringing = (reminders: Reminder[]) =>
		new Set(upcomingOf(reminders, instantOf(now)).map(({ reminder }) => reminder.id));
	const [before, after] = [ringing(ours), ringing(rows)];

	return rows.map((row) => {
		const { id, title, time, changedAt } = row;
		if (before.has(id) || !after.has(id)) return row;

		const detail = `${showTime(time)} · ${showRingDays(row, dayOf(now))}`;
		if (mayStart({ id, kind: "reminder", title, detail, changedAt })) return row;
		return { ...row, enabled: false, changedAt: changedAt + 1 };
	});
}

async function join(joining: Joining): Promise<void> {
	const { read, settle, repoint, pair } = joining;
	const [categories, reminders, snoozes] = [
		await read(categoryTable),
		await read(reminderTable),
		await read(snoozeTable),
	];
	const names = joinCategories(categories, reminders, { isBuiltIn: isBuiltInCategory, labelOf: categoryLabel });
	const twins = pair("backup.kinds.reminders", reminders, REMINDER_TWINS);
	const isNew = ({ id }: Snooze): boolean => !twins.has(id) && !reminders.ours.some((own) => own.id === id);

	await settle(categoryTable, categories, names.rows);
	await settle(reminderTable, reminders, asAllowed(joining, joinReminders(reminders, twins, names), reminders.ours));
	await settle(snoozeTable, snoozes, [...snoozes.ours, ...snoozes.theirs.filter(isNew)]);
	await repoint(tickTable, "reminderId", twins);
	await joinOnePer(joining, TICKS, "reminderId", "date");
}

export const REMINDER_RECORDS: ModuleRecords = {
	tables: [
		{ table: categoryTable, countedAs: "backup.kinds.reminderCategories", namedBy: "name", hasCommonIds: true },
		{
			table: reminderTable,
			countedAs: "backup.kinds.reminders",
			namedBy: "title",
			shapes: { time: TIME, date: DAY, weekdays: WEEKDAY_LIST, setAt: TIMESTAMP, earlierTimes: TIMES_BY_DAY },
			localValues: { notificationIds: "[]" },
			keptSince: `SELECT coalesce(substr(setAt, 1, 10), ${CHANGED_ON}) FROM reminders WHERE rowid = (SELECT min(rowid) FROM reminders)`,
		},
		TICKS,
		{ table: snoozeTable, shapes: { date: DAY } },
	],
	join,
};
