import { fraction, rounded, type Fraction } from "@/utils/fraction";
import { sum } from "@/utils/sum";
import type { MoodScore } from "../types";

export type DailyAverage = { mean: Fraction; total: number; count: number };

/** The one daily average: the plain, exact mean of a day's scores, or null for a day without any. */
export function dailyAverage(scores: readonly number[]): DailyAverage | null {
	const total = sum(scores);
	return scores.length === 0 ? null : { mean: fraction(total, scores.length), total, count: scores.length };
}

/** Taken from the figure as it is shown, so that the same figure always has the same face. */
export function nearestScore(mean: Fraction): MoodScore {
	return Math.round(rounded(mean, 1)) as MoodScore;
}
