import type { EntryParams } from "@/types/routes";
import type { Day, Timestamp } from "@/types/time";

/** `date` is the day of waking. */
export type SleepEntry = {
	id: string;
	date: Day;
	bedtime: Timestamp;
	wakeTime: Timestamp;
	quality: number;
	durationMin: number;
};

declare module "@/types/routes" {
	interface Routes {
		SleepEditor: EntryParams;
	}
}
