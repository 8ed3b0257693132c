import type { EntryParams } from "@/types/routes";
import type { Day, Timestamp } from "@/types/time";

export type WaterEntry = { id: string; date: Day; at: Timestamp; ml: number };

declare module "@/types/routes" {
	interface Routes {
		WaterEditor: EntryParams;
	}
}
