import {
	applySchedule,
	PENDING_LIMIT,
	useScheduleStatus,
	type Notifier,
	type RequestGroup,
	type ScheduleTrouble,
} from "@/notifications";
import { planFastNotification } from "@/screens/modules/Fasting";
import { planReminderNotifications, recordNotificationIds } from "@/screens/modules/Reminders";

/** One place is always kept for a fast. */
const REMINDER_SLOTS = PENDING_LIMIT - 1;

async function plan(): Promise<{ groups: RequestGroup[]; overLimit: string[] }> {
	const now = Date.now();
	const [fast, reminders] = await Promise.all([
		planFastNotification(now),
		planReminderNotifications(now, REMINDER_SLOTS),
	]);
	return { groups: [...fast, ...reminders.groups], overLimit: reminders.overLimit };
}

const troublesOf = (owners: string[], trouble: ScheduleTrouble) =>
	Object.fromEntries(owners.map((owner) => [owner, trouble]));

/** Makes the pending notifications exactly those that the records call for. Nothing else schedules or cancels. */
export async function reconcileNotifications(notifier: Notifier): Promise<void> {
	let { groups, overLimit } = await plan();
	let { permission } = useScheduleStatus.getState();
	let scheduled: RequestGroup[] = [];
	try {
		permission = await notifier.getPermission();
		if (permission === "undetermined" && groups.length > 0) {
			permission = await notifier.requestPermission();
			// The question may have stood for minutes.
			({ groups, overLimit } = await plan());
		}
		scheduled = await applySchedule(notifier, permission === "granted" ? groups : []);
	} finally {
		const failed = groups.filter((group) => !scheduled.includes(group)).map(({ owner }) => owner);
		useScheduleStatus.setState({
			permission,
			troubles: { ...troublesOf(failed, "failed"), ...troublesOf(overLimit, "overLimit") },
		});
	}
	await recordNotificationIds(new Map(scheduled.map(({ owner, requests }) => [owner, requests.map(({ id }) => id)])));
}
