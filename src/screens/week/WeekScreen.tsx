import { AppText, Card, Page, Stack, Stepper } from "@/components";
import { useToday } from "@/hooks";
import { showDayRange, showNumber, t } from "@/i18n";
import { useSettings } from "@/settings";
import type { ScreenProps } from "@/types/routes";
import type { Day } from "@/types/time";
import { shiftDay, weekFirstDay, weekMonday } from "@/utils/days";
import ScoreBars from "./ScoreBars";
import { standoutText } from "./standoutWording";
import { compare, describeBasis } from "./statWording";
import { useWeekReview } from "./useWeekReview";
import { WEEK_DAYS } from "./utils/review";
import { standoutsOf } from "./utils/standouts";
import WeekFigures from "./WeekFigures";

/** Without a date it shows this week, and moves on with the clock. */
export default function WeekScreen({ route: { params }, navigation }: ScreenProps<"Week">) {
	const today = useToday();
	const { weekStart, units, tracksScore } = useSettings();
	const firstOf = (day: Day): Day => weekFirstDay(weekMonday(day, weekStart), weekStart);
	const wanted = firstOf(params.date && params.date < today ? params.date : today);
	const pick = (day: Day): void => navigation.setParams({ date: day < firstOf(today) ? day : undefined });
	const review = useWeekReview(wanted);
	if (!review) return null;

	const { first, days, scores } = review;
	const { score } = review.stats;
	const { before, change } = compare(score.average, score.averageBefore, showNumber);
	const standouts = standoutsOf(tracksScore ? review : { ...review, scores: [] }).map((standout) =>
		standoutText(standout, units),
	);
	return (
		<Page>
			<Stepper
				unit="week"
				title={showDayRange(first, shiftDay(first, WEEK_DAYS - 1), today)}
				caption={first === firstOf(today) ? t("week.current") : undefined}
				onStep={(step) => pick(shiftDay(wanted, step * WEEK_DAYS))}
				isLast={wanted === firstOf(today)}
			/>
			<Card>
				<AppText testID="week-standout">{standouts.join("\n") || t("week.empty")}</AppText>
				{tracksScore && <ScoreBars scores={scores} />}
				{!tracksScore ? null : score.average === undefined ? (
					<AppText kind="metaLine" tone="muted">
						{t("week.emptyHint")}
					</AppText>
				) : (
					<Stack accessible gap="none" testID="week-score">
						<AppText kind="buttonLabel">
							{t("week.score", { score: score.average }) + (change ? ` (${change})` : "")}
						</AppText>
						<AppText kind="metaLine" tone="muted">
							{[...describeBasis(score, days.length), before].join(" · ")}
						</AppText>
					</Stack>
				)}
			</Card>
			<AppText kind="metaLine" tone="muted" centered testID="week-compared">
				{t(days.length < WEEK_DAYS ? "week.comparedSoFar" : "week.compared")}
			</AppText>
			<WeekFigures review={review} />
		</Page>
	);
}
