import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Icon, Section, Stack } from "@/components";
import { useClock, useQuery } from "@/hooks";
import { showWeekdayBriefly, t } from "@/i18n";
import { SPACE, TARGET } from "@/theme";
import type { Day } from "@/types/time";
import { isoWeekday } from "@/utils/days";
import { dayOf, stampOn } from "@/utils/timestamps";
import { toggleDose } from "../actions";
import { ticksBetween } from "../database";
import type { Dose, Reminder } from "../types";
import { HISTORY_DAYS, historyDays, timeDueOn } from "../utils/due";
import TickCorrection from "./TickCorrection";
import TickDay, { DAY_MARKS } from "./TickDay";

/** Two weeks that end today. A tap ticks a day, and picks it for correcting. A "once" has it from the day after. */
export default function TickHistory({ reminder }: { reminder: Reminder }) {
	const { now, zone } = useClock();
	const today = dayOf(now);
	const [pickedDay, setPickedDay] = useState<Day>();
	const days = historyDays(today);
	const ticks = useQuery(ticksBetween(reminder.id, days[0] ?? today, today));
	if (!ticks || (reminder.date !== null && ticks.length === 0 && !days.slice(0, -1).includes(reminder.date)))
		return null;

	const entries = days.map((date) => {
		const time = timeDueOn(reminder, date, now, zone);
		const dose = { reminder, date, time: time ?? reminder.time, tick: ticks.find((tick) => tick.date === date) };
		return { dose, isDue: time !== undefined };
	});
	const picked = entries.find(({ dose }) => dose.date === pickedDay)?.dose;

	function pick(dose: Dose): unknown {
		const { date, time, tick } = dose;
		setPickedDay(tick && date === pickedDay ? undefined : date);
		return tick ?? toggleDose(dose, date < today ? stampOn(date, time, zone) : undefined);
	}

	const count = (
		<AppText kind="secondary" tone="muted" testID="tick-count">
			{t("reminders.tickCount", { count: ticks.length })}
		</AppText>
	);
	return (
		<Section title={t("reminders.lastDays", { days: HISTORY_DAYS })} aside={count}>
			<Card style={sheet.card} testID="tick-history">
				<View aria-hidden style={sheet.week}>
					{days.slice(0, 7).map((day) => (
						<AppText key={day} kind="axisLabel" tone="muted" centered style={sheet.weekday}>
							{showWeekdayBriefly(isoWeekday(day))}
						</AppText>
					))}
				</View>
				{[0, 7].map((start) => (
					<View key={start} style={sheet.week}>
						{entries.slice(start, start + 7).map(({ dose, isDue }) => (
							<TickDay
								key={dose.date}
								dose={dose}
								isDue={isDue}
								isPicked={dose === picked && dose.tick !== undefined}
								onPress={() => pick(dose)}
							/>
						))}
					</View>
				))}
				<Stack row wrap centered gap="snug" aria-hidden>
					{(["ticked", "unticked", "notDue"] as const).map((state) => (
						<Stack key={state} row gap="hair">
							<Icon {...DAY_MARKS[state]} size={14} />
							<AppText kind="axisLabel" tone="muted">
								{t(`reminders.states.${state}`)}
							</AppText>
						</Stack>
					))}
				</Stack>
			</Card>

			{picked?.tick && <TickCorrection key={picked.tick.id} dose={picked} tick={picked.tick} />}
		</Section>
	);
}

const sheet = StyleSheet.create({
	// On a narrow phone it reaches into the margins, so that each day stays large enough for a finger.
	card: { alignSelf: "center", width: "100%", minWidth: 7 * TARGET + 2 * SPACE.hair, paddingHorizontal: SPACE.hair },
	week: { flexDirection: "row" },
	weekday: { flex: 1, textTransform: "uppercase" },
});
