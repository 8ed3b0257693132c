import type { Instant } from "@/types/time";
import { nextFiring } from "./nextFiring";
import type { NotificationRequest, Notifier, Permission } from "./notifier";

type Options = {
	/** What the user says when asked. */
	answer?: Permission;
	onDeliver?: (request: NotificationRequest) => void;
};

type MemoryNotifier = Notifier & {
	pending: () => NotificationRequest[];
	delivered: NotificationRequest[];
	/** Puts its clock further ahead of the real one, and delivers all that is due by then. */
	advance: (milliseconds: number) => void;
	setPermission: (permission: Permission) => void;
};

/** For tests and the browser preview. Like iOS, it asks only once and refuses a date that has passed. */
export function createMemoryNotifier({ answer = "granted", onDeliver }: Options = {}): MemoryNotifier {
	const waiting = new Map<string, { request: NotificationRequest; due: Instant }>();
	const delivered: NotificationRequest[] = [];
	let permission: Permission = "undetermined";
	let ahead = 0;

	function wait(request: NotificationRequest): boolean {
		const due = nextFiring(request.trigger, Date.now() + ahead);
		if (due !== null) waiting.set(request.id, { request, due });
		return due !== null;
	}

	function advance(milliseconds: number): void {
		ahead += milliseconds;
		for (const { request, due } of [...waiting.values()]) {
			if (due > Date.now() + ahead) continue;
			waiting.delete(request.id);
			wait(request);
			if (permission !== "granted") continue;
			delivered.push(request);
			onDeliver?.(request);
		}
	}

	return {
		delivered,
		advance,
		pending: () => [...waiting.values()].map(({ request }) => request),
		setPermission: (next) => void (permission = next),
		getPermission: async () => permission,
		requestPermission: async () => (permission = permission === "undetermined" ? answer : permission),
		async schedule(id, title, body, trigger) {
			if (permission !== "granted") return null;
			if (!wait({ id, title, body, trigger })) throw new Error("The date has passed");
			return id;
		},
		cancel: async (id) => void waiting.delete(id),
		async pendingIds() {
			advance(0);
			return [...waiting.keys()];
		},
		dismissDelivered: async () => void delivered.splice(0),
	};
}
