import { defineQuery } from "@/database";
import { useQuery, useZone } from "@/hooks";
import type { Day, Zone } from "@/types/time";
import { eventsAround, eventTable } from "./database";
import type { Occurrence } from "./types";
import { occurrencesOn } from "./utils/occurrences";

// As a query, they are worked out once for all their readers.
const occurrencesOfDay = defineQuery([eventTable], async (day: Day, zone: Zone) =>
	occurrencesOn(await eventsAround(day, day).load(), day, zone),
);

/** A day's events; undefined until they have loaded. */
export function useOccurrences(day: Day): Occurrence[] | undefined {
	return useQuery(occurrencesOfDay(day, useZone()));
}
