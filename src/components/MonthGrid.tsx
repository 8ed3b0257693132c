import type { ReactNode } from "react";
import { View } from "react-native";
import { useToday } from "@/hooks";
import { showDay, showWeekdayBriefly, t } from "@/i18n";
import { useSettings } from "@/settings";
import { TARGET, themedSheet } from "@/theme";
import type { Day } from "@/types/time";
import { isoWeekday, monthFirstDay, monthWeeks } from "@/utils/days";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** What a day holds: `label` for VoiceOver, and `mark` under its number. */
export type DayMark = { label: string; mark: ReactNode };

type Props = {
	selected: Day;
	onSelect: (day: Day) => void;
	markOf: (day: Day) => DayMark | undefined;
	/** Each day's test id is this and the day. */
	testID: string;
};

/** The selected day's month. */
export default function MonthGrid({ selected, onSelect, markOf, testID }: Props) {
	const sheet = useSheet();
	const today = useToday();
	const weeks = monthWeeks(selected, useSettings().weekStart);

	function drawDay(day: Day) {
		if (monthFirstDay(day) !== monthFirstDay(selected)) return <View key={day} style={sheet.cell} />;
		const isSelected = day === selected;
		const held = markOf(day);
		return (
			<Touchable
				key={day}
				chosen={isSelected}
				aria-label={[showDay(day, "full"), day === today && t("common.today"), held?.label].filter(Boolean).join(", ")}
				onPress={() => onSelect(day)}
				style={[sheet.cell, day === today && sheet.today, isSelected && sheet.selected]}
				testID={`${testID}-${day}`}
			>
				<AppText kind="gridLabel" tone={isSelected ? "onFill" : "text"}>
					{Number(day.slice(8))}
				</AppText>
				{held && <View style={sheet.mark}>{held.mark}</View>}
			</Touchable>
		);
	}

	return (
		<View>
			<View aria-hidden style={sheet.week} testID="weekdays">
				{weeks[0]?.map((day) => (
					<AppText key={day} kind="axisLabel" tone="muted" centered style={sheet.weekday}>
						{showWeekdayBriefly(isoWeekday(day))}
					</AppText>
				))}
			</View>
			{weeks.map((week) => (
				<View key={week[0]} style={sheet.week}>
					{week.map(drawDay)}
				</View>
			))}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	week: { flexDirection: "row", justifyContent: "space-between", paddingBottom: 2 },
	weekday: { width: TARGET, textTransform: "uppercase" },
	cell: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: "center", justifyContent: "center" },
	today: { borderWidth: 2, borderColor: colors.bright },
	selected: { backgroundColor: colors.fill },
	mark: { position: "absolute", bottom: 4 },
}));
