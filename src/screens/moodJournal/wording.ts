import { t } from "@/i18n";
import { moodWord, nearestScore, showMean } from "@/screens/modules/Mood";
import { FAST_EMOJI, METRIC_EMOJI } from "@/theme";
import { exceeds, type Fraction } from "@/utils/fraction";
import type { Habit } from "./utils/habits";
import { DAYS_A_SIDE } from "./utils/link";
import type { Comparison, Figure } from "./utils/patterns";

export const HABIT_EMOJI: Record<Habit["kind"], string> = {
	...METRIC_EMOJI,
	fast: FAST_EMOJI,
	weekend: "🗓️",
	tag: "🏷️",
};

export const showDays = (count: number): string => t("journal.days", { count });

export const showFigure = ({ mean }: Figure): string => (mean ? showMean(mean) : "–");

/** For VoiceOver, which sees neither the face nor the colour. */
export const speakMean = (mean: Fraction | null): string =>
	mean ? `${moodWord(nearestScore(mean))}, ${showMean(mean)}` : t("common.notLogged");

export const habitWords = ({ kind, tag }: Habit, part: "name" | "subject" | "when"): string =>
	t(`patterns.habit.${kind}.${part}`, { tag });

export const figuresOf = ({ withIt, without }: Comparison): Record<string, string> => ({
	meanWith: showFigure(withIt),
	daysWith: showDays(withIt.count),
	meanWithout: showFigure(without),
	daysWithout: showDays(without.count),
});

export function headlineOf({ habit, withIt, without }: Comparison): string {
	const isHigher = withIt.mean && without.mean && exceeds(withIt.mean, without.mean);
	return t(isHigher ? "patterns.higher" : "patterns.lower", { subject: habitWords(habit, "subject") });
}

/** A clear comparison's figures, or what keeps another from being clear. */
export function findingOf(comparison: Comparison): string {
	const { habit, verdict, withIt, without } = comparison;
	if (verdict === "clear") return t("patterns.sentence", { when: habitWords(habit, "when"), ...figuresOf(comparison) });
	if (verdict !== "tooFew") return t(`patterns.${verdict}`, figuresOf(comparison));

	const [lackWith, lackWithout] = [DAYS_A_SIDE - withIt.count, DAYS_A_SIDE - without.count];
	const days = t("patterns.moreDays", { count: lackWith > 0 ? lackWith : lackWithout });
	if (lackWith > 0 && lackWithout > 0) return t("patterns.needsBoth", { days, without: lackWithout });
	return t(lackWith > 0 ? "patterns.needsWith" : "patterns.needsWithout", { days });
}
