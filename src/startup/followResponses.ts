import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import { attempt, readClock, showToast } from "@/hooks";
import { t } from "@/i18n";
import type { Notifier, Subject, UserResponse } from "@/notifications";
import { eventDestination } from "@/screens/modules/Events";
import { actOnReminder, reminderDestination } from "@/screens/modules/Reminders";
import { taskDestination } from "@/screens/modules/Tasks";
import type { Destination, StackRoutes } from "@/types/routes";
import type { Instant } from "@/types/time";
import { inBackground } from "@/utils/faults";
import { untilCaughtUp } from "./routine";

type Navigation = NavigationContainerRef<StackRoutes>;

async function destinationOf(subject: Subject, deliveredAt: Instant): Promise<Destination | null> {
	if (subject.kind === "fast") return ["Tabs", { screen: "Fasting" }];
	if (subject.kind === "reminder") return reminderDestination(subject, deliveredAt);
	return subject.kind === "task" ? taskDestination(subject) : eventDestination(subject);
}

/** An editor opens over whatever is open. Going back to a tab closes forms, and each asks before it loses anything. */
function go(navigation: Navigation, [name, params]: Destination): void {
	if (name === "Tabs") return navigation.dispatch(StackActions.popTo(name, params));
	const open = navigation.getCurrentRoute();
	const openParams: Record<string, unknown> = { ...open?.params };
	const isThere =
		open?.name === name &&
		Object.entries({ id: undefined, ...params }).every(([key, value]) => openParams[key] === value);
	if (!isThere) navigation.dispatch(StackActions.push(name, params));
}

async function handle({ subject, action, deliveredAt }: UserResponse, navigation: Navigation): Promise<void> {
	// A response can come before the news that the app is in the foreground.
	readClock();
	await untilCaughtUp();
	if (subject.kind === "reminder" && action !== "open") {
		await attempt(() => actOnReminder(action, subject, deliveredAt));
		return;
	}
	const destination = await destinationOf(subject, deliveredAt);
	if (destination) go(navigation, destination);
	else showToast({ about: "gone", message: t("notifications.gone") });
}

/** Acts on tapped notifications and their buttons, each once, until the returned function is called. */
export function followResponses(notifier: Notifier, navigation: Navigation): () => void {
	const handled = new Set<string>();
	return notifier.onResponse((response) => {
		const key = JSON.stringify([response.id, response.deliveredAt, response.action]);
		if (!handled.has(key)) inBackground(handle(response, navigation));
		handled.add(key);
	});
}
