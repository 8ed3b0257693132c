import { View } from "react-native";
import { AppText, Dot, Touchable } from "@/components";
import { showDay, t } from "@/i18n";
import { TARGET, themedSheet, useLook } from "@/theme";
import type { Day } from "@/types/time";
import { monthFirstDay } from "@/utils/days";

type Props = { weeks: Day[][]; selected: Day; today: Day; marked: Set<Day>; onSelect: (day: Day) => void };

/** The selected day's month. */
export default function MonthGrid({ weeks, selected, today, marked, onSelect }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();

	function drawDay(day: Day) {
		if (monthFirstDay(day) !== monthFirstDay(selected)) return <View key={day} style={sheet.cell} />;
		const isSelected = day === selected;
		const label = [showDay(day, "full"), day === today && t("common.today"), marked.has(day) && t("events.hasEvents")];
		return (
			<Touchable
				key={day}
				chosen={isSelected}
				aria-label={label.filter(Boolean).join(", ")}
				onPress={() => onSelect(day)}
				style={[sheet.cell, day === today && sheet.today, isSelected && sheet.selected]}
				testID={`calendar-${day}`}
			>
				<AppText kind="cell" tone={isSelected ? "onStrong" : "text"}>
					{Number(day.slice(8))}
				</AppText>
				{marked.has(day) && (
					<View style={sheet.dot} testID={`dot-${day}`}>
						<Dot color={isSelected ? colors.onStrong : colors.strong} size={5} />
					</View>
				)}
			</Touchable>
		);
	}

	return (
		<View>
			<View aria-hidden style={sheet.week} testID="weekdays">
				{weeks[0]?.map((day) => (
					<AppText key={day} kind="tiny" tone="muted" centered style={sheet.weekday}>
						{showDay(day, "weekday")}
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
	today: { borderWidth: 2, borderColor: colors.strong },
	selected: { backgroundColor: colors.strong },
	dot: { position: "absolute", bottom: 4 },
}));
