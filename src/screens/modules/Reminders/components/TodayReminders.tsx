import { useState } from "react";
import { View } from "react-native";
import { Section, ShowMore } from "@/components";
import { useClock, useQuery } from "@/hooks";
import { showMoment, showTime, t } from "@/i18n";
import type { Day } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { dayOf, instantOf, stampAt, stampOn } from "@/utils/timestamps";
import { labelOfCategory } from "../categories";
import { allCategories, currentReminders, currentTicks, snoozesAfter } from "../database";
import type { Dose, Reminder } from "../types";
import { NEXT_SHOWN, onToday } from "../utils/onToday";
import { showSnooze } from "../wording";
import DoseRow from "./DoseRow";
import ReminderRow from "./ReminderRow";

/** Those that have come due, and then the next three. Each of today's has its checkbox. */
export default function TodayReminders() {
	const { now, zone } = useClock();
	const today = dayOf(now);
	const [unfoldedOn, setUnfoldedOn] = useState<Day>();
	const reminders = useQuery(currentReminders(shiftDay(today, -1)));
	const categories = useQuery(allCategories());
	const ticks = useQuery(currentTicks(today));
	const snoozes = useQuery(snoozesAfter(instantOf(stampOn(today, "00:00", zone))));
	if (!reminders || !categories || !ticks) return null;

	const { due, laterToday, otherDays } = onToday(reminders, ticks, now, zone);
	const next = unfoldedOn === today ? laterToday : laterToday.slice(0, NEXT_SHOWN);
	const withCategory = (when: string, { categoryId }: Reminder): string =>
		`${when} · ${labelOfCategory(categories, categoryId)}`;

	function drawDose(dose: Dose) {
		const { reminder, date, time } = dose;
		const snooze = snoozes?.find(
			(each) => each.id === reminder.id && each.date === date && each.until > instantOf(now),
		);
		const detail = withCategory(snooze ? showSnooze(snooze.until, zone) : showTime(time), reminder);
		return <DoseRow key={reminder.id + date} dose={dose} detail={detail} />;
	}

	return (
		<>
			<Section title={t("reminders.due")}>{due.map(drawDose)}</Section>
			<Section title={t("reminders.next")}>
				{next.map((dose) => (
					<View key={dose.reminder.id} testID="next-reminder">
						{drawDose(dose)}
					</View>
				))}
				{next.length < laterToday.length && <ShowMore onPress={() => setUnfoldedOn(today)} testID="more-reminders" />}
				{otherDays.map(({ reminder, due: at }) => (
					<ReminderRow
						key={reminder.id}
						reminder={reminder}
						detail={withCategory(showMoment(stampAt(at, zone), today), reminder)}
						testID="next-reminder"
					/>
				))}
			</Section>
		</>
	);
}
