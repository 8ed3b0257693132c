import type { Day, Instant, Zone } from "@/types/time";
import { A_DAY, alertInstant } from "@/utils/alerts";
import { shiftDay } from "@/utils/days";
import { soonestFirst } from "@/utils/soonestFirst";
import { dayOf, instantOf, MINUTE, stampAt, timeOf } from "@/utils/timestamps";
import type { CalendarEvent, Occurrence } from "../types";
import { keepsDates, occurrenceOf, ZONE_DAYS } from "./occurrences";
import { nextDay } from "./schedule";

type Ringing = { occurrence: Occurrence; at: Instant };

/** Null without an alert. */
export function ringsAt({ event: { alert, allDay }, start }: Occurrence, zone: Zone): Instant | null {
	if (alert === null) return null;
	if (!allDay && alert !== A_DAY) return instantOf(start) - alert * MINUTE;
	return alertInstant(alert, dayOf(start), allDay ? null : timeOf(start), zone);
}

function nextRinging(event: CalendarEvent, from: Day, now: Instant, zone: Zone): Ringing[] {
	for (let day = nextDay(event, from); day; day = nextDay(event, shiftDay(day, 1))) {
		const occurrence = occurrenceOf(event, day, zone);
		const at = ringsAt(occurrence, zone);
		if (at === null) break;
		if (at > now) return [{ occurrence, at }];
	}
	return [];
}

/** Soonest first: the next `limit` alerts, and the first of each event that has none among those. */
export function ringingsAfter(events: readonly CalendarEvent[], now: Instant, limit: number, zone: Zone): Ringing[] {
	const today = dayOf(stampAt(now, zone));
	const from = (event: CalendarEvent): Day => (keepsDates(event, zone) ? today : shiftDay(today, -ZONE_DAYS));
	return soonestFirst(
		events.flatMap((event) => nextRinging(event, from(event), now, zone)),
		({ occurrence: { event, day } }) => nextRinging(event, shiftDay(day, 1), now, zone),
		limit,
	);
}
