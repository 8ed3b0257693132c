import { withDeadline } from "@/utils/deadline";
import { reportFault } from "@/utils/faults";
import type { NotificationRequest, Notifier } from "./notifier";

/** The notifications of one record. */
export type RequestGroup = { owner: string; requests: NotificationRequest[] };

/** `renews` also hands over the requests that the system has already. Once `signal` is aborted, no call is started. */
type ApplyOptions = { renews?: boolean; signal?: AbortSignal };

/** What the system is known to hold: each request as JSON, or null for one from before this launch. */
const held = new Map<string, string | null>();

const lateListeners = new Set<() => void>();

/** Tells of a call that took effect when nothing was waiting for it, and so may have undone a later one. */
export function onLateAnswer(listener: () => void): () => void {
	lateListeners.add(listener);
	return () => lateListeners.delete(listener);
}

export const isPending = (request: NotificationRequest): boolean => held.get(request.id) === JSON.stringify(request);

/** Asks the system what it holds. */
export async function readPending(notifier: Notifier): Promise<string[]> {
	const expected = [...held.keys()];
	const ids = await withDeadline(notifier.pendingIds());
	for (const id of expected) if (!ids.includes(id)) held.delete(id);
	for (const id of ids) if (!held.has(id)) held.set(id, null);
	return ids;
}

/** Never fails, and never waits past the deadline. */
async function waitFor(call: () => Promise<void>, signal: AbortSignal | undefined): Promise<void> {
	if (signal?.aborted) return;
	const tookEffect = call().then(() => true, reportFault);
	const isInTime = await withDeadline(tookEffect).then(() => true, reportFault);
	if (isInTime && !signal?.aborted) return;
	void tookEffect.then((hasEffect) => hasEffect && lateListeners.forEach((listener) => listener()));
}

/**
 * Makes the pending notifications these, with no call for one that is unchanged. A call that fails touches no other.
 * Resolves to whether all the others are gone.
 */
export async function applySchedule(
	notifier: Notifier,
	requests: NotificationRequest[],
	{ renews, signal }: ApplyOptions = {},
): Promise<boolean> {
	const strays = (): string[] => [...held.keys()].filter((id) => !requests.some((request) => request.id === id));

	async function cancel(id: string): Promise<void> {
		await notifier.cancel(id);
		held.delete(id);
	}

	async function schedule(request: NotificationRequest): Promise<void> {
		const { id, title, body, trigger, subject } = request;
		if (await notifier.schedule(id, title, body, trigger, subject)) held.set(id, JSON.stringify(request));
	}

	// Cancelling comes first, so that the new ones never have to share the system's limit with the old.
	await Promise.all(strays().map((id) => waitFor(() => cancel(id), signal)));
	const changed = requests.filter((request) => renews || !isPending(request));
	await Promise.all(changed.map((request) => waitFor(() => schedule(request), signal)));
	return strays().length === 0;
}

/** Fails unless the system itself says that nothing is left. */
export async function cancelEverything(notifier: Notifier): Promise<void> {
	await readPending(notifier);
	await applySchedule(notifier, []);
	if ((await readPending(notifier)).length > 0) throw new Error("A notification is still pending");
}
