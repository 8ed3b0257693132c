import type { Instant, Zone } from "@/types/time";
import { isoWeekday, shiftDay } from "@/utils/days";
import { dayOf, instantOf, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import type { Trigger } from "./notifier";

/** When a trigger next fires after an instant, or null if it never does. */
export function nextFiring(trigger: Trigger, after: Instant, zone?: Zone): Instant | null {
	if (trigger.type === "date" || trigger.type === "once") {
		const at = trigger.type === "date" ? trigger.at : instantOf(stampOn(trigger.day, trigger.time, zone));
		return at > after ? at : null;
	}

	const today = dayOf(stampAt(after, zone));
	const day = trigger.type === "daily" ? today : shiftDay(today, (trigger.weekday - isoWeekday(today) + 7) % 7);
	const first = instantOf(stampOn(day, trigger.time, zone));
	return first > after
		? first
		: instantOf(stampOn(shiftDay(day, trigger.type === "daily" ? 1 : 7), trigger.time, zone));
}

/** Fires at an instant's wall time, wherever the phone is by then. A repeated hour's second run has none of its own. */
export function wallTrigger(at: Instant): Trigger {
	const stamp = stampAt(at);
	const [day, time] = [dayOf(stamp), timeOf(stamp)];
	return stampOn(day, time) === stamp ? { type: "once", day, time } : { type: "date", at };
}
