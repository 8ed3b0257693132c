import { commit } from "@/database";
import { t } from "@/i18n";
import type { NotificationRequest, RequestGroup } from "@/notifications";
import type { Day, Instant } from "@/types/time";
import { dayOf, stampAt } from "@/utils/timestamps";
import { deviceZone } from "@/utils/zone";
import { labelOfCategory } from "./categories";
import {
	allCategories,
	currentReminders,
	reminderTable,
	scheduledReminders,
	snoozesAfter,
	snoozeTable,
} from "./database";
import type { Reminder, ReminderCategory } from "./types";
import { fitWithin, nextDue, triggersOf, upcomingOf } from "./utils/firings";

/** Long enough for the system to deliver what is due, or to be handed what is about to be. */
const MOMENT_MS = 10_000;

type Contents = Omit<NotificationRequest, "id" | "trigger">;

function contentsOf(
	{ id, title, time, categoryId }: Reminder,
	day: Day | null,
	categories: ReminderCategory[],
): Contents {
	return {
		title: t("reminders.one"),
		body: `${labelOfCategory(categories, categoryId)}: ${title}`,
		subject: { kind: "reminder", id, ...(day ? { day } : { time, zone: deviceZone() }) },
	};
}

/** What the reminders call for within a number of notifications, and those that did not fit. */
export async function planReminderNotifications(
	now: Instant,
	slots: number,
): Promise<{ groups: RequestGroup[]; overLimit: Reminder[] }> {
	const [reminders, categories] = await Promise.all([
		currentReminders(dayOf(stampAt(now))).load(),
		allCategories().load(),
	]);
	const soonestFirst = upcomingOf(reminders, now).map(({ reminder }) => reminder);
	const { fitting, left } = fitWithin(soonestFirst, slots);

	const groupOf = (reminder: Reminder): RequestGroup => ({
		owner: reminder.id,
		requests: triggersOf(reminder).map((trigger) => ({
			id: `reminder:${reminder.id}:${trigger.type === "weekly" ? trigger.weekday : trigger.type}`,
			trigger,
			...contentsOf(reminder, reminder.date, categories),
		})),
	});
	return { groups: fitting.map(groupOf), overLimit: left };
}

export async function planSnoozes(now: Instant): Promise<RequestGroup[]> {
	const groups: RequestGroup[] = [];
	for (const { id, date, until } of await snoozesAfter(now).load()) {
		const [reminder, categories] = await Promise.all([reminderTable.byId(id).load(), allCategories().load()]);
		if (!reminder?.enabled) continue;
		const contents = contentsOf(reminder, date, categories);
		groups.push({ owner: id, requests: [{ id: `snooze:${id}`, trigger: { type: "date", at: until }, ...contents }] });
	}
	return groups;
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
