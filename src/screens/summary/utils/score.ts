import { exceeds, fraction, meanOf, minus, rounded, times, type Fraction } from "@/utils/fraction";
import type { DayFacts } from "./facts";

export type Part = "mood" | "sleep" | "water" | "activity" | "tasks";

/** How much of one part was reached, as an exact percentage, and the points that this adds to the score. */
type Share = { percent: Fraction; points: Fraction };

export type Score = { score: number | null; shares: Partial<Record<Part, Share>> };

const ONE = fraction(1);

/** The mean of the parts that have data, each capped at 1, rounded once. */
export function scoreDay(facts: DayFacts): Score {
	const { goals, water } = facts;
	const against = (amount: number | undefined, goal: number) =>
		amount === undefined ? undefined : fraction(amount, goal);
	const ratios: Record<Part, Fraction | undefined> = {
		mood: facts.mood ? times(minus(facts.mood.mean, ONE), fraction(1, 4)) : undefined,
		sleep: against(facts.sleep?.minutes, Math.round(goals.sleepGoalH * 60)),
		water: water && fraction(water.total, water.goal),
		activity: against(facts.activity?.minutes, goals.activityGoalMin),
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
