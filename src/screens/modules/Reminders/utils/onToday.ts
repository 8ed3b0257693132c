import type { Timestamp, Zone } from "@/types/time";
import { instantOf } from "@/utils/timestamps";
import type { Dose, Reminder, ReminderTick } from "../types";
import { currentDoses, dueAt } from "./due";
import { upcomingOf, type Upcoming } from "./firings";

export const NEXT_SHOWN = 3;

/**
 * What Today shows: the doses that have come due or have a tick, then today's that are still to come, then the next
 * other reminders to ring, until those two lists have three.
 */
export function onToday(
	reminders: readonly Reminder[],
	ticks: readonly ReminderTick[],
	now: Timestamp,
	zone?: Zone,
): { due: Dose[]; laterToday: Dose[]; otherDays: Upcoming[] } {
	const doses = currentDoses(reminders, ticks, now, zone);
	const laterToday = doses.filter((dose) => !dose.tick && dueAt(dose, zone) > instantOf(now));
	const unlisted = reminders.filter((reminder) => !doses.some((dose) => dose.reminder === reminder));
	return {
		due: doses.filter((dose) => !laterToday.includes(dose)),
		laterToday,
		otherDays: upcomingOf(unlisted, instantOf(now), zone).slice(0, Math.max(NEXT_SHOWN - laterToday.length, 0)),
	};
}
