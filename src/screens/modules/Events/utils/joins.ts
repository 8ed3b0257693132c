import type { Day } from "@/types/time";
import {
	bothNotes,
	joinById,
	joinByPlace,
	later,
	latestFirst,
	onBothSides,
	sidesBy,
	type Copies,
	type Renames,
	type Sides,
	type Stamped,
} from "@/utils/copies";
import { shiftDay } from "@/utils/days";
import { groupedBy } from "@/utils/groupedBy";
import { datesKey } from "@/utils/repeats";
import { instantOf } from "@/utils/timestamps";
import { likeness, type TwinRule } from "@/utils/twins";
import type { CalendarEvent } from "../types";
import { nextDay } from "./schedule";
import { isRepeating, seriesIdOf } from "./series";

type Part = Stamped<CalendarEvent>;

const isInSeries = (event: CalendarEvent): boolean => isRepeating(event) || event.seriesId !== null;

const finalRepeat = (parts: Part[]): Part[] =>
	parts
		.filter(isRepeating)
		.sort((a, b) => a.firstDay.localeCompare(b.firstDay))
		.slice(-1);

/** The repeat that each series ends with, those that reach furthest first. */
export function finalRepeats(events: Part[]): Part[] {
	return [...groupedBy(events, seriesIdOf).values()]
		.flatMap(finalRepeat)
		.sort((a, b) => endOf(b).localeCompare(endOf(a)));
}

export const EVENT_SERIES_TWINS: TwinRule<CalendarEvent> = {
	idOf: seriesIdOf,
	likenessOf: ({ title, allDay, startTime, repeat, anchor, firstDay }) =>
		repeat === "none" ? null : likeness(title, allDay, startTime, datesKey(repeat, anchor ?? firstDay)),
};

export const SINGLE_EVENT_TWINS: TwinRule<CalendarEvent> = {
	idOf: ({ id }) => id,
	likenessOf: (event) =>
		isInSeries(event) ? null : likeness(event.title, event.allDay ? event.firstDay : instantOf(event.start)),
};

const endOf = ({ lastDay }: CalendarEvent): Day => lastDay ?? "9999-12-31";

const covers = (repeat: CalendarEvent, day: Day): boolean => repeat.firstDay <= day && day <= endOf(repeat);

function joinEvent(ours: Part, theirs: Part): Part {
	const event = later(ours, theirs);
	return ours.id === theirs.id ? event : { ...event, notes: bothNotes(ours.notes, theirs.notes) };
}

/** As an edit of "this and later ones" would have it: the later change keeps its days, and ends what began before it. */
function sharingOutDays(repeats: Part[], sides: Sides<Part>): Part[] {
	const has = (side: Part[], { id, firstDay, lastDay }: Part): boolean =>
		side.some((own) => own.id === id && own.firstDay === firstDay && own.lastDay === lastDay);
	const standing: Part[] = [];

	for (const repeat of [...repeats].sort((a, b) => b.changedAt - a.changedAt)) {
		const [taken] = standing
			.filter((other) => covers(other, repeat.firstDay) || covers(repeat, other.firstDay))
			.filter((other) => !Object.values(sides).some((side) => has(side, other) && has(side, repeat)))
			.map(({ firstDay }) => firstDay)
			.sort();
		if (taken === undefined || taken > repeat.firstDay)
			standing.push(taken ? { ...repeat, lastDay: shiftDay(taken, -1) } : repeat);
	}
	return standing;
}

/** A day that was left out on either side stays out, unless a later repeat was started on that very day. */
function withAllSkips(repeat: Part, exceptions: Part[], { ours, theirs }: Sides<Part>): Part {
	const counts = (part: Part, day: Day): boolean =>
		day !== repeat.firstDay || part.id === repeat.id || part.changedAt > repeat.changedAt;
	const days = [
		...[...ours, ...theirs].flatMap((part) => part.skipped.filter((day) => counts(part, day))),
		...exceptions.flatMap(({ standsFor }) => standsFor ?? []),
	];
	return {
		...repeat,
		skipped: [...new Set([...repeat.skipped, ...days.filter((day) => nextDay(repeat, day) === day)])],
	};
}

/** A series' joined rows, so that no day shows twice. */
function joinParts(parts: Part[], sides: Sides<Part>): Part[] {
	if (sides.ours.length === 0 || sides.theirs.length === 0) return parts;

	const exceptions = joinByPlace(
		parts.filter((part) => !isRepeating(part)),
		sides,
		({ standsFor }) => standsFor,
		joinEvent,
	);
	const repeats = sharingOutDays(parts.filter(isRepeating), sides).map((repeat) =>
		withAllSkips(repeat, exceptions, sides),
	);

	function handOver(exception: Part): Part {
		const owners = repeats.filter((repeat) => exception.standsFor !== null && covers(repeat, exception.standsFor));
		const [owner] = owners.some(({ id }) => id === exception.repeatId) ? [] : owners;
		return owner ? { ...exception, repeatId: owner.id } : exception;
	}
	return [...repeats, ...exceptions.map(handOver)];
}

/** The backup's rows under the series ids of their twins, and each twin's final repeat with the notes of both. */
function asOneSeries({ ours, theirs }: Sides<Part>, twins: Renames): Sides<Part> {
	const moved = theirs.map((part) => ({ ...part, seriesId: twins.get(seriesIdOf(part)) ?? part.seriesId }));
	const partsOf = sidesBy({ ours, theirs: moved }, seriesIdOf);
	const notes = new Map<Part, string | null>();

	for (const seriesId of twins.values()) {
		const {
			ours: [own],
			theirs: [other],
		} = onBothSides(partsOf(seriesId), finalRepeat);
		if (own && other && own.id !== other.id) notes.set(latestFirst(own, other)[0], bothNotes(own.notes, other.notes));
	}
	return onBothSides({ ours, theirs: moved }, (parts) =>
		parts.map((part) => ({ ...part, notes: notes.get(part) ?? part.notes })),
	);
}

export function joinEvents(read: Copies<CalendarEvent>, twins: Record<"series" | "singles", Renames>): Part[] {
	const sides = asOneSeries(read, twins.series);
	const sidesOf = sidesBy(sides, seriesIdOf);
	const events = joinById(sides, joinEvent, twins.singles);

	return [...groupedBy(events, seriesIdOf)].flatMap(([seriesId, parts]) =>
		parts.some(isInSeries) ? joinParts(parts, sidesOf(seriesId)) : parts,
	);
}
