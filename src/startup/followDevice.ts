import { AppState } from "react-native";
import { onCommit, onWipe } from "@/database";
import { readClock, useClock } from "@/hooks";
import { forgetLocale } from "@/i18n";
import type { Notifier } from "@/notifications";
import { fastTable } from "@/screens/modules/Fasting";
import { reminderTable } from "@/screens/modules/Reminders";
import { createQueue } from "@/utils/queue";
import { MINUTE, offsetTextOf } from "@/utils/timestamps";
import { reconcileNotifications } from "./reconcileNotifications";

function tickEachMinute(): () => void {
	let timer: ReturnType<typeof setTimeout>;
	function wait(): void {
		timer = setTimeout(
			() => {
				readClock();
				wait();
			},
			MINUTE - (Date.now() % MINUTE),
		);
	}
	wait();
	return () => clearTimeout(timer);
}

/** Keeps the clock and the notifications in step with the device and the records, until the returned function is called. */
export function followDevice(notifier: Notifier): () => void {
	const inOrder = createQueue();
	// A write never waits for scheduling. A failure shows on the reminders, and the next round tries again.
	const reconcile = (): void => void inOrder(() => reconcileNotifications(notifier)).catch(() => undefined);

	const foreground = AppState.addEventListener("change", (state) => {
		if (state !== "active") return;
		forgetLocale();
		readClock();
		reconcile();
	});
	const stops = [
		() => foreground.remove(),
		tickEachMinute(),
		useClock.subscribe(({ now }, before) => offsetTextOf(now) !== offsetTextOf(before.now) && reconcile()),
		onCommit((hasChanged) => {
			if (hasChanged(reminderTable.name) || hasChanged(fastTable.name)) reconcile();
		}),
		onWipe(() => inOrder(notifier.dismissDelivered)),
	];
	reconcile();
	return () => stops.forEach((stop) => stop());
}
