import {
	addNotificationResponseReceivedListener,
	cancelScheduledNotificationAsync,
	clearLastNotificationResponse,
	dismissAllNotificationsAsync,
	getAllScheduledNotificationsAsync,
	getLastNotificationResponse,
	getPermissionsAsync,
	requestPermissionsAsync,
	SchedulableTriggerInputTypes,
	scheduleNotificationAsync,
	setNotificationCategoryAsync,
	setNotificationHandler,
	type NotificationResponse,
	type SchedulableNotificationTriggerInput,
} from "expo-notifications";
import {
	REMINDER_ACTIONS,
	type Notifier,
	type Permission,
	type Subject,
	type Trigger,
	type UserResponse,
} from "./notifier";

const REMINDER_CATEGORY = "reminder";

function toExpoTrigger(trigger: Trigger): SchedulableNotificationTriggerInput {
	// iOS drops the fraction of a second, which would fire before the target and can fall in the past.
	if (trigger.type === "date")
		return { type: SchedulableTriggerInputTypes.DATE, date: Math.ceil(trigger.at / 1000) * 1000 };

	const [hour = 0, minute = 0] = trigger.time.split(":").map(Number);
	if (trigger.type === "daily") return { type: SchedulableTriggerInputTypes.DAILY, hour, minute };
	// iOS counts 1 as Sunday.
	if (trigger.type === "weekly")
		return { type: SchedulableTriggerInputTypes.WEEKLY, weekday: (trigger.weekday % 7) + 1, hour, minute };

	// Given no zone, iOS reads these in the one that the phone is in by then.
	const [year, month, day] = trigger.day.split("-").map(Number);
	return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}

function onResponse(listener: (response: UserResponse) => void): () => void {
	function pass({ actionIdentifier, notification: { date, request } }: NotificationResponse): void {
		// Left there, it would be given again to the next listener.
		clearLastNotificationResponse();
		const subject = request.content.data?.subject as Subject | undefined;
		const action = REMINDER_ACTIONS.find((name) => name === actionIdentifier) ?? "open";
		if (subject) listener({ id: request.identifier, deliveredAt: date, subject, action });
	}

	const subscription = addNotificationResponseReceivedListener(pass);
	const launching = getLastNotificationResponse();
	if (launching) pass(launching);
	return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
	// Without a handler, a notification that is due while the app is open is not shown.
	setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	const getPermission = async (): Promise<Permission> => (await getPermissionsAsync()).status;

	return {
		getPermission,
		requestPermission: async () =>
			(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status,
		async schedule(identifier, title, body, trigger, subject) {
			// The library schedules even without permission.
			if ((await getPermission()) !== "granted") return null;
			const actions = subject?.kind === "reminder" && { categoryIdentifier: REMINDER_CATEGORY };
			return scheduleNotificationAsync({
				identifier,
				content: { title, body, sound: true, ...(subject && { data: { subject } }), ...actions },
				trigger: toExpoTrigger(trigger),
			});
		},
		cancel: cancelScheduledNotificationAsync,
		pendingIds: async () => (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
		dismissDelivered: dismissAllNotificationsAsync,
		async labelActions(labelOf) {
			// A killed app runs no JavaScript for an action in the background, so the tick would be lost.
			const options = { opensAppToForeground: true };
			const actions = REMINDER_ACTIONS.map((identifier) => ({ identifier, buttonTitle: labelOf(identifier), options }));
			await setNotificationCategoryAsync(REMINDER_CATEGORY, actions);
		},
		onResponse,
	};
}
