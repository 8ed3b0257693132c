import { PENDING_LIMIT, type RequestGroup } from "@/notifications";
import { eventTable } from "@/screens/modules/Events";
import { fastTable, planFastNotification } from "@/screens/modules/Fasting";
import { planReminderNotifications, planSnoozes, REMINDER_TABLES } from "@/screens/modules/Reminders";
import { taskTable } from "@/screens/modules/Tasks";
import type { Instant } from "@/types/time";
import type { DueAlert } from "@/utils/alerts";
import { sum } from "@/utils/sum";
import { HOUR } from "@/utils/timestamps";
import { alertsAfter, groupOfAlert, planLateAlerts } from "./alerts";

/** `overLimit` has the records whose next notification does not fit. */
export type NotificationPlan = { groups: RequestGroup[]; overLimit: { id: string; title: string }[] };

/** A write to any other table changes no notification. */
export const NOTIFYING_TABLES = [fastTable, ...REMINDER_TABLES, taskTable, eventTable];

const countOf = (groups: RequestGroup[]): number => sum(groups.map(({ requests }) => requests.length));

const A_WEEK_MS = 7 * 24 * HOUR;

/** How many of these, soonest first, must keep their places: the coming week's, and each record's next. */
function neededOf(alerts: DueAlert[], now: Instant): number {
	const owners = alerts.map(({ recordId }) => recordId);
	return Math.max(
		0,
		...alerts.map(({ at, recordId }, index) =>
			at < now + A_WEEK_MS || owners.indexOf(recordId) === index ? index + 1 : 0,
		),
	);
}

/** A repeat is over the limit only if not even its next alert fits. */
function planAlerts(alerts: DueAlert[], slots: number): NotificationPlan {
	const groups = alerts.slice(0, slots).map(groupOfAlert);
	const left = new Map(alerts.map(({ recordId, title }) => [recordId, { id: recordId, title }]));
	for (const { owner } of groups) left.delete(owner);
	return { groups, overLimit: [...left.values()] };
}

/** What the records call for, within the system's limit: the fast and what rings late, then reminders, then alerts. */
export async function planNotifications(now: Instant): Promise<NotificationPlan> {
	const urgent = await Promise.all([planFastNotification(now), planSnoozes(now), planLateAlerts(now)]);
	const first = urgent.flat().slice(0, PENDING_LIMIT);
	// One place is always kept, for a fast or a snooze.
	const room = PENDING_LIMIT - Math.max(1, countOf(first));
	const { places, groupsWith, overLimit } = await planReminderNotifications(now, room);
	const slots = room - places;
	const due = await alertsAfter(now, slots);

	// Silencing a dose takes places, and a spare ring is safer than a missing one.
	const reminders = groupsWith(slots - neededOf(due.slice(0, slots), now));
	const alerts = planAlerts(due, room - countOf(reminders));
	return { groups: [...first, ...reminders, ...alerts.groups], overLimit: [...overLimit, ...alerts.overLimit] };
}
