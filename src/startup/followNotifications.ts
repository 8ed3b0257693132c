import { AppState } from "react-native";
import { onCommit } from "@/database";
import { useClock } from "@/hooks";
import { applySchedule, type Notifier } from "@/notifications";
import { fastTable } from "@/screens/modules/Fasting";
import { reminderTable } from "@/screens/modules/Reminders";
import { onWipe } from "@/settings";
import { inBackground } from "@/utils/faults";
import { createQueue } from "@/utils/queue";
import { reconcileNotifications } from "./reconcileNotifications";

/** Keeps the notifications in step with the device and the records, until the returned function is called. */
export function followNotifications(notifier: Notifier): () => void {
	const inOrder = createQueue();
	// A write never waits for scheduling. A failure shows on the reminders, and the next round tries again.
	const reconcile = (): void => inBackground(inOrder(() => reconcileNotifications(notifier)));

	const foreground = AppState.addEventListener("change", (state) => state === "active" && reconcile());
	const stops = [
		() => foreground.remove(),
		useClock.subscribe(({ zone }, before) => zone !== before.zone && reconcile()),
		onCommit((hasChanged) => {
			if (hasChanged(reminderTable.name) || hasChanged(fastTable.name)) reconcile();
		}),
	];
	reconcile();
	return () => stops.forEach((stop) => stop());
}

/** It needs no database, since a damaged one can be wiped too. */
export function followWipes(notifier: Notifier): () => void {
	return onWipe("notifications", async () => {
		await Promise.all([applySchedule(notifier, []), notifier.dismissDelivered()]);
	});
}
