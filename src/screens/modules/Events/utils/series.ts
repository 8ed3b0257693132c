import type { Day, Instant, Zone } from "@/types/time";
import { shiftDay } from "@/utils/days";
import type { Scope } from "@/utils/repeats";
import { dayOf, instantOf, stampAt } from "@/utils/timestamps";
import type { CalendarEvent, EventFields, Occurrence } from "../types";
import { occurrenceOf, ZONE_DAYS } from "./occurrences";
import { nextDay } from "./schedule";

/** An occurrence's `day`, the repeat that it belongs to and all the records of its series, seen from the phone's `zone`. */
export type Target = { event: CalendarEvent; day: Day; parts: readonly CalendarEvent[]; zone: Zone };

export const isRepeating = ({ repeat }: EventFields): boolean => repeat !== "none";

export const seriesIdOf = ({ id, seriesId }: CalendarEvent): string => seriesId ?? id;

export const APART = { seriesId: null, repeatId: null, standsFor: null } as const;

export function newEvent(id: string, fields: EventFields, zone: Zone): CalendarEvent {
	return { ...fields, id, zone, anchor: null, skipped: [], ...APART };
}

export const startOn = (event: CalendarEvent, day: Day, zone: Zone): Instant =>
	instantOf(occurrenceOf(event, day, zone).start);

/** The day that one of an event's own days starts on in another zone. */
export const dayIn = (zone: Zone, event: CalendarEvent, day: Day): Day => dayOf(occurrenceOf(event, day, zone).start);

/** The last of an event's own days that starts no later than a day of another zone. */
export function ownDayUpTo(day: Day, zone: Zone, event: CalendarEvent): Day {
	let own = shiftDay(day, ZONE_DAYS);
	while (dayIn(zone, event, own) > day) own = shiftDay(own, -1);
	return own;
}

/** That of the repeat that starts last, as a day of `zone`. */
export function lastDayOfSeries(parts: readonly CalendarEvent[], zone: Zone): Day | null {
	const startOf = (part: CalendarEvent): Instant => startOn(part, part.firstDay, zone);
	const final = parts
		.filter(isRepeating)
		.sort((a, b) => startOf(a) - startOf(b))
		.at(-1);
	return final?.lastDay ? dayIn(zone, final, final.lastDay) : null;
}

/** The occurrence that an exception stands for. */
export function replacedBy(
	exception: CalendarEvent,
	parts: readonly CalendarEvent[],
	zone: Zone,
): Occurrence | undefined {
	const repeat = parts.find(({ id }) => id === exception.repeatId);
	return repeat && exception.standsFor ? occurrenceOf(repeat, exception.standsFor, zone) : undefined;
}

/** A repeat whose days are all left out stays to say so, until nothing of its series shows any more. */
function withoutEmpty(parts: readonly CalendarEvent[]): CalendarEvent[] {
	const shows = (part: CalendarEvent): boolean => nextDay(part, part.firstDay) !== null;
	return parts.some(shows) ? parts.filter((part) => shows({ ...part, skipped: [] })) : [];
}

function endingBefore(repeat: CalendarEvent, end: Instant, zone: Zone): CalendarEvent {
	const day = dayOf(stampAt(end, repeat.allDay ? zone : repeat.zone));
	const lastDay = startOn(repeat, day, zone) < end ? day : shiftDay(day, -1);
	if (repeat.lastDay && repeat.lastDay <= lastDay) return repeat;
	return { ...repeat, lastDay, skipped: repeat.skipped.filter((skip) => skip <= lastDay) };
}

/** What a series holds before an instant. An exception goes by the occurrence that it stands for, wherever it was moved. */
export function partsBefore(end: Instant, { parts, zone }: Target): CalendarEvent[] {
	const isEarlier = (single: CalendarEvent): boolean =>
		instantOf((replacedBy(single, parts, zone) ?? single).start) < end;
	return withoutEmpty(
		parts.flatMap((part) => (isRepeating(part) ? endingBefore(part, end, zone) : isEarlier(part) ? part : [])),
	);
}

export function skipping({ event, day, parts }: Target): CalendarEvent[] {
	return parts.map((part) => (part === event ? { ...event, skipped: [...new Set([...event.skipped, day])] } : part));
}

export function afterDeleting(target: Target, scope: Scope): CalendarEvent[] {
	const { event, day, parts, zone } = target;
	if (!isRepeating(event)) return withoutEmpty(parts.filter((part) => part !== event));
	return scope === "one" ? withoutEmpty(skipping(target)) : partsBefore(startOn(event, day, zone), target);
}
