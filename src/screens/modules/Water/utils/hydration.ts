import { percentOf } from "@/utils/percent";
import { sum } from "@/utils/sum";
import { fromSteps, inSteps, VOLUME, type Units } from "@/utils/units";
import type { Drink } from "../types";

/** A day's total and its goal, in whole steps of some units. */
type Reckoning = { amount: number; goal: number; units: Units };

/** In the units that are shown, with `ml` as the stored amount that reads so. All that is judged goes by `asEntered`. */
export type WaterProgress = Reckoning & { asEntered: Reckoning; percent: number; ml: number };

const exactMl = ({ ml, units }: Drink): number => fromSteps(inSteps(ml, VOLUME[units]), VOLUME[units]);

/** A day adds up and compares in the units that it was entered in, and in ml if it has both. */
function reckon(drinks: readonly Drink[], goalMl: number): Reckoning {
	const units = drinks.every((drink) => drink.units === "imperial") ? "imperial" : "metric";
	return { units, amount: inSteps(sum(drinks.map(exactMl)), VOLUME[units]), goal: inSteps(goalMl, VOLUME[units]) };
}

/** Rounding to other units never carries the total across its goal. */
function converted(entered: Reckoning, totalMl: number, goalMl: number, units: Units): Reckoning {
	const [total, goal] = [inSteps(totalMl, VOLUME[units]), inSteps(goalMl, VOLUME[units])];
	if (entered.amount === entered.goal) return { units, goal, amount: goal };
	return { units, goal, amount: entered.amount > entered.goal ? Math.max(total, goal) : Math.min(total, goal - 1) };
}

export function hydrationOf(drinks: readonly Drink[], goalMl: number, units: Units): WaterProgress {
	const asEntered = reckon(drinks, goalMl);
	const shown =
		asEntered.units === units ? asEntered : converted(asEntered, sum(drinks.map(({ ml }) => ml)), goalMl, units);
	return {
		...shown,
		asEntered,
		percent: percentOf(asEntered.amount, asEntered.goal),
		ml: fromSteps(shown.amount, VOLUME[units]),
	};
}
