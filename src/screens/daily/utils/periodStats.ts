import { fraction, meanOf, rounded, times, type Fraction } from "@/utils/fraction";
import { sum } from "@/utils/sum";
import { inSteps, MASS, type Units } from "@/utils/units";
import type { Metric } from "../metrics";
import type { DayFacts } from "./facts";
import { isMet, progressOn } from "./progress";
import { scoreDay } from "./score";

export type Measure = Metric | "score";

/** A run of days, with the run that it is compared with. */
export type Compared = { days: DayFacts[]; before: DayFacts[] };

/** The averages are rounded as they are shown, and `change` is the difference of those two figures. */
export type PeriodStats = {
	average: number | undefined;
	averageBefore: number | undefined;
	change: number | undefined;
	daysLogged: number;
	daysLoggedBefore: number;
	daysMet: number;
};

const exactly = (steps: number | null | undefined): Fraction | undefined =>
	steps == null ? undefined : fraction(steps);

/** A day's amount in the smallest step that is shown: a minute, a ml, a point or a tenth. Undefined if not logged. */
export function amountOn(measure: Measure, facts: DayFacts, units: Units): Fraction | undefined {
	switch (measure) {
		case "mood":
			return facts.mood ? times(facts.mood.mean, fraction(10)) : undefined;
		case "weight":
			return exactly(facts.kg && inSteps(facts.kg, MASS[units]));
		case "score":
			return exactly(scoreDay(facts).score);
		default:
			return exactly(progressOn(facts)[measure]?.amount);
	}
}

export function hasGoal(measure: Measure): measure is "sleep" | "activity" | "water" {
	return measure === "sleep" || measure === "activity" || measure === "water";
}

export function meetsGoal(measure: Measure, facts: DayFacts): boolean {
	return hasGoal(measure) && isMet(progressOn(facts)[measure]);
}

/** Each logged day weighs the same, however many entries it has, and an unlogged day is left out. */
export function periodStats(measure: Measure, { days, before }: Compared, units: Units): PeriodStats {
	function averageOf(run: DayFacts[]): [average: number | undefined, daysLogged: number] {
		const amounts = run.flatMap((facts) => amountOn(measure, facts, units) ?? []);
		const mean = meanOf(amounts);
		return [mean ? rounded(mean) : undefined, amounts.length];
	}
	const [average, daysLogged] = averageOf(days);
	const [averageBefore, daysLoggedBefore] = averageOf(before);
	const change = average === undefined || averageBefore === undefined ? undefined : average - averageBefore;
	const daysMet = days.filter((facts) => meetsGoal(measure, facts)).length;
	return { average, averageBefore, change, daysLogged, daysLoggedBefore, daysMet };
}

/** People count a week's activity as a total. Undefined if none was logged. */
export const activeMinutes = (days: DayFacts[]): number | undefined =>
	sum(days.map(({ activity }) => activity?.minutes ?? 0)) || undefined;
