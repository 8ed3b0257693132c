import type { Day, Instant, Zone } from "@/types/time";
import { alertInstant } from "@/utils/alerts";
import { shiftDay } from "@/utils/days";
import { soonestFirst } from "@/utils/soonestFirst";
import { dayOf, instantOf, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import type { CalendarEvent, Occurrence } from "../types";
import { occurrenceOf, ZONE_DAYS } from "./occurrences";
import { nextDay, scheduleOf, type Schedule } from "./schedule";

type Ringing = { occurrence: Occurrence; at: Instant };

/** Null without an alert. */
export function ringsAt({ event, start }: Occurrence, zone: Zone): Instant | null {
	if (event.alert === null) return null;
	const time = event.allDay ? null : timeOf(start);
	// A start in the second of a repeated hour is that much later than its wall time says.
	const lateBy = time ? instantOf(start) - instantOf(stampOn(dayOf(start), time, zone)) : 0;
	return alertInstant(event.alert, dayOf(start), time, zone) + lateBy;
}

function nextRinging(schedule: Schedule, from: Day, now: Instant, zone: Zone): Ringing[] {
	for (let day = nextDay(schedule, from); day; day = nextDay(schedule, shiftDay(day, 1))) {
		const occurrence = occurrenceOf(schedule, day, zone);
		const at = ringsAt(occurrence, zone);
		if (at === null) break;
		if (at > now) return [{ occurrence, at }];
	}
	return [];
}

/** Soonest first: the next `limit` alerts, and the first of each event that has none among those. */
export function ringingsAfter(events: readonly CalendarEvent[], now: Instant, limit: number, zone: Zone): Ringing[] {
	const from = shiftDay(dayOf(stampAt(now, zone)), -ZONE_DAYS);
	return soonestFirst(
		events.flatMap((event) => nextRinging(scheduleOf(event), from, now, zone)),
		({ occurrence: { event, day } }) => nextRinging(scheduleOf(event), shiftDay(day, 1), now, zone),
		limit,
	);
}
