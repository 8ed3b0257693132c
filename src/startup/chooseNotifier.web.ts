import { showToast } from "@/hooks";
import type { Notifier } from "@/notifications";
import { createMemoryNotifier } from "@/notifications/memoryNotifier";

/** A browser cannot schedule, so due notifications show as toasts. `?notifications=denied` refuses permission. */
const notifier = createMemoryNotifier({
	answer: new URLSearchParams(location.search).get("notifications") === "denied" ? "denied" : "granted",
	onDeliver: ({ id, title, body }) => showToast({ about: id, message: `🔔 ${title}\n${body}` }),
});
setInterval(() => notifier.advance(0), 1000);

export const chooseNotifier = (): Notifier => notifier;
