import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts/dist/LineChart";
import { useLook } from "@/theme";
import type { Axis } from "./axis";

export const PLOT_HEIGHT = 176;

/** The library cuts off a point that lies on its lower edge, so it is given this much more height than the axis. */
const FOOTROOM = 8;

/** How far below its own top the library puts the top of its scale. */
const HEADROOM = -1;

type Props = { values: (number | undefined)[]; axis: Axis; columnWidth: number; joinsGaps: boolean };

/** The line and its points. Left to its defaults, the library would make up values for missing days. */
function TrendLine({ values, axis, columnWidth, joinsGaps }: Props) {
	const { colors } = useLook();
	const width = columnWidth * values.length;
	const heightOf = (value: number): number => FOOTROOM + (PLOT_HEIGHT * (value - axis.min)) / (axis.max - axis.min);
	return (
		<View aria-hidden style={[sheet.frame, { width }]} testID="trend-line">
			<LineChart
				data={values.map((value) => ({ value: value === undefined ? undefined : heightOf(value) }))}
				interpolateMissingValues={joinsGaps}
				extrapolateMissingValues={false}
				maxValue={PLOT_HEIGHT + FOOTROOM}
				noOfSectionsBelowXAxis={0}
				mostNegativeValue={0}
				width={width}
				height={PLOT_HEIGHT + FOOTROOM}
				yAxisExtraHeight={0}
				animationDuration={0}
				spacing={columnWidth}
				initialSpacing={columnWidth / 2}
				endSpacing={0}
				disableScroll
				hideAxesAndRules
				hideYAxisText
				yAxisLabelWidth={0}
				yAxisThickness={0}
				xAxisThickness={0}
				color={colors.bright}
				thickness={2.5}
				dataPointsColor={colors.strong}
				dataPointsRadius={values.length > 7 ? 3.5 : 5}
			/>
		</View>
	);
}

export default memo(TrendLine, (before, after) => JSON.stringify(before) === JSON.stringify(after));

const sheet = StyleSheet.create({
	frame: { position: "absolute", top: -HEADROOM, pointerEvents: "none" },
});
