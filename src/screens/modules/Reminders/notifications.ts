import { t } from "@/i18n";
import type { RequestGroup } from "@/notifications";
import type { Instant } from "@/types/time";
import { dayOf, stampAt } from "@/utils/timestamps";
import { labelOfCategory } from "./categories";
import { allCategories, currentReminders } from "./database";
import type { Reminder } from "./types";
import { fitWithin, triggersOf, upcomingOf } from "./utils/firings";

type Plan = { groups: RequestGroup[]; overLimit: string[] };

/** What the reminders call for within a number of notifications, and the ids of those that did not fit. */
export async function planReminderNotifications(now: Instant, slots: number): Promise<Plan> {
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
			title: t("reminders.one"),
			body: `${labelOfCategory(categories, reminder.categoryId)}: ${reminder.title}`,
			trigger,
		})),
	});
	return { groups: fitting.map(groupOf), overLimit: left.map(({ id }) => id) };
}
