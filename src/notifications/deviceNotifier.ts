import {
	cancelScheduledNotificationAsync,
	dismissAllNotificationsAsync,
	getAllScheduledNotificationsAsync,
	getPermissionsAsync,
	requestPermissionsAsync,
	SchedulableTriggerInputTypes,
	scheduleNotificationAsync,
	setNotificationHandler,
	type SchedulableNotificationTriggerInput,
} from "expo-notifications";
import type { Notifier, Permission, Trigger } from "./notifier";

function toExpoTrigger(trigger: Trigger): SchedulableNotificationTriggerInput {
	// iOS drops the fraction of a second, which would fire before the target and can fall in the past.
	if (trigger.type === "date")
		return { type: SchedulableTriggerInputTypes.DATE, date: Math.ceil(trigger.at / 1000) * 1000 };

	const [hour = 0, minute = 0] = trigger.time.split(":").map(Number);
	if (trigger.type === "daily") return { type: SchedulableTriggerInputTypes.DAILY, hour, minute };
	// iOS counts 1 as Sunday.
	return { type: SchedulableTriggerInputTypes.WEEKLY, weekday: (trigger.weekday % 7) + 1, hour, minute };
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
		async schedule(identifier, title, body, trigger) {
			// The library schedules even without permission.
			if ((await getPermission()) !== "granted") return null;
			return scheduleNotificationAsync({
				identifier,
				content: { title, body, sound: true },
				trigger: toExpoTrigger(trigger),
			});
		},
		cancel: cancelScheduledNotificationAsync,
		pendingIds: async () => (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
		dismissDelivered: dismissAllNotificationsAsync,
	};
}
