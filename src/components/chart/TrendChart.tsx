import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { showDay, t } from "@/i18n";
import { SPACE, TARGET, themedSheet } from "@/theme";
import type { Day } from "@/types/time";
import AppText from "../AppText";
import Card from "../Card";
import { AXIS_STEPS, nearestLogged, type Axis } from "./axis";
import TrendLine, { PLOT_HEIGHT } from "./TrendLine";

const MARK_WIDTH = 40;
const MARK_HEIGHT = 24;
const DATE_WIDTH = 48;
const MARGIN = SPACE.normal * 2 + SPACE.hair + SPACE.wide;

type Props = {
	days: Day[];
	/** One for each day; undefined where nothing was logged. */
	values: (number | undefined)[];
	axis: Axis;
	drawMark: (value: number) => ReactNode;
	/** A logged day's value in words, for VoiceOver. */
	describe: (index: number) => string;
	selected: Day;
	onSelect: (day: Day) => void;
	joinsGaps?: boolean;
};

export default function TrendChart({ days, values, axis, drawMark, describe, selected, onSelect, joinsGaps }: Props) {
	const sheet = useSheet();
	const columnWidth = (useWindowDimensions().width - MARGIN - MARK_WIDTH) / days.length;
	// A month's columns are narrower than a finger, so a tap also reaches the logged days around it.
	const reach = Math.floor(TARGET / 2 / columnWidth);
	const isWeek = days.length <= 7;

	return (
		<Card style={sheet.card} testID="trend-chart">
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
				<TrendLine values={values} axis={axis} columnWidth={columnWidth} joinsGaps={joinsGaps ?? false} />
				{days.map((day, index) => (
					<Pressable
						key={day}
						role="button"
						aria-label={`${showDay(day, "full")}: ${values[index] === undefined ? t("common.notLogged") : describe(index)}`}
						accessibilityState={{ selected: day === selected }}
						onPress={() => onSelect(days[nearestLogged(values, index, reach)] ?? day)}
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
								style={[sheet.date, { left: (index + 0.5) * columnWidth - DATE_WIDTH / 2 }]}
							>
								{isWeek ? `${showDay(day, "weekday")}\n${Number(day.slice(8))}` : showDay(day, "numeric")}
							</AppText>
						),
				)}
			</View>
		</Card>
	);
}

const useSheet = themedSheet((colors) => ({
	card: { paddingTop: SPACE.wide, paddingBottom: SPACE.tight, paddingLeft: SPACE.hair, paddingRight: SPACE.wide },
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
	dates: { height: 34, marginLeft: MARK_WIDTH, marginTop: SPACE.tight },
	date: { position: "absolute", width: DATE_WIDTH },
}));
