import { create } from "zustand";
import type { NotificationRequest, Notifier, Permission } from "./notifier";

/** The notifications of one record: all of them are pending, or none. */
export type RequestGroup = { owner: string; requests: NotificationRequest[] };

export type ScheduleTrouble = "failed" | "overLimit";

type ScheduleStatus = {
	permission: Permission;
	/** Why a record's notifications are not pending although they are allowed, by the record's id. */
	troubles: Partial<Record<string, ScheduleTrouble>>;
};

export const useScheduleStatus = create<ScheduleStatus>(() => ({ permission: "undetermined", troubles: {} }));

/** Makes the pending notifications exactly those of the groups, and gives the groups that did get scheduled. */
export async function applySchedule(notifier: Notifier, groups: RequestGroup[]): Promise<RequestGroup[]> {
	const wanted = new Set(groups.flatMap(({ requests }) => requests.map(({ id }) => id)));
	const cancelAll = (ids: string[]) => Promise.all(ids.map((id) => notifier.cancel(id)));

	// Cancelling comes first, so that the new ones never have to share the system's limit with the old.
	await cancelAll((await notifier.pendingIds()).filter((id) => !wanted.has(id)));

	const scheduled: RequestGroup[] = [];
	for (const group of groups) {
		const ids = await Promise.all(
			group.requests.map(({ id, title, body, trigger }) =>
				notifier.schedule(id, title, body, trigger).catch(() => null),
			),
		);
		if (ids.includes(null)) await cancelAll(group.requests.map(({ id }) => id));
		else scheduled.push(group);
	}
	return scheduled;
}
