import { useQuery } from "@/hooks";
import type { Day } from "@/types/time";
import { currentReminders } from "./database";
import { fallsOn } from "./utils/due";

/** Whether an enabled reminder falls on today, fired or not; undefined until that is known. */
export function useHasReminders(today: Day): boolean | undefined {
	return useQuery(currentReminders(today))?.some((reminder) => fallsOn(reminder, today));
}
