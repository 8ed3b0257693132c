import { showNearDay, showTime, showWeekday, t } from "@/i18n";
import type { Day, Instant, Zone } from "@/types/time";
import { stampAt, timeOf } from "@/utils/timestamps";
import type { Reminder, ReminderTick } from "./types";

export function showRingDays({ repeat, date, weekdays }: Reminder, today: Day): string {
	if (date !== null) return showNearDay(date, today);
	return repeat === "custom"
		? weekdays.map((day) => showWeekday(day, "weekday")).join(", ")
		: t(`reminders.repeats.${repeat}`);
}

export function showTick({ at }: ReminderTick): string {
	return t("reminders.doneAt", { time: showTime(timeOf(at)) });
}

export function showSnooze(until: Instant, zone?: Zone): string {
	return t("reminders.snoozedUntil", { time: showTime(timeOf(stampAt(until, zone))) });
}
