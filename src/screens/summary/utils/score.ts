import { exceeds, fraction, meanOf, minus, rounded, times, type Fraction } from "@/utils/fraction";
import type { DailyGoals, DayFacts } from "./facts";

export type Part = "mood" | "sleep" | "water" | "activity" | "tasks";

/** How much of one part was reached, as an exact percentage, and the points that this adds to the score. */
type Share = { percent: Fraction; points: Fraction };

export type Score = { score: number | null; shares: Partial<Record<Part, Share>> };

const ONE = fraction(1);

/** The mean of the parts that have data, each capped at 1, rounded once. */
export function scoreDay(facts: DayFacts, goals: DailyGoals): Score {
	const against = (amount: number | undefined, goal: number) =>
		amount === undefined ? undefined : fraction(amount, goal);
	const ratios: Record<Part, Fraction | undefined> = {
		mood: facts.mood && times(minus(facts.mood, ONE), fraction(1, 4)),
		sleep: against(facts.sleepMin, Math.round(goals.sleepGoalH * 60)),
		water: against(facts.waterMl, goals.waterGoalMl),
		activity: against(facts.activityMin, goals.activityGoalMin),
		tasks: facts.tasks.due > 0 ? fraction(facts.tasks.done, facts.tasks.due) : undefined,
	};

	const parts = Object.entries(ratios).flatMap(([part, ratio]) =>
		ratio ? { part, percent: times(exceeds(ratio, ONE) ? ONE : ratio, fraction(100)) } : [],
	);
	const mean = meanOf(parts.map(({ percent }) => percent));
	const weight = fraction(1, parts.length);
	return {
		score: mean && rounded(mean),
		shares: Object.fromEntries(parts.map(({ part, percent }) => [part, { percent, points: times(percent, weight) }])),
	};
}
