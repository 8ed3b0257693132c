import type { Day, Instant } from "@/types/time";
import { daysBetween, shiftDay } from "@/utils/days";
import { ruleOf, scheduledOnOrAfter, scheduledOnOrBefore, type Scope } from "@/utils/repeats";
import { instantOf, stampOn } from "@/utils/timestamps";
import type { CalendarEvent, EventFields } from "../types";
import { exceptionTo, handedOver } from "./exceptions";
import { nextDay, spanOn } from "./schedule";
import {
	APART,
	dayIn,
	isRepeating,
	newEvent,
	ownDayUpTo,
	partsBefore,
	seriesIdOf,
	skipping,
	startOn,
	type Target,
} from "./series";

/** `shown` is what the editor opened with. Both are in the phone's zone. */
export type Edit = { shown: EventFields; edited: EventFields };

/** A series after a save, and the record among its parts that holds what was saved. */
export type Saved = { parts: CalendarEvent[]; event: CalendarEvent };

export function isRescheduled({ shown, edited }: Edit): boolean {
	return (["firstDay", "startTime", "endTime", "nights", "allDay", "repeat"] as const).some(
		(field) => shown[field] !== edited[field],
	);
}

/** New times or a new rule mean what the form showed, in the phone's zone. Otherwise the repeat goes on in its own. */
function repeatFrom({ event, day, zone }: Target, edit: Edit): CalendarEvent {
	const { title, notes, alert, repeat, firstDay, lastDay } = edit.edited;
	const anchor = event.anchor ?? event.firstDay;
	if (isRescheduled(edit)) {
		return {
			...newEvent(event.id, edit.edited, zone),
			anchor: repeat === event.repeat && firstDay === day ? anchor : null,
		};
	}
	const dates = { firstDay: day, anchor, lastDay: lastDay && ownDayUpTo(lastDay, zone, event), skipped: [] };
	return { ...event, ...dates, ...spanOn(event, day, event.zone), title, notes, alert };
}

/** A day that the repeat still has stays. Where a new date has moved them all, any other goes along. */
function counterpartIn({ repeat, anchor, firstDay }: CalendarEvent, { shown, edited }: Edit, day: Day): Day | null {
	if (repeat === "none") return null;
	const start = anchor ?? firstDay;
	if (day >= firstDay && scheduledOnOrAfter(repeat, start, day) === day) return day;
	if (day < shown.firstDay || repeat !== shown.repeat || ruleOf(repeat).weekdays.length > 0) return null;
	const wanted = shiftDay(day, daysBetween(shown.firstDay, edited.firstDay));
	const [before, after] = [scheduledOnOrBefore(repeat, start, wanted), scheduledOnOrAfter(repeat, start, wanted)];
	return before && daysBetween(before, wanted) < daysBetween(wanted, after) ? before : after;
}

/** A last day that was left alone moves on as far as it must for the final occurrence to keep its place. */
function keepingFinal(repeat: CalendarEvent, { event, zone }: Target, edit: Edit): CalendarEvent {
	const { lastDay, firstDay } = repeat;
	if (!lastDay || edit.edited.lastDay !== edit.shown.lastDay || !isRescheduled(edit)) return repeat;
	const final = scheduledOnOrBefore(event.repeat, event.anchor ?? event.firstDay, ownDayUpTo(lastDay, zone, event));
	const movedFinal =
		final && firstDay !== edit.shown.firstDay ? counterpartIn(repeat, edit, dayIn(zone, event, final)) : null;
	const needed = [movedFinal, nextDay({ ...repeat, lastDay: null }, firstDay)];
	return { ...repeat, lastDay: needed.reduce<Day>((latest, day) => (day && day > latest ? day : latest), lastDay) };
}

/** The series ends at the occurrence, or where it was moved to if that is earlier, so that no day gets two. */
function replacedFrom({ event, day, zone }: Target, { shown, edited }: Edit): Instant {
	if (!isRepeating(edited)) return startOn(event, day, zone);
	const newStart = edited.firstDay < shown.firstDay ? stampOn(edited.firstDay, "00:00", zone) : edited.start;
	return Math.min(startOn(event, day, zone), instantOf(newStart));
}

function savingLater(target: Target, edit: Edit, newId: () => string): Saved {
	const { event, parts, zone } = target;
	const from = replacedFrom(target, edit);
	const earlier = partsBefore(from, target);
	const isReplaced = ({ id }: CalendarEvent): boolean => !earlier.some((part) => part.id === id);
	const names = isReplaced(event) ? { seriesId: event.seriesId } : { id: newId(), seriesId: seriesIdOf(event) };
	const repeat = { ...keepingFinal(repeatFrom(target, edit), target, edit), ...names };

	const isItsDay = (day: Day | null): day is Day => day !== null && nextDay(repeat, day) === day;
	const later = parts.filter((part) => !isRepeating(part) && isReplaced(part));
	const exceptions = handedOver(
		later,
		parts,
		repeat,
		(day) => [counterpartIn(repeat, edit, day)].find(isItsDay) ?? null,
	);

	// A deleted day stays deleted while the repeat has that day.
	const deleted = parts.flatMap((part) =>
		part.skipped
			.filter(
				(day) =>
					startOn(part, day, zone) >= from &&
					!later.some((each) => each.repeatId === part.id && each.standsFor === day),
			)
			.map((day) => dayIn(repeat.zone, part, day))
			.filter((day) => isItsDay(day) && day !== nextDay(repeat, repeat.firstDay)),
	);
	const skipped = [...new Set([...deleted, ...exceptions.flatMap(({ standsFor }) => standsFor ?? [])])];
	const saved = isRepeating(repeat) ? { ...repeat, skipped } : { ...repeat, ...APART };
	return { event: { ...saved, skipped: [] }, parts: [...earlier, saved, ...exceptions] };
}

export function afterSaving(target: Target, edit: Edit, scope: Scope, newId: () => string): Saved {
	const { event, day, parts, zone } = target;
	if (!isRepeating(event)) {
		// Given a repeat, an exception becomes a series of its own.
		const saved = { ...event, ...edit.edited, zone, ...(isRepeating(edit.edited) && APART) };
		return { event: saved, parts: parts.map((part) => (part === event ? saved : part)) };
	}
	if (scope === "later") return savingLater(target, edit, newId);
	const exception = exceptionTo(event, day, newEvent(newId(), edit.edited, zone));
	return { event: exception, parts: [...skipping(target), exception] };
}
