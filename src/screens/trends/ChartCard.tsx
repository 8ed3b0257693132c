import { StyleSheet } from "react-native";
import {
	AppText,
	axisAround,
	axisTowards,
	Card,
	DayStepper,
	GoalKey,
	holds,
	Stack,
	TrendChart,
	type Axis,
	type PointColor,
} from "@/components";
import { showNumber, t } from "@/i18n";
import ReachedLine from "@/screens/daily/components/ReachedLine";
import type { Metric } from "@/screens/daily/metrics";
import { scaleOf } from "@/screens/daily/scales";
import type { DayFacts } from "@/screens/daily/utils/facts";
import { amountOn, hasGoal, meetsGoal } from "@/screens/daily/utils/periodStats";
import { goalOn } from "@/screens/daily/utils/progress";
import {
	AverageLine,
	describeAverage,
	MoodFace,
	nearestScore,
	useMoodColors,
	type MoodScore,
} from "@/screens/modules/Mood";
import { useSettings } from "@/settings";
import { LOOKS, SPACE, useLook } from "@/theme";
import type { Day } from "@/types/time";
import { rounded } from "@/utils/fraction";
import { inSteps, MASS } from "@/utils/units";
import type { Period } from "./usePeriod";

type Series = (number | undefined)[];

function axisFor(metric: Metric, values: Series, goals: Series): Axis {
	const known = (series: Series): number[] => series.filter((value) => value !== undefined);
	if (metric === "mood") return { min: 1, max: 5 };
	return metric === "weight"
		? axisTowards(known(values), known(goals).at(-1))
		: axisAround(known([...values, ...goals]), true);
}

const drawFace = (score: number) => <MoodFace score={score as MoodScore} size={24} />;

const drawFigure = (value: number) => (
	<AppText kind="axisLabel" tone="muted">
		{showNumber(value)}
	</AppText>
);

type Props = { metric: Metric; period: Period; selected: DayFacts; onSelect: (day: Day) => void };

/** The selected day's value stands above the chart, so it is in sight whenever the chart is. */
export default function ChartCard({ metric, period: { days, first, last }, selected, onSelect }: Props) {
	const { units } = useSettings();
	const { scheme } = useLook();
	const moodColors = useMoodColors();
	const { show, axisUnit, stepsPerUnit } = scaleOf(metric, units);
	const isMood = metric === "mood";

	function goalOf(facts: DayFacts): number | undefined {
		if (hasGoal(metric)) return goalOn(metric, facts, units);
		const { targetKg } = facts.goals;
		return metric === "weight" && targetKg !== null ? inSteps(targetKg, MASS[units]) : undefined;
	}

	function colorOf(facts: DayFacts): PointColor | undefined {
		if (isMood) return facts.mood ? moodColors[nearestScore(facts.mood.mean)] : undefined;
		return meetsGoal(metric, facts) ? LOOKS[scheme].reached.colors : undefined;
	}

	function describe(facts: DayFacts): string {
		const amount = amountOn(metric, facts, units);
		if (!amount) return t("common.notLogged");
		return isMood && facts.mood ? describeAverage(facts.mood) : show(rounded(amount));
	}

	const onAxis = (steps: number | undefined): number | undefined => steps && steps / stepsPerUnit;
	const values = days.map((facts) => amountOn(metric, facts, units)).map((steps) => onAxis(steps && rounded(steps, 2)));
	const goals = days.map(goalOf).map(onAxis);
	const axis = axisFor(metric, values, goals);
	const goal = goalOf(selected);
	const isGoalDrawn = goal !== undefined && holds(axis, goal / stepsPerUnit);

	return (
		<Card style={sheet.card}>
			<DayStepper day={selected.date} onChange={onSelect} first={first} last={last} />
			<Stack row wrap centered style={sheet.line}>
				{isMood && selected.mood ? (
					<AverageLine average={selected.mood} testID="trend-value" />
				) : (
					<AppText kind="cardHeading" tone={amountOn(metric, selected, units) ? "text" : "muted"} testID="trend-value">
						{describe(selected)}
					</AppText>
				)}
				{meetsGoal(metric, selected) && <ReachedLine label={t("summary.reached")} />}
			</Stack>
			<TrendChart
				days={days.map(({ date }) => date)}
				values={values}
				pointColors={days.map(colorOf)}
				goals={goals}
				axis={axis}
				unit={axisUnit}
				drawMark={isMood ? drawFace : drawFigure}
				descriptions={days.map(describe)}
				selected={selected.date}
				onSelect={onSelect}
				joinsGaps={metric === "weight"}
			/>
			{goal !== undefined && (
				<Stack row centered style={sheet.line} testID="trend-goal">
					{isGoalDrawn && <GoalKey />}
					<AppText kind="metaLine" tone="muted" centered style={sheet.key}>
						{t(hasGoal(metric) ? "trends.goal" : isGoalDrawn ? "trends.target" : "trends.farTarget", {
							goal: show(goal),
						})}
					</AppText>
				</Stack>
			)}
		</Card>
	);
}

const sheet = StyleSheet.create({
	card: { gap: SPACE.hair, padding: SPACE.hair, paddingBottom: SPACE.tight },
	line: { minHeight: SPACE.wide, paddingHorizontal: SPACE.tight },
	key: { flexShrink: 1 },
});
