import { PENDING_LIMIT, type RequestGroup } from "@/notifications";
import { fastTable, planFastNotification } from "@/screens/modules/Fasting";
import { planReminderNotifications, planSnoozes, REMINDER_TABLES } from "@/screens/modules/Reminders";
import type { Instant } from "@/types/time";
import { sum } from "@/utils/sum";

/** `overLimit` has the records whose next notification does not fit. */
export type NotificationPlan = { groups: RequestGroup[]; overLimit: { id: string; title: string }[] };

/** A write to any other table changes no notification. */
export const NOTIFYING_TABLES = [fastTable, ...REMINDER_TABLES];

const countOf = (groups: RequestGroup[]): number => sum(groups.map(({ requests }) => requests.length));

async function planFast(now: Instant): Promise<RequestGroup[]> {
	return (await planFastNotification(now)).map(({ owner, requests }) => ({
		owner,
		requests: requests.map((request) => ({ ...request, subject: { kind: "fast" } })),
	}));
}

/** What the records call for, within the system's limit: the fast and snoozes, then reminders, then alerts. */
export async function planNotifications(now: Instant): Promise<NotificationPlan> {
	const first = (await Promise.all([planFast(now), planSnoozes(now)])).flat().slice(0, PENDING_LIMIT);
	// One place is always kept, so that starting a fast pushes nothing out.
	const room = PENDING_LIMIT - Math.max(1, countOf(first));
	const reminders = await planReminderNotifications(now, room);
	return { groups: [...first, ...reminders.groups], overLimit: reminders.overLimit };
}
