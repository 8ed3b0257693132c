import type { Day, Zone } from "@/types/time";
import { changedFields } from "@/utils/changedFields";
import { dayOf } from "@/utils/timestamps";
import type { CalendarEvent, EventFields, Occurrence } from "../types";
import { occurrenceOf } from "./occurrences";
import { nextDay, spanOn, timingOf } from "./schedule";
import { APART, replacedBy, seriesIdOf } from "./series";

const detailsOf = ({ title, notes, alert }: EventFields) => ({ title, notes, alert });

export function exceptionTo(repeat: CalendarEvent, day: Day, single: CalendarEvent): CalendarEvent {
	return {
		...single,
		repeat: "none",
		lastDay: null,
		seriesId: seriesIdOf(repeat),
		repeatId: repeat.id,
		standsFor: day,
	};
}

function hasOwnTimes(exception: CalendarEvent, usual: Occurrence, zone: Zone): boolean {
	const { start, end } = occurrenceOf(exception, exception.firstDay, zone);
	return exception.allDay !== usual.event.allDay || start !== usual.start || end !== usual.end;
}

/** Gives the day of the new repeat that takes the place of an old one's, if any does. */
export type Counterpart = (day: Day) => Day | null;

/**
 * Hands exceptions over to the repeat that replaces theirs. Each keeps what was changed on it alone, and follows the
 * repeat in all else. One whose day is gone stays as a single event if anything was typed on it.
 */
export function handedOver(
	exceptions: readonly CalendarEvent[],
	parts: readonly CalendarEvent[],
	repeat: CalendarEvent,
	counterpartOf: Counterpart,
): CalendarEvent[] {
	const { zone } = repeat;
	const first = nextDay(repeat, repeat.firstDay);
	const claimed = new Set<Day>();

	// Those whose own day is still there have the first claim to it.
	const claims = exceptions.map((exception) => {
		const usual = replacedBy(exception, parts, zone);
		const ownDay = dayOf((usual ?? exception).start);
		const day = counterpartOf(ownDay);
		return { exception, usual, day, rank: `${Number(day !== ownDay)} ${ownDay}` };
	});

	return claims
		.sort((a, b) => a.rank.localeCompare(b.rank))
		.flatMap(({ exception, usual, day }) => {
			if (!usual) return exception;
			const own = changedFields(detailsOf(exception), detailsOf(usual.event));
			const isMoved = hasOwnTimes(exception, usual, zone);
			// The occurrence that was just saved must show on its day.
			if (day === null || claimed.has(day) || (isMoved && day === first))
				return own.title || own.notes ? { ...exception, ...APART } : [];

			claimed.add(day);
			const span = spanOn(repeat, day, zone);
			const times = !isMoved && { ...span, ...timingOf(span), allDay: repeat.allDay, zone };
			return exceptionTo(repeat, day, { ...exception, ...times, ...detailsOf(repeat), ...own });
		});
}
