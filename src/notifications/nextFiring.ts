import type { Instant } from "@/types/time";
import { isoWeekday, shiftDay } from "@/utils/days";
import { dayOf, instantOf, stampAt, stampOn } from "@/utils/timestamps";
import type { Trigger } from "./notifier";

/** When a trigger next fires after an instant, or null if it never does. */
export function nextFiring(trigger: Trigger, after: Instant): Instant | null {
	if (trigger.type === "date") return trigger.at > after ? trigger.at : null;

	const today = dayOf(stampAt(after));
	const day = trigger.type === "daily" ? today : shiftDay(today, (trigger.weekday - isoWeekday(today) + 7) % 7);
	const first = instantOf(stampOn(day, trigger.time));
	return first > after ? first : instantOf(stampOn(shiftDay(day, trigger.type === "daily" ? 1 : 7), trigger.time));
}
