import { useClock, useQuery } from "@/hooks";
import type { Day } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { currentReminders, currentTicks } from "./database";
import { currentDoses, fallsOn } from "./utils/due";

/** Whether a reminder falls on today, fired or not, or stands there from yesterday; undefined until that is known. */
export function useHasReminders(today: Day): boolean | undefined {
	const { now, zone } = useClock();
	const reminders = useQuery(currentReminders(shiftDay(today, -1)));
	const ticks = useQuery(currentTicks(today));
	if (!reminders || !ticks) return undefined;
	return reminders.some((reminder) => fallsOn(reminder, today)) || currentDoses(reminders, ticks, now, zone).length > 0;
}
