import { useQuery, useZone } from "@/hooks";
import type { Day, Zone } from "@/types/time";
import { eventsOfMonth } from "./database";
import type { CalendarEvent, Occurrence } from "./types";
import { occurrencesOn } from "./utils/occurrences";

const worked = new WeakMap<readonly CalendarEvent[], Map<string, Occurrence[]>>();

/** Today and the calendar ask about the same records, so each day is worked out once. */
export function listedOn(day: Day, events: readonly CalendarEvent[], zone: Zone): Occurrence[] {
	const days = worked.get(events) ?? new Map<string, Occurrence[]>();
	const occurrences = days.get(day + zone) ?? occurrencesOn(events, day, zone);
	worked.set(events, days.set(day + zone, occurrences));
	return occurrences;
}

/** A day's events; undefined until they have loaded. It shares the calendar's read, which then opens without one. */
export function useOccurrences(day: Day): Occurrence[] | undefined {
	const zone = useZone();
	const events = useQuery(eventsOfMonth(day));
	return events && listedOn(day, events, zone);
}
