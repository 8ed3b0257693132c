import type { EntryParams } from "@/types/routes";
import type { Day } from "@/types/time";

export const ACTIVITY_TYPES = ["walk", "run", "cycling", "gym", "other"] as const;

export type ActivityEntry = {
	id: string;
	date: Day;
	type: (typeof ACTIVITY_TYPES)[number];
	minutes: number;
	steps: number | null;
};

declare module "@/types/routes" {
	interface Routes {
		/** With `repeatsLast` it starts from the last activity, even if that is the same day's. */
		ActivityEditor: EntryParams & { repeatsLast?: boolean };
	}
}
