import { showHours, t } from "@/i18n";
import type { NotificationRequest, RequestGroup } from "@/notifications";
import type { Instant } from "@/types/time";
import { activeFast } from "./database";
import { plannedEnd } from "./utils/timer";

/** What the running fast calls for: one notification at its target, if that still lies ahead. */
export async function planFastNotification(now: Instant): Promise<RequestGroup[]> {
	const fast = await activeFast().load();
	if (!fast || plannedEnd(fast) <= now) return [];
	const request: NotificationRequest = {
		id: `fast:${fast.id}`,
		title: t("fasting.reached"),
		body: t("fasting.reachedBody", { target: showHours(fast.targetHours) }),
		trigger: { type: "date", at: plannedEnd(fast) },
		subject: { kind: "fast" },
	};
	return [{ owner: fast.id, requests: [request] }];
}
