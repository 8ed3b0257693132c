import { MOMENT_MS, PENDING_LIMIT, wallTrigger, type RequestGroup } from "@/notifications";
import { eventAlerts } from "@/screens/modules/Events";
import { taskAlerts } from "@/screens/modules/Tasks";
import type { Instant } from "@/types/time";
import type { DueAlert } from "@/utils/alerts";
import { shiftDay } from "@/utils/days";
import { dayOf, HOUR, stampAt } from "@/utils/timestamps";

/** The furthest apart that two zones' clocks are. */
const WIDEST_JUMP_MS = 26 * HOUR;

const idOf = ({ kind, recordId, day }: DueAlert): string => `${kind}:${recordId}:${day}`;

/** The alerts that are to ring late, and when. */
let late = { ids: [] as string[], at: 0 };

/** Tasks' and events' alerts, soonest first: each one's next, and later ones up to `limit`. */
export async function alertsAfter(now: Instant, limit: number): Promise<DueAlert[]> {
	return (await Promise.all([taskAlerts(now, limit), eventAlerts(now, limit)])).flat().sort((a, b) => a.at - b.at);
}

export function groupOfAlert(alert: DueAlert): RequestGroup {
	const { kind, recordId, day, at, isWallTime, title, describe } = alert;
	const trigger = isWallTime ? wallTrigger(at) : ({ type: "date", at } as const);
	const subject = { kind, id: recordId, day };
	return { owner: recordId, requests: [{ id: idOf(alert), title, body: describe(), trigger, subject }] };
}

async function passedAmong(ids: string[], now: Instant): Promise<DueAlert[]> {
	const tomorrow = shiftDay(dayOf(stampAt(now)), 1);
	if (!ids.some((id) => /^(task|event):/.test(id) && id.slice(-10) <= tomorrow)) return [];
	const recent = await alertsAfter(now - WIDEST_JUMP_MS, 2 * PENDING_LIMIT);
	return recent.filter((alert) => alert.at <= now - MOMENT_MS && ids.includes(idOf(alert)));
}

/** An alert that is still pending after its time was jumped over, as by a flight east. It rings in a moment. */
export async function ringSkippedAlerts(pendingIds: string[], now: Instant): Promise<void> {
	late = { ids: (await passedAmong(pendingIds, now)).map(idOf), at: now + MOMENT_MS };
}

/** They are read anew, since their records may have been ticked or deleted meanwhile. */
export async function planLateAlerts(now: Instant): Promise<RequestGroup[]> {
	const { ids, at } = late;
	return (at > now ? await passedAmong(ids, now) : []).map((alert) =>
		groupOfAlert({ ...alert, at, isWallTime: false }),
	);
}
