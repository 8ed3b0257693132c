import type { Timestamp } from "@/types/time";
import { andThen, checkAll, refuse, type Checked } from "@/utils/problems";
import { readPastMoment, type Moment } from "@/utils/readMoment";
import { dayOf } from "@/utils/timestamps";
import { readAmount, type Unit } from "@/utils/units";
import type { WaterEntry } from "../types";

export type WaterDraft = { id: string; ml: string; at: Moment };

export function checkWater(draft: WaterDraft, now: Timestamp, unit: Unit, saved?: WaterEntry): Checked<WaterEntry> {
	const ml = readAmount(draft.ml, unit, { min: 50, max: 2000 }, saved?.ml);
	const fields = checkAll({ id: draft.id, ml, at: readPastMoment(draft.at, now) });
	return andThen(fields, (entry) => {
		const date = dayOf(entry.at);
		// After a flight west, a form can open on a day that still lies ahead.
		return !saved && date > dayOf(now) ? refuse("at", "future") : { value: { ...entry, date } };
	});
}
