import { commit } from "@/database";
import { addEntryWithUndo, placeOfEntry } from "@/hooks";
import { showAmount, t } from "@/i18n";
import type { Day } from "@/types/time";
import { VOLUME } from "@/utils/units";
import { waterTable } from "./database";
import type { WaterEntry } from "./types";

export const saveWater = (entry: WaterEntry, from?: WaterEntry): Promise<void> => commit(waterTable.put(entry, from));

/** From a quick button. The toast names its day, unless that is `dayInSight`. */
export function addWater(entry: WaterEntry, dayInSight: Day): Promise<void> {
	const words = [
		t("entries.added", { amount: showAmount(entry.ml, VOLUME[entry.units]) }),
		placeOfEntry(entry, dayInSight),
	];
	return addEntryWithUndo(waterTable, entry, { message: words.filter(Boolean).join(" · ") });
}
