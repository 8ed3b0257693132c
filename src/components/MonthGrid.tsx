import type { ReactNode } from "react";
import { View } from "react-native";
import { useToday } from "@/hooks";
import { showDay, showWeekdayBriefly, t } from "@/i18n";
import { useSettings } from "@/settings";
import { FAINT_SHADOW, FONT, RADIUS, SPACE, TARGET, themedSheet } from "@/theme";
import type { Day } from "@/types/time";
import { isoWeekday, monthFirstDay, monthWeeks } from "@/utils/days";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** What a day holds: `label` for VoiceOver, and under its number a `mark`, or else a dot. */
export type DayMark = { label: string; mark?: ReactNode };

type Props = {
	selected: Day;
	/** Any day of the month to show, if that is not the selected day's. */
	month?: Day;
	onSelect: (day: Day) => void;
	markOf?: (day: Day) => DayMark | undefined;
	/** Later days cannot be picked, unless they hold something. */
	last?: Day;
	/** Makes room for a mark as wide as a day, with the number above it, on a card. */
	hasLargeMarks?: boolean;
	/** Each day's test id is this and the day. */
	testID: string;
};

/** On a narrow phone it reaches into the margins, so that each day stays large enough for a finger. */
export default function MonthGrid({
	selected,
	month = selected,
	onSelect,
	markOf,
	last,
	hasLargeMarks,
	testID,
}: Props) {
	const sheet = useSheet();
	const today = useToday();
	const weeks = monthWeeks(month, useSettings().weekStart);

	function drawDay(day: Day) {
		if (monthFirstDay(day) !== monthFirstDay(month)) return <View key={day} style={sheet.cell} />;
		const isSelected = day === selected;
		const isToday = day === today;
		const held = markOf?.(day);
		return (
			<Touchable
				key={day}
				chosen={isSelected}
				aria-label={[showDay(day, "full"), isToday && t("common.today"), held?.label].filter(Boolean).join(", ")}
				disabled={last !== undefined && day > last && !held}
				onPress={() => onSelect(day)}
				style={
					hasLargeMarks
						? [sheet.tile, isSelected && sheet.selectedTile]
						: [sheet.cell, isToday && sheet.today, isSelected && sheet.selected]
				}
				testID={`${testID}-${day}`}
			>
				{hasLargeMarks ? (
					<AppText kind="tileLabel" tone={isToday ? "accent" : "text"} style={isToday && sheet.todayNumber}>
						{Number(day.slice(8))}
					</AppText>
				) : (
					<AppText kind="gridLabel" tone={isSelected ? "onFill" : "text"}>
						{Number(day.slice(8))}
					</AppText>
				)}
				{held && (held.mark ?? <View style={[sheet.dot, isSelected && sheet.selectedDot]} testID={`dot-${day}`} />)}
			</Touchable>
		);
	}

	return (
		<View style={[sheet.grid, hasLargeMarks && sheet.card]}>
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
	grid: { alignSelf: "center", width: "100%", minWidth: 7 * TARGET },
	card: {
		minWidth: 7 * TARGET + 2 * SPACE.hair,
		padding: SPACE.hair,
		paddingTop: SPACE.snug,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
		boxShadow: FAINT_SHADOW,
	},
	week: { flexDirection: "row", justifyContent: "space-between", paddingBottom: 2 },
	weekday: { width: TARGET, textTransform: "uppercase" },
	cell: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: "center", justifyContent: "center" },
	today: { borderWidth: 2, borderColor: colors.bright },
	selected: { backgroundColor: colors.fill },
	tile: {
		width: TARGET,
		alignItems: "center",
		marginTop: SPACE.hair,
		paddingBottom: 2,
		borderRadius: RADIUS.control,
		borderWidth: 1.5,
		borderColor: "transparent",
	},
	selectedTile: { borderColor: colors.bright, backgroundColor: colors.tint },
	todayNumber: { fontFamily: FONT.bold, textDecorationLine: "underline" },
	dot: { position: "absolute", bottom: 4, width: 5, height: 5, borderRadius: 2.5, backgroundColor: colors.bright },
	selectedDot: { backgroundColor: colors.onFill },
}));
