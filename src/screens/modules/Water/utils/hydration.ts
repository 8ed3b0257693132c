import { percentOf } from "@/utils/percent";
import { sum } from "@/utils/sum";
import { fromSteps, inSteps, type Unit } from "@/utils/units";

/** `total` and `goal` are whole steps of the user's unit, and `ml` is the total as a stored amount. */
export type WaterProgress = { total: number; goal: number; percent: number; ml: number };

/** Amounts add up and compare as they are shown, so four glasses of 16 fl oz meet a goal of 64. */
export function hydrationOf(entriesMl: readonly number[], goalMl: number, unit: Unit): WaterProgress {
	const total = sum(entriesMl.map((ml) => inSteps(ml, unit)));
	const goal = inSteps(goalMl, unit);
	return { total, goal, percent: percentOf(total, goal), ml: fromSteps(total, unit) };
}
