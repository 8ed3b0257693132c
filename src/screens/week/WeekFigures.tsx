import { Emoji, Stack } from "@/components";
import { showDuration, t } from "@/i18n";
import { FAST_EMOJI, scaleOf } from "@/screens/daily/scales";
import { faceOf, MoodFace, nearestScore, useMoodColors } from "@/screens/modules/Mood";
import { useSettings } from "@/settings";
import { AreaTheme, METRIC_EMOJI, useLook } from "@/theme";
import { fraction } from "@/utils/fraction";
import { compare, describeBasis, describeBefore } from "./statWording";
import { isComplete, type Tally, type WeekReview } from "./utils/review";
import WeekTile from "./WeekTile";

const AVERAGED = ["mood", "sleep", "activity", "water", "weight"] as const;

const COUNTED = [
	{ kind: "tasks", area: undefined, emoji: METRIC_EMOJI.tasks },
	{ kind: "goals", area: undefined, emoji: "🎯" },
	{ kind: "fasts", area: "fasting", emoji: FAST_EMOJI },
] as const;

const drawEmoji = (symbol: string) => <Emoji symbol={symbol} size={18} />;

const showTally = (tally: Tally): string | undefined => (tally.of > 0 ? t("week.tally", tally) : undefined);

/** Each metric and each count of the week, beside the week before. */
export default function WeekFigures({ review: { days, stats, totals, totalsBefore } }: { review: WeekReview }) {
	const { units } = useSettings();
	const moodColors = useMoodColors();
	const { colors } = useLook();
	const details = { length: showDuration(totals.fasts.averageMin), percent: totals.goals.percent };

	function drawAverage(metric: (typeof AVERAGED)[number]) {
		const { area, show } = scaleOf(metric, units);
		const { average, daysMet } = stats[metric];
		const face = metric === "mood" && average !== undefined ? nearestScore(fraction(average, 10)) : undefined;
		const emoji = metric === "mood" ? faceOf(null) : METRIC_EMOJI[metric];
		return (
			<AreaTheme key={metric} area={area}>
				<WeekTile
					picture={face ? <MoodFace score={face} size={24} /> : drawEmoji(emoji)}
					color={face && moodColors[face].strong}
					title={t(`${metric}.title`)}
					value={average === undefined ? undefined : show(average)}
					basis={describeBasis(stats[metric], days.length).join("\n")}
					reached={daysMet > 0 ? t("week.daysMet", { count: daysMet }) : undefined}
					{...compare(stats[metric], show)}
					testID={`week-${metric}`}
				/>
			</AreaTheme>
		);
	}

	function drawCount({ kind, area, emoji }: (typeof COUNTED)[number]) {
		const [value, before] = [showTally(totals[kind]), showTally(totalsBefore[kind])];
		const isReached = isComplete(totals[kind]);
		return (
			<AreaTheme key={kind} area={isReached ? "reached" : area}>
				<WeekTile
					picture={drawEmoji(emoji)}
					title={t(`week.${kind}.title`)}
					value={value}
					color={isReached || area ? undefined : colors.text}
					basis={t(`week.${kind}.${value ? "basis" : "none"}`, details)}
					reached={isReached ? t(`week.${kind}.all`) : undefined}
					before={describeBefore(before)}
					testID={`week-${kind}`}
				/>
			</AreaTheme>
		);
	}

	return (
		<Stack row wrap>
			{AVERAGED.map(drawAverage)}
			{COUNTED.map(drawCount)}
		</Stack>
	);
}
