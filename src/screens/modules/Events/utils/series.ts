import type { Day, Zone } from "@/types/time";
import { daysBetween, shiftDay, shiftMonth } from "@/utils/days";
import { scheduledOnOrAfter, scheduledOnOrBefore, type Repeat } from "@/utils/repeats";
import type { CalendarEvent, EventFields, Scope } from "../types";
import { nextDay, scheduleOf, spanOn, type Schedule } from "./schedule";

/** An occurrence's `day`, the `event` that it belongs to, and all the parts of its series. */
export type Target = { event: CalendarEvent; day: Day; parts: readonly CalendarEvent[] };

/** `shown` is what the editor opened with. Both are in the phone's `zone`. */
export type Edit = { shown: EventFields; edited: EventFields; zone: Zone };

const isRepeating = ({ repeat }: CalendarEvent): boolean => repeat !== "none";
const startDayOf = (part: CalendarEvent): Day => scheduleOf(part).firstDay;
const firstOccurrenceDay = (part: CalendarEvent): Day | null => nextDay(scheduleOf(part), startDayOf(part));
const hasOccurrence = (part: CalendarEvent): boolean => firstOccurrenceDay(part) !== null;
const seriesIdOf = ({ id, seriesId }: CalendarEvent): string => seriesId ?? id;
const countsMonths = (repeat: Repeat): boolean => repeat === "monthly" || repeat === "yearly";

export function newEvent(id: string, fields: EventFields, zone: Zone): CalendarEvent {
	return { ...fields, id, zone, anchor: null, skipped: [], seriesId: null };
}

/** The repeating part that starts last. Its last day is that of the series. */
export function finalPart(parts: readonly CalendarEvent[]): CalendarEvent | undefined {
	return parts
		.filter(isRepeating)
		.sort((a, b) => startDayOf(a).localeCompare(startDayOf(b)))
		.at(-1);
}

function endingBy(part: CalendarEvent, lastDay: Day): CalendarEvent[] {
	if (!isRepeating(part)) return startDayOf(part) <= lastDay ? [part] : [];
	if (part.lastDay && part.lastDay <= lastDay) return [part];
	return [{ ...part, lastDay, skipped: part.skipped.filter((day) => day <= lastDay) }].filter(hasOccurrence);
}

function skipping({ event, day, parts }: Target): CalendarEvent[] {
	const rest = [{ ...event, skipped: [...new Set([...event.skipped, day])] }].filter(hasOccurrence);
	return parts.flatMap((part) => (part === event ? rest : part));
}

const earlierParts = ({ day, parts }: Target): CalendarEvent[] =>
	parts.flatMap((part) => endingBy(part, shiftDay(day, -1)));

export function afterDeleting(target: Target, scope: Scope): CalendarEvent[] {
	return { one: skipping, later: earlierParts, all: () => [] }[scope](target);
}

/** The repeat from one of its scheduled days on, with the wall times of `shape`. */
function startingOn(part: CalendarEvent, day: Day, anchor: Day, shape: Schedule): CalendarEvent {
	const { allDay, zone } = shape.event;
	const isCutShort = countsMonths(part.repeat) && anchor.slice(8) !== day.slice(8);
	return { ...part, ...spanOn(shape, day, zone), allDay, zone, anchor: isCutShort ? anchor : null };
}

/** What a part holds from a day on. If it began before, that is a new record. */
function remainder(part: CalendarEvent, from: Day, newId: () => string): CalendarEvent[] {
	const schedule = scheduleOf(part);
	const day = nextDay(schedule, from);
	if (!day) return [];
	if (day === firstOccurrenceDay(part)) return [part];
	const rest = startingOn(part, day, part.anchor ?? schedule.firstDay, schedule);
	return [{ ...rest, id: newId(), seriesId: seriesIdOf(part), skipped: part.skipped.filter((skip) => skip > day) }];
}

/** A day long before `day` from which a repeat falls on it. Each four years have the same leap day. */
function distantAnchor(repeat: Repeat, day: Day, before: Day): Day {
	const cycles = Math.ceil(Math.abs(daysBetween(before, day)) / 1456) + 1;
	return countsMonths(repeat) ? shiftMonth(day, -48 * cycles) : shiftDay(day, -1456 * cycles);
}

