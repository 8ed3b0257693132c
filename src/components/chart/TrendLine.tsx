import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts/dist/LineChart";
import Svg, { Circle } from "react-native-svg";
import { useLook } from "@/theme";
import type { Axis } from "./axis";

export const PLOT_HEIGHT = 152;

/** Room above and below the axis, where a mark on its end would be cut off. The library leaves the same above itself. */
const ROOM = 10;

/** A point is filled with `bright` and outlined with `strong`. */
export type PointColor = { bright: string; strong: string };

type Props = {
	values: (number | undefined)[];
	/** A colour for each point that is not in the accent. */
	pointColors?: (PointColor | undefined)[];
	axis: Axis;
	columnWidth: number;
	joinsGaps: boolean;
};

/** The line and its points. Left to its defaults, the library would make up values for missing days. */
function TrendLine({ values, pointColors, axis, columnWidth, joinsGaps }: Props) {
	const { colors } = useLook();
	const width = columnWidth * values.length;
	const heightOf = (value: number): number => ROOM + (PLOT_HEIGHT * (value - axis.min)) / (axis.max - axis.min);
	return (
		<View aria-hidden style={[sheet.frame, { width }]} testID="trend-line">
			<LineChart
				data={values.map((value) => ({ value: value === undefined ? undefined : heightOf(value) }))}
				interpolateMissingValues={joinsGaps}
				extrapolateMissingValues={false}
				maxValue={PLOT_HEIGHT + ROOM}
				noOfSectionsBelowXAxis={0}
				mostNegativeValue={0}
				width={width}
				height={PLOT_HEIGHT + ROOM}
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
				thickness={2}
				// Its own points each take a press handler, which costs time and is an error in a browser.
				hideDataPoints
			/>
			<View style={sheet.points}>
				<Svg width={width} height={PLOT_HEIGHT + 2 * ROOM}>
					{values.map(
						(value, day) =>
							value !== undefined && (
								<Circle
									key={day}
									cx={(day + 0.5) * columnWidth}
									cy={PLOT_HEIGHT + 2 * ROOM - heightOf(value)}
									r={values.length > 7 ? 3.5 : 5.5}
									fill={(pointColors?.[day] ?? colors).bright}
									stroke={(pointColors?.[day] ?? colors).strong}
								/>
							),
					)}
				</Svg>
			</View>
		</View>
	);
}

export default memo(TrendLine, (before, after) => JSON.stringify(before) === JSON.stringify(after));

const sheet = StyleSheet.create({
	// The library draws its line 1 pt above its own frame.
	frame: { position: "absolute", top: 1, pointerEvents: "none" },
	points: { position: "absolute", top: -ROOM - 1 },
});
