import type { Timestamp } from "@/types/time";
import { andThen, checkAll, refuse, type Checked } from "@/utils/problems";
import { countedDay, readPastMoment, type EntryMoment } from "@/utils/readMoment";
import { dayOf } from "@/utils/timestamps";
import { readAmount, VOLUME, type Units } from "@/utils/units";
import type { WaterEntry } from "../types";

export type WaterDraft = { id: string; ml: string; at: EntryMoment };

export function checkWater(draft: WaterDraft, now: Timestamp, typedIn: Units, saved?: WaterEntry): Checked<WaterEntry> {
	const ml = readAmount(draft.ml, VOLUME[typedIn], { min: 50, max: 2000 }, saved?.ml);
	const units = saved?.ml === ml ? saved.units : typedIn;
	const fields = checkAll({ id: draft.id, ml, units, at: readPastMoment(draft.at, now) });
	return andThen(fields, (entry) => {
		const date = countedDay(dayOf(entry.at), draft.at);
		// After a flight west, a form can open on a day that still lies ahead.
		return !saved && date > dayOf(now) ? refuse("at", "future") : { value: { ...entry, date } };
	});
}
