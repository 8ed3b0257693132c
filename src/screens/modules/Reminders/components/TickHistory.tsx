import { View } from "react-native";
import { AppText, Card, Icon, Section } from "@/components";
import { useQuery, useToday } from "@/hooks";
import { showDay, showTime, showWeekdayBriefly, t } from "@/i18n";
import { AreaTheme, SPACE, themedSheet } from "@/theme";
import type { Day } from "@/types/time";
import { daysFrom, isoWeekday, shiftDay } from "@/utils/days";
import { timeOf } from "@/utils/timestamps";
import { ticksBetween } from "../database";
import type { Reminder, ReminderTick } from "../types";
import { showTick } from "../wording";

const DAY_COUNT = 14;
const MARK = 30;

function TickDay({ day, tick }: { day: Day; tick: ReminderTick | undefined }) {
	const sheet = useSheet();
	const label = `${showDay(day, "full")}, ${tick ? showTick(tick) : t("reminders.noTick")}`;
	return (
		<View accessible role="img" aria-label={label} style={sheet.cell} testID={tick ? "tick-day" : "blank-day"}>
			<View style={[sheet.mark, tick && sheet.ticked]}>
				{tick ? (
					<Icon name="checkmark" size={20} tone="onFill" />
				) : (
					<AppText kind="tileLabel" tone="muted">
						{Number(day.slice(8))}
					</AppText>
				)}
			</View>
			{tick && (
				<AppText kind="axisLabel" tone="accent" centered>
					{showTime(timeOf(tick.at)).replace(/\s/g, "\n")}
				</AppText>
			)}
		</View>
	);
}

/** Two weeks that end today. A "once" has it only with a tick to show. */
export default function TickHistory({ reminder }: { reminder: Reminder }) {
	const sheet = useSheet();
	const today = useToday();
	const first = shiftDay(today, 1 - DAY_COUNT);
	const ticks = useQuery(ticksBetween(reminder.id, first, today));
	if (!ticks || (reminder.repeat === "once" && ticks.length === 0)) return null;

	const count = (
		<AppText kind="secondary" tone="muted" testID="tick-count">
			{t("reminders.tickCount", { count: ticks.length })}
		</AppText>
	);
	return (
		<Section title={t("reminders.lastDays", { days: DAY_COUNT })} aside={count}>
			<Card style={sheet.card} testID="tick-history">
				<View aria-hidden style={sheet.week}>
					{daysFrom(first, 7).map((day) => (
						<AppText key={day} kind="axisLabel" tone="muted" centered style={sheet.weekday}>
							{showWeekdayBriefly(isoWeekday(day))}
						</AppText>
					))}
				</View>
				<AreaTheme area="reached">
					{[first, shiftDay(first, 7)].map((start) => (
						<View key={start} style={sheet.week}>
							{daysFrom(start, 7).map((day) => (
								<TickDay key={day} day={day} tick={ticks.find(({ date }) => date === day)} />
							))}
						</View>
					))}
				</AreaTheme>
			</Card>
		</Section>
	);
}

const useSheet = themedSheet((colors) => ({
	card: { paddingHorizontal: SPACE.tight },
	week: { flexDirection: "row" },
	weekday: { flex: 1, textTransform: "uppercase" },
	cell: { flex: 1, alignItems: "center", gap: 2 },
	mark: {
		width: MARK,
		height: MARK,
		borderRadius: MARK / 2,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.ground,
	},
	ticked: { backgroundColor: colors.fill },
}));
