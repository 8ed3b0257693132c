import { Emoji, Stack } from "@/components";
import { showDuration, t } from "@/i18n";
import { scaleOf } from "@/screens/daily/scales";
import { faceOf, MoodFace, nearestScore } from "@/screens/modules/Mood";
import { isTracked, useSettings } from "@/settings";
import { FAST_EMOJI, GOAL_EMOJI, METRIC_EMOJI } from "@/theme";
import { fraction } from "@/utils/fraction";
import { compare, describeBasis, describeBefore, describeTotal } from "./statWording";
import { isComplete, type Tally, type WeekReview } from "./utils/review";
import WeekTile from "./WeekTile";

const MEASURED = ["mood", "sleep", "activity", "water", "weight"] as const;

const COUNTED = [
	{ kind: "tasks", emoji: METRIC_EMOJI.tasks },
	{ kind: "goals", emoji: GOAL_EMOJI },
	{ kind: "fasts", emoji: FAST_EMOJI },
] as const;

const drawEmoji = (symbol: string) => <Emoji symbol={symbol} size={18} />;

const showTally = (tally: Tally): string | undefined => (tally.of > 0 ? t("week.tally", tally) : undefined);

/** Each metric and each count of the week, beside the week before. */
export default function WeekFigures({ review: { days, stats, totals, totalsBefore } }: { review: WeekReview }) {
	const settings = useSettings();
	const details = { length: showDuration(totals.fasts.averageMin), percent: totals.goals.percent };

	function drawMetric(metric: (typeof MEASURED)[number]) {
		const { show } = scaleOf(metric, settings.units);
		const { average, averageBefore, daysMet } = stats[metric];

		const isTotal = metric === "activity";
		const [figure, before] = isTotal ? [totals.activeMin, totalsBefore.activeMin] : [average, averageBefore];
		const face = metric === "mood" && average !== undefined ? nearestScore(fraction(average, 10)) : undefined;
		const emoji = metric === "mood" ? faceOf(null) : METRIC_EMOJI[metric];
		return (
			<WeekTile
				key={metric}
				picture={face ? <MoodFace score={face} size={24} /> : drawEmoji(emoji)}

				title={t(`${metric}.title`)}
				value={figure === undefined ? undefined : show(figure)}
				basis={isTotal ? describeTotal(stats[metric], show) : describeBasis(stats[metric], days.length).join("\n")}
				reached={daysMet > 0 ? t("week.daysMet", { count: daysMet }) : undefined}
				{...compare(figure, before, show)}
				testID={`week-${metric}`}
			/>
		);
	}

	function drawCount({ kind, emoji }: (typeof COUNTED)[number]) {
		const [value, before] = [showTally(totals[kind]), showTally(totalsBefore[kind])];
		const isReached = isComplete(totals[kind]);
		return (
			<WeekTile
				key={kind}
				picture={drawEmoji(emoji)}
				title={t(`week.${kind}.title`)}
				value={value}

				basis={t(`week.${kind}.${value ? "basis" : "none"}`, details)}
				reached={isReached ? t(`week.${kind}.all`) : undefined}
				before={describeBefore(before)}
				testID={`week-${kind}`}
			/>
		);
	}

	return (
		<Stack row wrap>
			{MEASURED.filter((metric) => isTracked(settings, metric)).map(drawMetric)}
			{COUNTED.filter(({ kind }) => kind !== "fasts" || settings.tracksFasting).map(drawCount)}
		</Stack>
	);
}
