import type { Day } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { scheduledOnOrBefore } from "@/utils/repeats";
import type { Occurrence, Series } from "../types";
import {
	freeDateAfter,
	hasLapsed,
	inDueOrder,
	isForeseen,
	isMoved,
	isOpen,
	MISSED,
	occurrenceOn,
	OPEN,
	staysOwed,
	takenDates,
} from "./series";

/** Bounds what one launch makes, since a wrong clock can be a century ahead. */
const MOST_OWED_AT_ONCE = 120;

/** The free dates from `first` to today. Of a repeat that lapses, only the latest can still be due. */
function arrivedDates(template: Occurrence, first: Day, today: Day, taken: ReadonlySet<Day>): Day[] {
	const { repeat, anchor } = template;
	const dates: Day[] = [];
	let date = scheduledOnOrBefore(repeat, anchor, today);
	const limit = staysOwed(template) ? MOST_OWED_AT_ONCE : 1;
	while (date !== null && date >= first && dates.length < limit) {
		dates.unshift(date);
		date = scheduledOnOrBefore(repeat, anchor, shiftDay(date, -1));
	}
	return dates.filter((each) => !taken.has(each));
}

/** What is owed shares the latest one's row, and the next date shows once nothing stands before it. */
function folded(open: readonly Occurrence[], today: Day): Occurrence[] {
	const sorted = inDueOrder(open);
	const due = sorted.filter(({ dueDate }) => dueDate <= today);
	const earlier = due.length > 1 && due.every(staysOwed) ? due.slice(0, -1) : [];
	return sorted.map((task, index) => ({
		...task,
		isFolded: index < earlier.length || (index > 0 && isForeseen(task, today)),
		owedBefore: index === earlier.length ? earlier.map(({ dueDate }) => dueDate) : [],
	}));
}

/**
 * A running repeat's occurrences as they stand on a day: those that have arrived are made, and those that have lapsed
 * are missed. The dates from today on are always worked out anew, so a clock that was ahead leaves nothing behind.
 */
export function upToDate(series: Series, template: Occurrence, today: Day): Occurrence[] {
	const isMissedEarly = (task: Occurrence): boolean => task.missed && task.dueDate >= today;
	const spare = series.occurrences.filter((task) => isForeseen(task, today) || (isMissedEarly(task) && !isMoved(task)));
	const standing = series.occurrences
		.filter((task) => !spare.includes(task))
		.map((task) => (isMissedEarly(task) ? { ...task, ...OPEN } : task));
	const taken = takenDates({ ...series, occurrences: standing });
	for (const task of spare) taken.delete(task.standsFor);

	function make(date: Day): Occurrence {
		const held = spare.find(({ standsFor }) => standsFor === date);
		return held && isOpen(held) ? held : { ...occurrenceOn(date, template), ...(held && { id: held.id }) };
	}

	const first = template.standsFor < today ? shiftDay(template.standsFor, 1) : today;
	const all = [...standing, ...arrivedDates(template, first, today, taken).map(make)].flatMap((task) => {
		if (!isOpen(task) || !hasLapsed(task, today)) return task;
		// One that never got as far as a list has passed unseen, like the dates after it.
		return task.isFolded && task.id === template.id ? [] : { ...task, ...MISSED };
	});
	const open = all.filter(isOpen);
	const hasTemplate = open.some((task) => !isMoved(task) && task.standsFor >= template.standsFor);
	if (!hasTemplate || spare.some(isOpen)) open.push(make(freeDateAfter(template, today, taken)));
	const unused = spare.filter((task) => task.missed && !open.some(({ id }) => id === task.id));
	return [...all.filter((task) => !isOpen(task)), ...unused, ...folded(open, today)];
}
