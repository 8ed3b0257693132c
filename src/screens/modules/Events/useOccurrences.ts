import { useQuery, useZone } from "@/hooks";
import type { Day } from "@/types/time";
import { eventsAround } from "./database";
import { occurrencesOn, type Occurrence } from "./utils/occurrences";

/** A day's events; undefined until they have loaded. */
export function useOccurrences(day: Day): Occurrence[] | undefined {
	const zone = useZone();
	const events = useQuery(eventsAround(day, day));
	return events && occurrencesOn(events, day, zone);
}
