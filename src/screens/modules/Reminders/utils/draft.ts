import type { Timestamp } from "@/types/time";
import { andThen, checkAll, Problem, refuse, type Checked } from "@/utils/problems";
import { readDay, readTime } from "@/utils/readMoment";
import { NAME_LIMIT, readText, TITLE_LIMIT } from "@/utils/readText";
import { dayOf, HOUR, instantOf, stampAt, timeOf } from "@/utils/timestamps";
import type { Reminder } from "../types";
import { withHistory } from "./due";
import { nextDue } from "./firings";

/** Stands for the category's id while a new one is being named. */
export const NEW_CATEGORY = "new";

const WORKING_DAYS = [1, 2, 3, 4, 5];

export type ReminderDraft = Omit<Reminder, "date" | "time" | "notificationIds" | "setAt" | "earlierTimes"> &
	Record<"date" | "time" | "categoryName", string>;

/** `categoryName` is set when the reminder is for a category that the user named. */
export type CheckedReminder = { reminder: Reminder; categoryName: string | null };

export function newReminderDraft(id: string, categoryId: string, now: Timestamp): ReminderDraft {
	const inAnHour = stampAt(instantOf(now) + HOUR);
	const when = { date: dayOf(inAnHour), time: `${timeOf(inAnHour).slice(0, 2)}:00` };
	const category = { categoryId, categoryName: "" };
	return { id, title: "", ...when, repeat: "daily", weekdays: [], ...category, enabled: true, isCheckIn: false };
}

export function reminderDraftOf(reminder: Reminder, now: Timestamp): ReminderDraft {
	return { ...reminder, date: reminder.date ?? dayOf(now), categoryName: "" };
}

function readWeekdays({ repeat, weekdays }: ReminderDraft): number[] | Problem {
	if (repeat !== "custom") return repeat === "weekdays" ? WORKING_DAYS : [];
	return weekdays.length > 0 ? weekdays : new Problem("noWeekday");
}

export function checkReminder(draft: ReminderDraft, now: Timestamp, saved?: Reminder): Checked<CheckedReminder> {
	const fields = checkAll({
		...draft,
		title: readText(draft.title, TITLE_LIMIT),
		time: readTime(draft.time),
		date: draft.repeat === "once" ? readDay(draft.date) : null,
		weekdays: readWeekdays(draft),
		categoryName: draft.categoryId === NEW_CATEGORY ? readText(draft.categoryName, NAME_LIMIT) : null,
		notificationIds: saved?.notificationIds ?? [],
		setAt: now,
		earlierTimes: {},
	});
	return andThen(fields, ({ categoryName, ...reminder }) => {
		// One that has fired can still be renamed; only setting it in the past is refused.
		const isAsSaved =
			saved?.date === reminder.date && saved.time === reminder.time && (saved.enabled || !reminder.enabled);
		if (!isAsSaved && nextDue(reminder, instantOf(now)) === null) return refuse("time", "past");
		return { value: { reminder: saved ? withHistory(reminder, saved, now) : reminder, categoryName } };
	});
}
