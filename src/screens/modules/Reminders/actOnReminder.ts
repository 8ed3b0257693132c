import { commit, newId, type Change } from "@/database";
import { feelTap, offerUndo, showToast } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import type { ReminderAction, ReminderSubject } from "@/notifications";
import type { Day, Instant } from "@/types/time";
import { dayOf, MINUTE, stampNow } from "@/utils/timestamps";
import { reminderTable, snoozeTable, ticking, ticksBetween, tickTable } from "./database";
import { dayRungFor } from "./utils/due";
import { showSnooze, showTick } from "./wording";

const SNOOZE_MS = 10 * MINUTE;

type Reply = { message: string; changes?: Change[]; undo?: Change };

async function replyTo(action: ReminderAction, id: string, date: Day): Promise<Reply> {
	const [reminder, [standing], snooze] = await Promise.all([
		reminderTable.byId(id).load(),
		ticksBetween(id, date, date).load(),
		snoozeTable.byId(id).load(),
	]);
	if (!reminder) return { message: t("notifications.gone") };

	const now = stampNow();
	const day = date !== dayOf(now) && showNearDay(date, dayOf(now));
	const saying = (state: string): string => [reminder.title, day, state].filter(Boolean).join(" · ");
	if (standing) return { message: saying(showTick(standing)) };
	if (action === "done") {
		const tick = { id: newId(), reminderId: id, date, at: now };
		return { message: saying(showTick(tick)), changes: ticking(tick), undo: tickTable.remove(tick.id) };
	}
	if (!reminder.enabled) return { message: saying(t("reminders.off")) };
	if (snooze?.date === date && snooze.until > Date.now()) return { message: saying(showSnooze(snooze.until)) };
	const until = Date.now() + SNOOZE_MS;
	return { message: saying(showSnooze(until)), changes: [snoozeTable.put({ id, date, until })] };
}

/** Done or Snooze on a notification. It says what became of the reminder, since any screen may be open. */
export async function actOnReminder(
	action: ReminderAction,
	subject: ReminderSubject,
	deliveredAt: Instant,
): Promise<void> {
	const { message, undo } = await commit(async () => {
		const { changes = [], ...result } = await replyTo(action, subject.id, dayRungFor(subject, deliveredAt));
		return { changes, result };
	});
	if (!undo) return showToast({ about: subject.id, message });
	feelTap();
	offerUndo({ about: subject.id, message }, () => commit(undo));
}
