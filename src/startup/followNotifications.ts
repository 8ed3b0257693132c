import { AppState } from "react-native";
import { onCommit } from "@/database";
import { showToast, useClock } from "@/hooks";
import { t } from "@/i18n";
import { cancelEverything, isFailing, nextFiring, onLateAnswer, useScheduleStatus } from "@/notifications";
import type { Notifier } from "@/notifications";
import { onWipe } from "@/settings";
import { reportFault } from "@/utils/faults";
import { createQueue } from "@/utils/queue";
import { HOUR, MINUTE } from "@/utils/timestamps";
import { NOTIFYING_TABLES, type NotificationPlan } from "./planNotifications";
import { reconcileNotifications } from "./reconcileNotifications";

/** A round lets the screen that launch or a write has changed be drawn first. */
const DRAWING_MS = 30;

/** The system gets this long to deliver a notification before its place is given to another. */
const DELIVERY_MS = 2000;

/** What a round is for: a look at the system, a write, or a place that has come free. */
type Cause = "system" | "write" | "place";

function untilPlaceIsFree({ groups }: NotificationPlan): number {
	const now = Date.now();
	const firings = groups
		.flatMap(({ requests }) => requests)
		.flatMap(({ trigger }) =>
			trigger.type === "date" || trigger.type === "once" ? (nextFiring(trigger, now) ?? now) : [],
		);
	return Math.min(now + HOUR, ...firings) - now + DELIVERY_MS;
}

function tellOfPushedOut(before: NotificationPlan, after: NotificationPlan): void {
	const pushedOut = after.overLimit.filter(({ id }) => !before.overLimit.some((earlier) => earlier.id === id));
	if (!pushedOut[0] || useScheduleStatus.getState().permission === "denied") return;
	const message = t("notifications.pushedOut", { count: pushedOut.length, title: pushedOut[0].title });
	showToast({ about: "overLimit", message });
}

/** Keeps the notifications in step with the device and the records, until the returned function is called. */
export function followNotifications(notifier: Notifier): () => void {
	const stopping = new AbortController();
	const { signal } = stopping;
	const inOrder = createQueue();
	const causes = new Set<Cause>();
	let lastPlan: NotificationPlan | undefined;
	let soon: ReturnType<typeof setTimeout> | undefined;
	let later: ReturnType<typeof setTimeout> | undefined;

	// A write never waits for scheduling, and all that happens before a round starts is served by that one round.
	function request(cause: Cause): void {
		if (causes.size === 0) soon = setTimeout(() => void inOrder(runRound).catch(fail), DRAWING_MS);
		causes.add(cause);
	}

	function requestLater(cause: Cause, delay: number): void {
		clearTimeout(later);
		if (!signal.aborted) later = setTimeout(() => request(cause), delay);
	}

	function fail(error: unknown): void {
		reportFault(error);
		useScheduleStatus.setState({ isUnread: true });
		requestLater("system", MINUTE);
	}

	// The question may stand for minutes, so it has no deadline and no round waits for it.
	async function askPermission(): Promise<void> {
		const permission = await notifier.requestPermission();
		useScheduleStatus.setState({ permission });
		if (permission !== "undetermined") request("place");
	}

	async function runRound(): Promise<void> {
		const [isThorough, isAfterWrite] = [causes.has("system"), causes.has("write")];
		causes.clear();
		const plan = await reconcileNotifications(notifier, { isThorough, signal });
		if (!plan) return;

		if (lastPlan && isAfterWrite) tellOfPushedOut(lastPlan, plan);
		lastPlan = plan;
		const status = useScheduleStatus.getState();
		if (isFailing(status)) requestLater("system", MINUTE);
		else requestLater("place", untilPlaceIsFree(plan));
		if (status.permission === "undetermined" && plan.groups.length > 0) askPermission().catch(fail);
	}

	const foreground = AppState.addEventListener("change", (state) => state === "active" && request("system"));
	const stops = [
		() => stopping.abort(),
		() => [soon, later].forEach(clearTimeout),
		() => foreground.remove(),
		useClock.subscribe(({ zone }, before) => zone !== before.zone && request("system")),
		onLateAnswer(() => request("place")),
		onCommit((hasChanged) => {
			if (NOTIFYING_TABLES.some(({ name }) => hasChanged(name))) request("write");
		}),
	];
	request("system");
	return () => stops.forEach((stop) => stop());
}

/** It needs no database, since a damaged one can be wiped too. */
export function followWipes(notifier: Notifier): () => void {
	return onWipe("notifications", async () => {
		await Promise.all([cancelEverything(notifier), notifier.dismissDelivered()]);
	});
}
