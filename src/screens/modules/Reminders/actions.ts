import { newId } from "@/database";
import { ask, attempt, feelTap, offerUndo, showToast } from "@/hooks";
import { showNearDay, showTime, t } from "@/i18n";
import type { ReminderAction, ReminderSubject } from "@/notifications";
import type { Instant, Timestamp } from "@/types/time";
import { dayOf, HOUR, instantOf, MINUTE, stampNow } from "@/utils/timestamps";
import { reminderTable, ticksBetween } from "./database";
import type { Dose, Reminder, ReminderTick } from "./types";
import { dayRungFor, dueAt } from "./utils/due";
import { showSnooze, showTick } from "./wording";
import { addTick, removeTick, replaceTick, snooze } from "./writes";

const SNOOZE_MS = 10 * MINUTE;

/** Any earlier, a tick may be meant for another dose. */
const EARLY_MS = 4 * HOUR;

async function mayTick(dose: Dose): Promise<boolean> {
	if (dueAt(dose) - Date.now() <= EARLY_MS) return true;
	const answer = await ask({
		title: t("reminders.earlyTitle", { title: dose.reminder.title }),
		message: t("reminders.earlyMessage", { time: showTime(dose.time) }),
		answers: [{ id: "confirm", label: t("reminders.tick") }],
	});
	return answer !== null;
}

async function tickDose(dose: Dose, at: Timestamp | undefined): Promise<void | false> {
	if (!(await mayTick(dose))) return false;
	await addTick({ id: newId(), reminderId: dose.reminder.id, date: dose.date, at: at ?? stampNow(), moodId: null });
	feelTap();
}

// Ticking it again would not bring back the time that it was done at.
async function untickWithUndo({ id, title }: Reminder, tick: ReminderTick): Promise<void> {
	await removeTick(tick.id);
	offerUndo({ about: id, message: t("reminders.unticked", { title }) }, () => replaceTick(tick));
}

/** A tick is as of now, unless it is given a moment. */
export function toggleDose(dose: Dose, at?: Timestamp): Promise<boolean> {
	return attempt(() => (dose.tick ? untickWithUndo(dose.reminder, dose.tick) : tickDose(dose, at)));
}

/** Done or Snooze on a notification. It says what became of the reminder, since any screen may be open. */
export async function actOnReminder(
	action: ReminderAction,
	subject: ReminderSubject,
	deliveredAt: Instant,
): Promise<void> {
	const { id } = subject;
	const date = dayRungFor(subject, deliveredAt);
	const now = stampNow();
	const own = { id: newId(), reminderId: id, date, at: now, moodId: null };
	const tick = action === "done" ? await addTick(own) : (await ticksBetween(id, date, date).load())[0];
	const reminder = await reminderTable.byId(id).load();
	if (!reminder) return showToast({ about: id, message: t("notifications.gone") });

	const day = date !== dayOf(now) && showNearDay(date, dayOf(now));
	const saying = (state: string) => ({ about: id, message: [reminder.title, day, state].filter(Boolean).join(" · ") });
	if (tick === own) {
		feelTap();
		return offerUndo(saying(showTick(own)), () => removeTick(own.id));
	}
	if (tick || !reminder.enabled) return showToast(saying(tick ? showTick(tick) : t("reminders.off")));
	const { until } = await snooze({ id, date, until: instantOf(now) + SNOOZE_MS });
	showToast(saying(showSnooze(until)));
}
