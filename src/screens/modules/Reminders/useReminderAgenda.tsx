import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { holdInPlace, useClock, useHeldRows, useQuery } from "@/hooks";
import { showMoment, showTime } from "@/i18n";
import type { Agenda } from "@/types/agenda";
import type { Day } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { dayOf, instantOf, stampAt, stampOn } from "@/utils/timestamps";
import { labelOfCategory } from "./categories";
import DoseRow from "./components/DoseRow";
import ReminderRow from "./components/ReminderRow";
import { allCategories, currentReminders, currentTicks, snoozesAfter } from "./database";
import type { Dose, Reminder } from "./types";
import { dueAt } from "./utils/due";
import type { Upcoming } from "./utils/firings";
import { NEXT_SHOWN, onToday } from "./utils/onToday";
import { showSnooze } from "./wording";

/** The doses that are due and not ticked press. The others are today's ticked ones and the next three to ring. */
export function useReminderAgenda(): Agenda | undefined {
	const { now, zone } = useClock();
	const today = dayOf(now);
	const [unfoldedOn, setUnfoldedOn] = useState<Day>();
	const held = useHeldRows();
	const reminders = useQuery(currentReminders(shiftDay(today, -1)));
	const categories = useQuery(allCategories());
	const ticks = useQuery(currentTicks(today));
	const snoozes = useQuery(snoozesAfter(instantOf(stampOn(today, "00:00", zone))));
	if (!reminders || !categories || !ticks) return undefined;

	const { due, laterToday, otherDays } = onToday(reminders, ticks, now, zone);
	const keyOf = ({ reminder, date }: Dose): string => reminder.id + date;
	const listOf = (dose: Dose): string =>
		held[keyOf(dose)] ?? (dose.tick || laterToday.includes(dose) ? "others" : "pressing");
	const next = laterToday.filter((dose, index) => unfoldedOn === today || index < NEXT_SHOWN || held[keyOf(dose)]);
	const doses = [...due, ...next];
	const withCategory = (when: string, { categoryId }: Reminder): string =>
		`${when} · ${labelOfCategory(categories, categoryId)}`;

	function drawDose(dose: Dose): ReactElement {
		const { reminder, date, time } = dose;
		const snooze = snoozes?.find(
			(each) => each.id === reminder.id && each.date === date && each.until > instantOf(now),
		);
		const detail = withCategory(snooze ? showSnooze(snooze.until, zone) : showTime(time), reminder);
		return (
			<View key={keyOf(dose)} testID={next.includes(dose) ? "next-reminder" : undefined}>
				<DoseRow dose={dose} detail={detail} onToggle={() => holdInPlace(keyOf(dose), listOf(dose))} />
			</View>
		);
	}

	function drawUpcoming({ reminder, due: at }: Upcoming): ReactElement {
		const detail = withCategory(showMoment(stampAt(at, zone), today), reminder);
		return <ReminderRow key={reminder.id} isBrief reminder={reminder} detail={detail} testID="next-reminder" />;
	}

	return {
		pressing: doses.filter((dose) => listOf(dose) === "pressing").map(drawDose),
		others: [
			...doses
				.filter((dose) => listOf(dose) === "others")
				.map((dose) => ({ at: dueAt(dose, zone), row: drawDose(dose) })),
			...otherDays.map((upcoming) => ({ at: upcoming.due, row: drawUpcoming(upcoming) })),
		],
		unfold: () => setUnfoldedOn(today),
		foldedCount: laterToday.length - next.length,
	};
}
