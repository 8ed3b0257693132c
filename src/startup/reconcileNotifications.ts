import { t } from "@/i18n";
import {
	applySchedule,
	isPending,
	readPending,
	useScheduleStatus,
	type Notifier,
	type RequestGroup,
	type ScheduleTrouble,
} from "@/notifications";
import { recordNotificationIds, ringSkippedReminders } from "@/screens/modules/Reminders";
import type { Instant } from "@/types/time";
import { withDeadline } from "@/utils/deadline";
import { reportFault } from "@/utils/faults";
import { ringSkippedAlerts } from "./alerts";
import { planNotifications, type NotificationPlan } from "./planNotifications";

/** A thorough round asks the system for its state and hands everything over anew. Any other makes only the changes. */
type Round = { isThorough: boolean; signal: AbortSignal };

const ringSkipped = (ids: string[], now: Instant) =>
	Promise.all([ringSkippedReminders(ids, now), ringSkippedAlerts(ids, now)]);

/** Each part goes ahead whatever becomes of the others. */
async function readSystem(notifier: Notifier, signal: AbortSignal): Promise<void> {
	const parts = [
		withDeadline(notifier.getPermission()).then((permission) => useScheduleStatus.setState({ permission })),
		withDeadline(notifier.labelActions((action) => t(`notifications.actions.${action}`))),
		readPending(notifier).then((ids) => (signal.aborted ? undefined : ringSkipped(ids, Date.now()))),
	];
	const outcomes = await Promise.all(parts.map((part) => part.then(() => true, reportFault)));
	if (!signal.aborted) useScheduleStatus.setState({ isUnread: !outcomes.every(Boolean) });
}

function troublesOf({ overLimit }: NotificationPlan, tried: RequestGroup[]): Record<string, ScheduleTrouble> {
	const failed = tried.filter(({ requests }) => !requests.every(isPending));
	return Object.fromEntries([
		...overLimit.map(({ id }) => [id, "overLimit"] as const),
		...failed.map(({ owner }) => [owner, "failed"] as const),
	]);
}

/**
 * Makes the pending notifications those that the records call for. Nothing else schedules or cancels.
 * Gives the plan that it followed, or nothing if it was stopped.
 */
export async function reconcileNotifications(notifier: Notifier, round: Round): Promise<NotificationPlan | undefined> {
	const { isThorough, signal } = round;
	if (isThorough) await readSystem(notifier, signal);
	if (signal.aborted) return;

	const plan = await planNotifications(Date.now());
	const allowed = useScheduleStatus.getState().permission === "granted" ? plan.groups : [];
	const requests = allowed.flatMap((group) => group.requests);
	const isTidy = await applySchedule(notifier, requests, { renews: isThorough, signal });
	if (signal.aborted) return;

	useScheduleStatus.setState({ troubles: troublesOf(plan, allowed), hasStrays: !isTidy });
	await recordNotificationIds(requests.filter(isPending));
	return plan;
}
