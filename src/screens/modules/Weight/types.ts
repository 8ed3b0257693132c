import type { EntryParams } from "@/types/routes";
import type { Day } from "@/types/time";

export type WeightEntry = { id: string; date: Day; kg: number };

declare module "@/types/routes" {
	interface Routes {
		WeightEditor: EntryParams;
	}
}
