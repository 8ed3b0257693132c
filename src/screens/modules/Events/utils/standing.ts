import type { Instant } from "@/types/time";
import { instantOf, MINUTE } from "@/utils/timestamps";
import type { Occurrence } from "../types";

/** Where a timed occurrence stands at a moment. Only the soonest still to come is "next". */
export type Standing = { is: "over" | "on" | "later" } | { is: "next"; minutes: number };

export function standingOf(occurrence: Occurrence, among: readonly Occurrence[], now: Instant): Standing {
	const isAhead = ({ event, start }: Occurrence): boolean => !event.allDay && instantOf(start) > now;
	if (occurrence.event.allDay) return { is: "later" };
	if (!isAhead(occurrence)) return { is: instantOf(occurrence.end) <= now ? "over" : "on" };
	const minutes = Math.ceil((instantOf(occurrence.start) - now) / MINUTE);
	return occurrence === among.find(isAhead) ? { is: "next", minutes } : { is: "later" };
}

/** The `count` occurrences that a folded list shows. Those that are over give up their places first. */
export function foldedTo(count: number, occurrences: readonly Occurrence[], now: Instant): Occurrence[] {
	const over = occurrences.filter(({ end }) => instantOf(end) <= now);
	const hidden = new Set(over.slice(0, Math.max(occurrences.length - count, 0)));
	return occurrences.filter((occurrence) => !hidden.has(occurrence)).slice(0, count);
}
