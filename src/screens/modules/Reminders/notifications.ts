import { t } from "@/i18n";
import type { NotificationRequest, RequestGroup, Trigger } from "@/notifications";
import type { Day, Instant } from "@/types/time";
import { sum } from "@/utils/sum";
import { dayOf, stampAt } from "@/utils/timestamps";
import { deviceZone } from "@/utils/zone";
import { labelOfCategory } from "./categories";
import { allCategories, currentReminders, currentTicks, reminderTable, snoozesAfter } from "./database";
import type { Reminder, ReminderCategory } from "./types";
import { dueAt, fallsOn } from "./utils/due";
import { fitWithin, triggersAfter, triggersOf, upcomingOf } from "./utils/firings";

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

function groupOf(reminder: Reminder, triggers: Trigger[], categories: ReminderCategory[]): RequestGroup {
	const requests = triggers.map((trigger) => {
		const day = reminder.date ?? (trigger.type === "once" ? trigger.day : null);
		const name = trigger.type === "weekly" ? trigger.weekday : day === reminder.date ? trigger.type : day;
		return { id: `reminder:${reminder.id}:${name}`, trigger, ...contentsOf(reminder, day, categories) };
	});
	return { owner: reminder.id, requests };
}

export type ReminderPlan = {
	/** The places that they take with none silenced. */
	places: number;
	/** Those that were ticked early are silenced for today, as far as `spare` more places allow. Any other still rings. */
	groupsWith: (spare: number) => RequestGroup[];
	overLimit: Reminder[];
};

/** What the reminders call for within a number of notifications, and those that did not fit. */
export async function planReminderNotifications(now: Instant, slots: number): Promise<ReminderPlan> {
	const today = dayOf(stampAt(now));
	const [reminders, categories, ticks] = await Promise.all([
		currentReminders(today).load(),
		allCategories().load(),
		currentTicks(today).load(),
	]);
	const isTickedEarly = (reminder: Reminder): boolean =>
		ticks.some(({ reminderId, date }) => reminderId === reminder.id && date === today) &&
		fallsOn(reminder, today) &&
		dueAt({ date: today, time: reminder.time }) > now;
	const ringing = reminders.filter((reminder) => reminder.date === null || !isTickedEarly(reminder));
	const { fitting, left } = fitWithin(
		upcomingOf(ringing, now).map(({ reminder }) => reminder),
		slots,
	);

	function groupsWith(spare: number): RequestGroup[] {
		let free = spare;
		return fitting.map((reminder) => {
			const usual = triggersOf(reminder);
			const wanted = isTickedEarly(reminder) ? triggersAfter(today, reminder) : usual;
			const triggers = wanted.length - usual.length <= free ? wanted : usual;
			free -= triggers.length - usual.length;
			return groupOf(reminder, triggers, categories);
		});
	}
	return { places: sum(fitting.map((reminder) => triggersOf(reminder).length)), groupsWith, overLimit: left };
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
