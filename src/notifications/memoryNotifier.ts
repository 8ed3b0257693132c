import type { Instant } from "@/types/time";
import { deviceZone } from "@/utils/zone";
import { nextFiring } from "./nextFiring";
import type { NotificationRequest, Notifier, Permission, UserResponse } from "./notifier";

type Delivery = NotificationRequest & { deliveredAt: Instant };

type Options = {
	/** What the user says when asked. */
	answer?: Permission;
	onDeliver?: (delivery: Delivery) => void;
};

type MemoryNotifier = Notifier & {
	pending: () => NotificationRequest[];
	delivered: Delivery[];
	/** Puts its clock further ahead of the real one, and delivers all that is due by then. */
	advance: (milliseconds: number) => void;
	setPermission: (permission: Permission) => void;
	/** Taps a notification or one of its buttons. While the app is not listening, the last response waits for it. */
	respond: (delivery: Delivery, action: UserResponse["action"]) => void;
};

/** For tests and the browser preview. Like iOS, it asks only once, refuses a date that has passed and follows the zone. */
export function createMemoryNotifier({ answer = "granted", onDeliver }: Options = {}): MemoryNotifier {
	/** `due` is null for a wall time that a change of zone has jumped over: it stays pending and never fires. */
	const waiting = new Map<string, { request: NotificationRequest; due: Instant | null }>();
	const delivered: Delivery[] = [];
	let permission: Permission = "undetermined";
	let zone = deviceZone();
	let ahead = 0;
	let listener: ((response: UserResponse) => void) | undefined;
	let unheard: UserResponse | undefined;

	const dueOf = ({ trigger }: NotificationRequest): Instant | null => nextFiring(trigger, Date.now() + ahead, zone);

	function wait(request: NotificationRequest): boolean {
		const due = dueOf(request);
		if (due !== null) waiting.set(request.id, { request, due });
		return due !== null;
	}

	function advance(milliseconds: number): void {
		ahead += milliseconds;
		for (const { request, due } of [...waiting.values()]) {
			if (due === null || due > Date.now() + ahead) continue;
			waiting.delete(request.id);
			wait(request);
			if (permission !== "granted") continue;
			const delivery = { ...request, deliveredAt: due };
			delivered.push(delivery);
			onDeliver?.(delivery);
		}
		if (zone === deviceZone()) return;
		zone = deviceZone();
		for (const entry of waiting.values()) entry.due = dueOf(entry.request);
	}

	return {
		delivered,
		advance,
		pending: () => [...waiting.values()].map(({ request }) => request),
		setPermission: (next) => void (permission = next),
		respond({ id, deliveredAt, subject }, action) {
			const response = subject && { id, deliveredAt, subject, action };
			if (!listener) unheard = response;
			else if (response) listener(response);
		},
		getPermission: async () => permission,
		requestPermission: async () => (permission = permission === "undetermined" ? answer : permission),
		async schedule(id, title, body, trigger, subject) {
			advance(0);
			if (permission !== "granted") return null;
			if (!wait({ id, title, body, trigger, subject })) throw new Error("The date has passed");
			return id;
		},
		async cancel(id) {
			advance(0);
			waiting.delete(id);
		},
		async pendingIds() {
			advance(0);
			return [...waiting.keys()];
		},
		dismissDelivered: async () => void delivered.splice(0),
		async labelActions() {},
		onResponse(next) {
			listener = next;
			if (unheard) next(unheard);
			unheard = undefined;
			return () => (listener = undefined);
		},
	};
}
