import { oneADay } from "@/hooks";
import { showAmount } from "@/i18n";
import { MASS, type Units } from "@/utils/units";
import { weightTable } from "./database";
import type { WeightEntry } from "./types";

/** A weight that it replaces is named in `shownIn`. */
export function saveWeight(shownIn: Units, weight: WeightEntry, from?: WeightEntry): Promise<void> {
	return oneADay(weightTable, ({ kg }) => showAmount(kg, MASS[shownIn]))(weight, from);
}