/** Gives a repeating part the rule, date and times that one occurrence, on `day`, was given in `moved`. */
function retimed(part: CalendarEvent, day: Day, moved: Schedule, repeat: Repeat): CalendarEvent {
	const start = startDayOf(part);
	const shift = daysBetween(day, moved.firstDay);
	if (repeat === "none" || (shift === 0 && repeat === part.repeat)) {
		return startingOn(part, start, part.anchor ?? start, moved);
	}

	const anchor = distantAnchor(repeat, moved.firstDay, start);
	const carried = (date: Day): Day => {
		const wanted = shiftDay(date, shift);
		const [before, after] = [scheduledOnOrBefore(repeat, anchor, wanted), scheduledOnOrAfter(repeat, anchor, wanted)];
		return before && daysBetween(before, wanted) < daysBetween(wanted, after) ? before : after;
	};
	// Only a weekly, monthly or yearly repeat has dates to move. Any other keeps its range, and starts earlier if need be.
	if (repeat === part.repeat && repeat !== "daily" && repeat !== "weekdays") {
		const finalDay = part.lastDay && scheduledOnOrBefore(repeat, part.anchor ?? start, part.lastDay);
		const dates = { lastDay: finalDay && carried(finalDay), skipped: part.skipped.map(carried) };
		return startingOn({ ...part, ...dates }, carried(start), anchor, moved);
	}
	const holdsMoved = part.id === moved.event.id;
	const startsAnew = holdsMoved && (day === firstOccurrenceDay(part) || moved.firstDay < start);
	const lastDay = holdsMoved && part.lastDay && part.lastDay < moved.firstDay ? moved.firstDay : part.lastDay;
	const first = scheduledOnOrAfter(repeat, anchor, startsAnew ? moved.firstDay : start);
	return startingOn({ ...part, repeat, lastDay }, first, anchor, moved);
}

export function changedFields({ shown, edited }: Edit): Partial<EventFields> {
	return Object.fromEntries(
		Object.entries(edited).filter(([name, value]) => value !== shown[name as keyof EventFields]),
	);
}

/** Only what the user changed reaches the parts. An occurrence that was changed alone keeps its own times. */
function withEdit({ event, day, parts }: Target, edit: Edit): CalendarEvent[] {
	const { start, end, allDay, repeat, lastDay, ...wording } = changedFields(edit);
	// A repeat stays in the zone where it was made. A new rule is made here.
	const zone = repeat !== undefined || event.allDay || edit.edited.allDay ? edit.zone : event.zone;
	const moved = scheduleOf(newEvent(event.id, edit.edited, zone));
	const isRetimed = [start, end, allDay, repeat].some((field) => field !== undefined);
	const revised = parts.map((part) => ({
		...(isRetimed && isRepeating(part) ? retimed(part, day, moved, repeat ?? part.repeat) : part),
		...wording,
	}));
	if (lastDay === undefined) return revised.filter(hasOccurrence);

	const final = finalPart(revised);
	const open = revised.map((part) => (part === final ? { ...part, lastDay: null } : part));
	if (lastDay === null) return open.filter(hasOccurrence);
	const daysAhead = daysBetween(moved.firstDay, startDayOf({ ...moved.event, zone: edit.zone }));
	return open.flatMap((part) => endingBy(part, shiftDay(lastDay, -daysAhead)));
}

/** The parts of a series once an edit of one occurrence is saved for a scope. */
export function afterSaving(target: Target, edit: Edit, scope: Scope, newId: () => string): CalendarEvent[] {
	const { event, day, parts } = target;
	if (scope === "one" || edit.edited.repeat === "none") {
		const single = newEvent(newId(), { ...edit.edited, repeat: "none", lastDay: null }, edit.zone);
		return [...afterDeleting(target, scope), { ...single, seriesId: seriesIdOf(event) }];
	}
	if (scope === "all") return withEdit(target, edit);

	const [own] = remainder(event, day, newId);
	const others = parts.filter((part) => part !== event).flatMap((part) => remainder(part, day, newId));
	const later = { event: own ?? event, day, parts: own ? [own, ...others] : others };
	return [...earlierParts(target), ...withEdit(later, edit)];
}
