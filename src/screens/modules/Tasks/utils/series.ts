import type { Day, Timestamp } from "@/types/time";
import { daysBetween, shiftDay } from "@/utils/days";
import { occurrenceId } from "@/utils/occurrenceId";
import { scheduledOnOrAfter, shortestGap } from "@/utils/repeats";
import type { Occurrence, Series, Task } from "../types";
import { unticked } from "./steps";

const UNFOLDED: Pick<Task, "isFolded" | "owedBefore"> = { isFolded: false, owedBefore: [] };

export const OPEN = { done: false, doneAt: null, missed: false, ...UNFOLDED } as const;

export const MISSED = { ...OPEN, missed: true } as const;

export const ONE_OFF = {
	repeat: "none",
	seriesId: null,
	anchor: null,
	standsFor: null,
	missed: false,
	followsMiss: false,
	...UNFOLDED,
} as const;

export const isOccurrence = (task: Task): task is Occurrence => task.seriesId !== null;

export const isOpen = (task: Task): boolean => !task.done && !task.missed;

export const isMoved = (task: Occurrence): boolean => task.dueDate !== task.standsFor;

export const isOverdue = (task: Task, today: Day): task is Task & { dueDate: Day } =>
	isOpen(task) && task.dueDate !== null && task.dueDate < today;

/** Open only because its repeat said so, and not yet due: it can be taken away and made again. */
export const isForeseen = (task: Occurrence, today: Day): boolean =>
	isOpen(task) && !isMoved(task) && task.dueDate > today;

export const ticked = <Kind extends Task>(task: Kind, doneAt: Timestamp): Kind => ({
	...task,
	...OPEN,
	done: true,
	doneAt,
	lastTickAt: doneAt,
	updatedAt: doneAt,
});

/** A repeat that never comes twice within a week keeps what is unfinished. */
export const staysOwed = ({ repeat }: Occurrence): boolean => shortestGap(repeat) >= 7;

export function hasLapsed(task: Occurrence, today: Day): boolean {
	const { repeat, anchor, dueDate, standsFor } = task;
	const lastChance = dueDate > standsFor ? dueDate : standsFor;
	return lastChance < today && !staysOwed(task) && scheduledOnOrAfter(repeat, anchor, shiftDay(lastChance, 1)) <= today;
}

export const inDueOrder = (tasks: readonly Occurrence[]): Occurrence[] =>
	[...tasks].sort((a, b) => (a.dueDate + a.standsFor + a.id < b.dueDate + b.standsFor + b.id ? -1 : 1));

/** What a repeat's later occurrences are copied from. A repeat without one has been stopped. */
export function templateOf({ occurrences }: Series): Occurrence | undefined {
	const open = inDueOrder(occurrences.filter(isOpen));
	return open.filter((task) => !isMoved(task)).at(-1) ?? open.at(-1);
}

/** The dates that get no new occurrence. */
export function takenDates({ occurrences, skipped }: Series): Set<Day> {
	return new Set([...skipped, ...occurrences.map(({ standsFor }) => standsFor)]);
}

export function freeDateAfter({ repeat, anchor }: Occurrence, day: Day, taken: ReadonlySet<Day>): Day {
	let date = day;
	do date = scheduledOnOrAfter(repeat, anchor, shiftDay(date, 1));
	while (taken.has(date));
	return date;
}

/** It keeps `createdAt`, so that a routine stands in the same order each day. */
export function occurrenceOn(date: Day, template: Occurrence): Occurrence {
	const id = occurrenceId(template.seriesId, date);
	return {
		...template,
		...OPEN,
		id,
		dueDate: date,
		standsFor: date,
		followsMiss: false,
		lastTickAt: null,
		steps: unticked(template.steps),
	};
}

/** The occurrence that a repeat has on a day without a record of it: one that is to come, or yesterday's if it passed unseen. */
export function unrecordedOn(day: Day, series: Series, today: Day): Occurrence[] {
	const template = templateOf(series);
	if (!template || daysBetween(day, today) > 1) return [];
	if (scheduledOnOrAfter(template.repeat, template.anchor, day) !== day || takenDates(series).has(day)) return [];
	return day < today && staysOwed(template) ? [] : [{ ...occurrenceOn(day, template), missed: day < today }];
}
