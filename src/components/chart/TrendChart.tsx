import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { showDay, showWeekdayBriefly } from "@/i18n";
import { SPACE, themedSheet } from "@/theme";
import type { Day } from "@/types/time";
import { isoWeekday } from "@/utils/days";
import AppText from "../AppText";
import { AXIS_STEPS, type Axis } from "./axis";
import GoalLine from "./GoalLine";
import TrendLine, { PLOT_HEIGHT, type PointColor } from "./TrendLine";

const MARK_WIDTH = 40;
const MARK_HEIGHT = 24;
const DATE_WIDTH = 48;
/** The page's padding and the card's on both sides, and room for the last date. */
const MARGIN = (SPACE.normal + SPACE.hair) * 2 + SPACE.normal;

type Props = {
	days: Day[];
	/** One for each day; undefined where nothing was logged. */
	values: (number | undefined)[];
	pointColors: (PointColor | undefined)[];
	/** The goal that held on each day; undefined for none. */
	goals: (number | undefined)[];
	axis: Axis;
	unit: string;
	drawMark: (value: number) => ReactNode;
	/** Each day's value in words, for VoiceOver. */
	descriptions: string[];
	selected: Day;
	onSelect: (day: Day) => void;
	joinsGaps: boolean;
};

/** It fills the width of a card with the thinnest padding. */
export default function TrendChart(props: Props) {
	const { days, values, pointColors, goals, axis, unit, drawMark, descriptions, selected, onSelect, joinsGaps } = props;
	const sheet = useSheet();
	const columnWidth = (useWindowDimensions().width - MARGIN - MARK_WIDTH) / days.length;
	const isWeek = days.length <= 7;

	return (
		<View style={sheet.chart} testID="trend-chart">
			<AppText aria-hidden kind="axisLabel" tone="muted" centered style={sheet.unit} testID="trend-unit">
				{unit}
			</AppText>
			<View style={sheet.plot}>
				{Array.from({ length: AXIS_STEPS + 1 }, (_, step) => (
					<View
						key={step}
						aria-hidden
						testID="trend-rule"
						style={[sheet.rule, { top: PLOT_HEIGHT * (1 - step / AXIS_STEPS) }]}
					>
						<View style={sheet.mark}>{drawMark(axis.min + ((axis.max - axis.min) * step) / AXIS_STEPS)}</View>
					</View>
				))}
				<View style={[sheet.selection, { left: days.indexOf(selected) * columnWidth, width: columnWidth }]} />
				<GoalLine goals={goals} axis={axis} columnWidth={columnWidth} />
				<TrendLine
					values={values}
					pointColors={pointColors}
					axis={axis}
					columnWidth={columnWidth}
					joinsGaps={joinsGaps}
				/>
				{days.map((day, index) => (
					<Pressable
						key={day}
						role="button"
						aria-label={`${showDay(day, "full")}: ${descriptions[index]}`}
						accessibilityState={{ selected: day === selected }}
						onPress={() => onSelect(day)}
						style={sheet.column}
						testID={`trend-day-${day}`}
					/>
				))}
			</View>
			<View aria-hidden style={sheet.dates}>
				{days.map(
					(day, index) =>
						(isWeek || (days.length - 1 - index) % 7 === 0) && (
							<AppText
								key={day}
								kind="axisLabel"
								tone="muted"
								centered
								testID="trend-date"
								style={[sheet.date, { left: (index + 0.5) * columnWidth - DATE_WIDTH / 2 }]}
							>
								{isWeek ? `${showWeekdayBriefly(isoWeekday(day))}\n${Number(day.slice(8))}` : showDay(day, "numeric")}
							</AppText>
						),
				)}
			</View>
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	chart: { paddingTop: SPACE.normal, paddingRight: SPACE.normal },
	unit: { position: "absolute", top: -SPACE.tight, width: MARK_WIDTH },
	plot: { flexDirection: "row", height: PLOT_HEIGHT, marginLeft: MARK_WIDTH },
	rule: { position: "absolute", left: 0, right: 0, height: 1, backgroundColor: colors.track },
	mark: {
		position: "absolute",
		left: -MARK_WIDTH,
		top: -MARK_HEIGHT / 2,
		width: MARK_WIDTH,
		height: MARK_HEIGHT,
		alignItems: "center",
		justifyContent: "center",
	},
	selection: {
		position: "absolute",
		top: -SPACE.snug,
		bottom: -SPACE.snug,
		borderRadius: SPACE.tight,
		backgroundColor: colors.bright,
		opacity: 0.18,
	},
	column: { flex: 1, marginVertical: -SPACE.normal },
	dates: { height: 34, marginLeft: MARK_WIDTH, marginTop: SPACE.snug },
	date: { position: "absolute", width: DATE_WIDTH },
}));
