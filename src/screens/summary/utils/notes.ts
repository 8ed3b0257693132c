import { exceeds, fraction, magnitude, meanOf, minus, rounded, type Fraction } from "@/utils/fraction";
import type { DailyGoals, DayFacts } from "./facts";

/** Each note carries the figures that raised it. */
export type Note =
	| { kind: "low-sleep"; sleepMin: number; mood: Fraction }
	| { kind: "hydration"; waterMl: number }
	| { kind: "active"; activityMin: number; mood: Fraction }
	| { kind: "weight"; kg: number; averageKg: number };

// These are fixed, whatever the goals.
const SHORT_SLEEP_MIN = 360;
const LOW_MOOD = fraction(2);
const ACTIVE_MIN = 30;
const GOOD_MOOD = fraction(4);
const WEIGHT_CHANGE_KG = fraction(1);

/** Weights are stored to the gram. */
const exactKg = (kg: number): Fraction => fraction(Math.round(kg * 1000), 1000);

/** Every note that applies, in the order in which they are shown. */
export function notesFor(facts: DayFacts, goals: DailyGoals, hasScore: boolean): Note[] {
	const { sleepMin, waterMl = 0, activityMin, mood, kg } = facts;
	const averageKg = meanOf(facts.kgBefore.map(exactKg));
	const notes: Note[] = [];

	if (mood && sleepMin !== undefined && sleepMin < SHORT_SLEEP_MIN && !exceeds(mood, LOW_MOOD)) {
		notes.push({ kind: "low-sleep", sleepMin, mood });
	}
	if (hasScore && facts.isEveningOrPast && waterMl * 2 < goals.waterGoalMl) {
		notes.push({ kind: "hydration", waterMl });
	}
	if (mood && activityMin !== undefined && activityMin >= ACTIVE_MIN && !exceeds(GOOD_MOOD, mood)) {
		notes.push({ kind: "active", activityMin, mood });
	}
	if (averageKg && kg !== undefined && exceeds(magnitude(minus(exactKg(kg), averageKg)), WEIGHT_CHANGE_KG)) {
		notes.push({ kind: "weight", kg, averageKg: rounded(averageKg, 6) });
	}
	return notes;
}
