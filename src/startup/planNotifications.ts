import { PENDING_LIMIT, wallTrigger, type RequestGroup } from "@/notifications";
import { eventAlerts, eventTable } from "@/screens/modules/Events";
import { fastTable, planFastNotification } from "@/screens/modules/Fasting";
import { planReminderNotifications, planSnoozes, REMINDER_TABLES } from "@/screens/modules/Reminders";
import { taskAlerts, taskTable } from "@/screens/modules/Tasks";
import type { Instant } from "@/types/time";
import type { DueAlert } from "@/utils/alerts";
import { sum } from "@/utils/sum";

/** `overLimit` has the records whose next notification does not fit. */
export type NotificationPlan = { groups: RequestGroup[]; overLimit: { id: string; title: string }[] };

/** A write to any other table changes no notification. */
export const NOTIFYING_TABLES = [fastTable, ...REMINDER_TABLES, taskTable, eventTable];

const countOf = (groups: RequestGroup[]): number => sum(groups.map(({ requests }) => requests.length));

function groupOf({ kind, recordId, day, at, isWallTime, title, describe }: DueAlert): RequestGroup {
	const trigger = isWallTime ? wallTrigger(at) : ({ type: "date", at } as const);
	const subject = { kind, id: recordId, day };
	return {
		owner: recordId,
		requests: [{ id: `${kind}:${recordId}:${day}`, title, body: describe(), trigger, subject }],
	};
}

/** Soonest first. A repeat is over the limit only if not even its next alert fits. */
async function planAlerts(now: Instant, slots: number): Promise<NotificationPlan> {
	const alerts = (await Promise.all([taskAlerts(now, slots), eventAlerts(now, slots)]))
		.flat()
		.sort((a, b) => a.at - b.at);
	const groups = alerts.slice(0, slots).map(groupOf);

	const left = new Map(alerts.map(({ recordId, title }) => [recordId, { id: recordId, title }]));
	for (const { owner } of groups) left.delete(owner);
	return { groups, overLimit: [...left.values()] };
}

/** What the records call for, within the system's limit: the fast and snoozes, then reminders, then alerts. */
export async function planNotifications(now: Instant): Promise<NotificationPlan> {
	const first = (await Promise.all([planFastNotification(now), planSnoozes(now)])).flat().slice(0, PENDING_LIMIT);
	// One place is always kept, for a fast or a snooze.
	const room = PENDING_LIMIT - Math.max(1, countOf(first));
	const reminders = await planReminderNotifications(now, room);
	const alerts = await planAlerts(now, room - countOf(reminders.groups));
	return {
		groups: [...first, ...reminders.groups, ...alerts.groups],
		overLimit: [...reminders.overLimit, ...alerts.overLimit],
	};
}
