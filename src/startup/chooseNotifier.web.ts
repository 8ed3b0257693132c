import { showToast } from "@/hooks";
import { t } from "@/i18n";
import { REMINDER_ACTIONS, type Notifier } from "@/notifications";
import { createMemoryNotifier } from "@/notifications/memoryNotifier";

/** A browser cannot schedule, so due notifications show as toasts. `?notifications=denied` refuses permission. */
const notifier = createMemoryNotifier({
	answer: new URLSearchParams(location.search).get("notifications") === "denied" ? "denied" : "granted",
	onDeliver(delivery) {
		const { id, title, body, subject } = delivery;
		const actions = (["open", ...(subject?.kind === "reminder" ? REMINDER_ACTIONS : [])] as const).map((action) => ({
			label: t(`notifications.actions.${action}`),
			testID: `notification-${action}`,
			run: () => notifier.respond(delivery, action),
		}));
		showToast({ about: id, message: `🔔 ${title}\n${body}`, actions });
	},
});
setInterval(() => notifier.advance(0), 1000);

export const chooseNotifier = (): Notifier => notifier;
