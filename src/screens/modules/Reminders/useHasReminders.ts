import { useQuery } from "@/hooks";
import type { Day } from "@/types/time";
import { isoWeekday } from "@/utils/days";
import { currentReminders } from "./database";

/** Whether an enabled reminder falls on today, fired or not; undefined until that is known. */
export function useHasReminders(today: Day): boolean | undefined {
	return useQuery(currentReminders(today))?.some(
		({ enabled, repeat, date, weekdays }) =>
			enabled && (repeat === "daily" || date === today || weekdays.includes(isoWeekday(today))),
	);
}
