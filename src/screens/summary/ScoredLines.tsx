import { Emoji, ListRow, ProgressBar, Section } from "@/components";
import { useToday } from "@/hooks";
import { t } from "@/i18n";
import ReachedLine from "@/screens/daily/components/ReachedLine";
import { scaleOf } from "@/screens/daily/scales";
import type { DayFacts } from "@/screens/daily/utils/facts";
import { goalOn, isMet, percentDone, progressOn, type GoalPart } from "@/screens/daily/utils/progress";
import { PARTS } from "@/screens/daily/utils/score";
import { describeAverage, faceOf, MoodFace, moodWord, nearestScore } from "@/screens/modules/Mood";
import { isTracked, useSettings } from "@/settings";
import { METRIC_EMOJI } from "@/theme";

function MoodLine({ facts: { mood } }: { facts: DayFacts }) {
	if (!mood) {
		return <ListRow title={t("summary.unlogged.mood")} leading={<Emoji symbol={faceOf(null)} />} testID="line-mood" />;
	}
	const score = nearestScore(mood.mean);
	return (
		<ListRow
			title={t("summary.lines.mood", { word: moodWord(score).toLowerCase() })}
			detail={describeAverage(mood)}
			leading={<MoodFace score={score} size={30} />}
			testID="line-mood"
		/>
	);
}

function PartLine({ part, facts }: { part: GoalPart; facts: DayFacts }) {
	const { units } = useSettings();
	const today = useToday();
	const progress = progressOn(facts)[part];
	const percent = percentDone(progress);
	const isReached = isMet(progress);

	function word(): { title: string; detail?: string } {
		if (part === "tasks") {
			const { done, due } = facts.tasks;
			if (!progress) return { title: t("summary.unlogged.tasks") };
			const isUnbegun = done === 0 && facts.date >= today;
			return { title: t(isUnbegun ? "summary.lines.openTasks" : "summary.lines.tasks", { done, count: due }) };
		}
		const { show } = scaleOf(part, units);
		const goal = show(goalOn(part, facts, units));
		if (!progress) return { title: t(`summary.unlogged.${part}`), detail: t("summary.goal", { goal }) };
		return {
			title: t(`summary.lines.${part}`, { amount: show(progress.amount) }),
			detail: t("summary.ofGoal", { percent, goal }),
		};
	}

	return (
		<ListRow {...word()} leading={<Emoji symbol={METRIC_EMOJI[part]} />} testID={`line-${part}`}>
			{progress && <ProgressBar percent={percent} label={t(`${part}.title`)} />}
			{isReached && <ReachedLine label={t(part === "tasks" ? "summary.allDone" : "summary.reached")} />}
		</ListRow>
	);
}

/** Each part of the score against its goal, in words. */
export default function ScoredLines({ facts }: { facts: DayFacts }) {
	const settings = useSettings();

	return (
		<Section title={t(settings.tracksScore ? "summary.scored" : "summary.logged")}>
			{PARTS.filter((part) => isTracked(settings, part)).map((part) =>
				part === "mood" ? <MoodLine key={part} facts={facts} /> : <PartLine key={part} part={part} facts={facts} />,
			)}
		</Section>
	);
}
