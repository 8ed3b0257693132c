import { Section } from "@/components";
import { useClock, useQuery } from "@/hooks";
import { showMoment, showTime, t } from "@/i18n";
import { dayOf, instantOf, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import { labelOfCategory } from "../categories";
import { allCategories, currentReminders, snoozesAfter, ticksOn } from "../database";
import type { Reminder } from "../types";
import { onToday } from "../utils/due";
import type { Upcoming } from "../utils/firings";
import { showSnooze } from "../wording";
import DueReminderRow from "./DueReminderRow";
import ReminderRow from "./ReminderRow";

/** Those that have come due today, each with its checkbox, and then the next three. */
export default function TodayReminders() {
	const { now, zone } = useClock();
	const today = dayOf(now);
	const reminders = useQuery(currentReminders(today));
	const categories = useQuery(allCategories());
	const ticks = useQuery(ticksOn(today));
	const snoozes = useQuery(snoozesAfter(instantOf(stampOn(today, "00:00", zone))));
	if (!reminders || !categories || !ticks) return null;

	const { due, next } = onToday(reminders, ticks, now, zone);
	const withCategory = (when: string, { categoryId }: Reminder): string =>
		`${when} · ${labelOfCategory(categories, categoryId)}`;

	function drawDue(reminder: Reminder) {
		const snooze = snoozes?.find(
			({ id, date, until }) => id === reminder.id && date === today && until > instantOf(now),
		);
		return (
			<DueReminderRow
				key={reminder.id}
				reminder={reminder}
				date={today}
				detail={withCategory(snooze ? showSnooze(snooze.until, zone) : showTime(reminder.time), reminder)}
				tick={ticks?.find(({ reminderId }) => reminderId === reminder.id)}
			/>
		);
	}

	function drawNext({ reminder, due: at }: Upcoming, index: number) {
		const stamp = stampAt(at, zone);
		const isToday = dayOf(stamp) === today;
		return (
			<ReminderRow
				key={reminder.id}
				reminder={reminder}
				detail={withCategory(isToday ? showTime(timeOf(stamp)) : showMoment(stamp, today), reminder)}
				state={index === 0 ? "next" : "live"}
				testID="next-reminder"
			/>
		);
	}

	return (
		<>
			<Section title={t("reminders.due")}>{due.map(drawDue)}</Section>
			<Section title={t("reminders.next")}>{next.map(drawNext)}</Section>
		</>
	);
}
