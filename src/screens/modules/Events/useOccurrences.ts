import { useMemo } from "react";
import { useQuery, useZone } from "@/hooks";
import type { Day } from "@/types/time";
import { eventsOfMonth } from "./database";
import type { Occurrence } from "./types";
import { occurrencesOn } from "./utils/occurrences";

/** A day's events; undefined until they have loaded. It shares the calendar's read, which then opens without one. */
export function useOccurrences(day: Day): Occurrence[] | undefined {
	const zone = useZone();
	const events = useQuery(eventsOfMonth(day));
	return useMemo(() => events && occurrencesOn(events, day, zone), [events, day, zone]);
}
