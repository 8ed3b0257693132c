import type { EntryParams } from "@/types/routes";
import type { Day, Timestamp } from "@/types/time";
import type { Units } from "@/utils/units";

/** `units` are those that it was entered in. */
export type Drink = { ml: number; units: Units };

/** `date` is the day that it counts for: that of `at`, or the one before. */
export type WaterEntry = Drink & { id: string; date: Day; at: Timestamp };

declare module "@/types/routes" {
	interface Routes {
		WaterEditor: EntryParams;
	}
}
