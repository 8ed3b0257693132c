import type { EntryParams } from "@/types/routes";
import type { Day } from "@/types/time";
import type { Units } from "@/utils/units";

/** `units` are those that it was entered in. */
export type WeightEntry = { id: string; date: Day; kg: number; units: Units };

declare module "@/types/routes" {
	interface Routes {
		WeightEditor: EntryParams;
	}
}
