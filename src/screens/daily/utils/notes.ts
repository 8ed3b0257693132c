import { exceeds, fraction, magnitude, meanOf, minus, rounded, type Fraction } from "@/utils/fraction";
import type { DayFacts } from "./facts";

/** Each note carries the figures that raised it. */
export type Note =
	| { kind: "low-sleep"; sleepMin: number; mood: Fraction }
	| { kind: "hydration"; waterMl: number; goalMl: number }
	| { kind: "active"; activityMin: number; mood: Fraction }
	| { kind: "weight"; kg: number; averageKg: number };

// These are fixed, whatever the goals.
export const SHORT_SLEEP_MIN = 360;
const LOW_MOOD = fraction(2);
const LOW_WATER_PERCENT = 50;
const ACTIVE_MIN = 30;
const GOOD_MOOD = fraction(4);
const WEIGHT_CHANGE_KG = fraction(1);

/** Weights are stored to the gram. */
const exactKg = (kg: number): Fraction => fraction(Math.round(kg * 1000), 1000);

/** Every note that applies, in the order in which they are shown. */
export function notesFor(facts: DayFacts, hasScore: boolean, isEveningOrPast: boolean): Note[] {
	const { water, kg } = facts;
	const [mood, sleepMin, activityMin] = [facts.mood?.mean, facts.sleep?.minutes, facts.activity?.minutes];
	const averageKg = meanOf(facts.kgBefore.map(exactKg));
	const notes: Note[] = [];

	if (mood && sleepMin !== undefined && sleepMin < SHORT_SLEEP_MIN && !exceeds(mood, LOW_MOOD)) {
		notes.push({ kind: "low-sleep", sleepMin, mood });
	}
	if (hasScore && isEveningOrPast && (!water || water.percent < LOW_WATER_PERCENT)) {
		notes.push({ kind: "hydration", waterMl: water?.ml ?? 0, goalMl: facts.goals.waterGoalMl });
	}
	if (mood && activityMin !== undefined && activityMin >= ACTIVE_MIN && !exceeds(GOOD_MOOD, mood)) {
		notes.push({ kind: "active", activityMin, mood });
	}
	if (averageKg && kg !== undefined && exceeds(magnitude(minus(exactKg(kg), averageKg)), WEIGHT_CHANGE_KG)) {
		notes.push({ kind: "weight", kg, averageKg: rounded(averageKg, 6) });
	}
	return notes;
}
