import { AppText, Emoji, ListRow, ProgressBar, Section } from "@/components";
import { showAmount, showDuration, showHours, t } from "@/i18n";
import { describeAverage, faceOf } from "@/screens/modules/Mood";
import { useSettings } from "@/settings";
import { METRIC_EMOJI } from "@/theme";
import { rounded } from "@/utils/fraction";
import { MASS, VOLUME } from "@/utils/units";
import type { DaySummary } from "./useDaySummary";
import type { Part } from "./utils/score";

/** Each metric against its goal, with the share of the score that it earned. */
export default function MetricLines({ summary: { facts, shares } }: { summary: DaySummary }) {
	const { targetKg, units } = useSettings();
	const { mood, goals } = facts;
	const { sleepGoalH, waterGoalMl, activityGoalMin } = goals;

	function against(amount: number | undefined, show: (amount: number) => string, goal: string): string {
		return amount === undefined
			? t("summary.unlogged", { goal })
			: t("summary.against", { amount: show(amount), goal });
	}

	function drawPart(part: Part, emoji: string, detail: string, working?: string) {
		const share = shares[part];
		const percent = share && rounded(share.percent);
		const title = t(`${part}.title`);
		return (
			<ListRow title={title} detail={detail} leading={<Emoji symbol={emoji} />} testID={`line-${part}`}>
				{share && percent !== undefined && (
					<>
						<ProgressBar percent={percent} label={title} />
						<AppText kind="metaLine" tone="accent">
							{`${working ?? ""}${t("summary.share", { percent, points: rounded(share.points, 1) })}`}
						</AppText>
					</>
				)}
			</ListRow>
		);
	}

	const showWater = (ml: number): string => showAmount(ml, VOLUME[units]);
	const weight = facts.kg === undefined ? t("common.notLogged") : showAmount(facts.kg, MASS[units]);
	const target = targetKg !== null && t("summary.target", { target: showAmount(targetKg, MASS[units]) });
	const moodWorking =
		mood && (mood.count === 1 ? `(${mood.total} − 1) ÷ 4 = ` : `(${mood.total} ÷ ${mood.count} − 1) ÷ 4 = `);

	return (
		<Section title={t("summary.metrics")}>
			{drawPart("mood", faceOf(mood), mood ? describeAverage(mood) : t("common.notLogged"), moodWorking ?? undefined)}
			{drawPart("sleep", METRIC_EMOJI.sleep, against(facts.sleep?.minutes, showDuration, showHours(sleepGoalH)))}
			{drawPart("water", METRIC_EMOJI.water, against(facts.water?.ml, showWater, showWater(waterGoalMl)))}
			{drawPart(
				"activity",
				METRIC_EMOJI.activity,
				against(facts.activity?.minutes, showDuration, showDuration(activityGoalMin)),
			)}
			{drawPart(
				"tasks",
				METRIC_EMOJI.tasks,
				facts.tasks.due > 0 ? t("tasks.progress", facts.tasks) : t("summary.noTasks"),
			)}
			<ListRow
				title={t("weight.title")}
				detail={[weight, target, t("summary.unscored")].filter(Boolean).join(" · ")}
				leading={<Emoji symbol={METRIC_EMOJI.weight} />}
				testID="line-weight"
			/>
		</Section>
	);
}
