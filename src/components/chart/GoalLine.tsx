import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useLook } from "@/theme";
import { holds, type Axis } from "./axis";
import { PLOT_HEIGHT } from "./TrendLine";

const THICKNESS = 1.5;
const KEY_WIDTH = 22;

function Dashes({ path, width, height }: { path: string; width: number; height: number }) {
	const { colors } = useLook();
	return (
		<Svg width={width} height={height}>
			<Path d={path} fill="none" stroke={colors.muted} strokeWidth={THICKNESS} strokeDasharray={[5, 3]} />
		</Svg>
	);
}

/** A piece of the line, to stand beside the words that name it. */
export function GoalKey() {
	return <Dashes path={`M0 ${THICKNESS} H${KEY_WIDTH}`} width={KEY_WIDTH} height={2 * THICKNESS} />;
}

type Props = { goals: (number | undefined)[]; axis: Axis; columnWidth: number };

/** A dashed line at each day's goal, with a step where the goal was changed. */
export default function GoalLine({ goals, axis, columnWidth }: Props) {
	const path = goals
		.flatMap((goal, day) => {
			if (goal === undefined || !holds(axis, goal)) return [];
			const y = THICKNESS + (PLOT_HEIGHT * (axis.max - goal)) / (axis.max - axis.min);
			return `${day * columnWidth} ${y} H${(day + 1) * columnWidth}`;
		})
		.join(" L");
	if (!path) return null;
	return (
		<View aria-hidden style={sheet.frame} testID="goal-line">
			<Dashes path={`M${path}`} width={columnWidth * goals.length} height={PLOT_HEIGHT + 2 * THICKNESS} />
		</View>
	);
}

const sheet = StyleSheet.create({
	frame: { position: "absolute", top: 0.5 - THICKNESS, pointerEvents: "none" },
});
