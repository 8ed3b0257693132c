import { fraction, meanOf, minus, rounded, times, type Fraction } from "@/utils/fraction";
import { wholeDay, type DayFacts } from "./facts";
import { asJudged, progressOn, type GoalPart } from "./progress";

export type Part = "mood" | GoalPart;

/** In the order in which they are shown. */
export const PARTS = ["mood", "sleep", "water", "activity", "tasks"] as const satisfies Part[];

/** `shares` holds the exact points, out of 100, of each part with data, and `mean` is the score before rounding. */
export type Score = { score: number | null; mean: Fraction | null; shares: Partial<Record<Part, Fraction>> };

function pointsFor(part: Part, facts: DayFacts): Fraction | undefined {
	if (part === "mood") return facts.mood ? times(minus(facts.mood.mean, fraction(1)), fraction(100, 4)) : undefined;
	const progress = progressOn(facts)[part];
	if (!progress) return undefined;
	const { amount, goal } = asJudged(progress);
	return fraction(100 * Math.min(amount, goal), goal);
}

/** The mean of the parts that have data, each capped at 100, rounded once. */
export function scoreDay(facts: DayFacts): Score {
	const parts = PARTS.flatMap((part) => {
		const points = pointsFor(part, wholeDay(facts));
		return points ? [[part, points] as const] : [];
	});
	const mean = meanOf(parts.map(([, points]) => points));
	return { score: mean && rounded(mean), mean, shares: Object.fromEntries(parts) };
}

/** Cut off and never rounded up, so that it agrees with the floored percentage and only 100 reads as 100. */
export function cutOff({ top, bottom }: Fraction, decimals: number): { value: number; isExact: boolean } {
	const scaled = top * BigInt(10 ** decimals);
	return { value: Number(scaled / bottom) / 10 ** decimals, isExact: scaled % bottom === 0n };
}
