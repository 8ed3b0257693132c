import type { Day, Timestamp } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { occurrenceId } from "@/utils/occurrenceId";
import { scheduledOnOrAfter, scheduledOnOrBefore } from "@/utils/repeats";
import { instantOf } from "@/utils/timestamps";
import type { Occurrence, Task } from "../types";

export const OPEN = { done: false, doneAt: null, missed: false } as const;

export const ONE_OFF = { repeat: "none", seriesId: null, anchor: null, missed: false, followsMiss: false } as const;

export const isOccurrence = (task: Task): task is Occurrence => task.seriesId !== null;

export const isOpen = (task: Task): boolean => !task.done && !task.missed;

export const isOverdue = (task: Task, today: Day): task is Task & { dueDate: Day } =>
	isOpen(task) && task.dueDate !== null && task.dueDate < today;

/** The repeat's first date after a day, passing over those that `taken` already has an occurrence on. */
export function dateAfter(task: Occurrence, day: Day, taken: readonly Day[] = []): Day {
	const next = scheduledOnOrAfter(task.repeat, task.anchor, shiftDay(day, 1));
	return taken.includes(next) ? dateAfter(task, next, taken) : next;
}

/** Whether the repeat's next date has arrived. */
export function hasLapsed(task: Occurrence, today: Day): boolean {
	return dateAfter(task, task.dueDate) <= today;
}

/** The earliest day that the next occurrence can fall on. Dates that passed unseen get none. */
export function earliestNext(task: Occurrence, today: Day): Day {
	const next = dateAfter(task, task.dueDate);
	const latest = scheduledOnOrBefore(task.repeat, task.anchor, today);
	return latest !== null && latest > next ? latest : next;
}

/** It keeps `createdAt`, so that a routine stands in the same order each day. */
export function successorOf(task: Occurrence, today: Day, taken: readonly Day[], now: Timestamp): Occurrence {
	const dueDate = dateAfter(task, shiftDay(earliestNext(task, today), -1), taken);
	const id = occurrenceId(task.seriesId, dueDate);
	return { ...task, ...OPEN, id, dueDate, followsMiss: task.missed, updatedAt: now };
}

/** An earlier occurrence in the open one's place, with the details of whichever was edited last. */
export function inPlaceOf(open: Occurrence, task: Occurrence): Occurrence {
	const { id, dueDate, followsMiss } = task;
	const latest = instantOf(task.updatedAt) > instantOf(open.updatedAt) ? task : open;
	return { ...latest, id, dueDate, followsMiss, repeat: open.repeat, anchor: open.anchor };
}

/** An edited task with its place in a repeat. A new date or repeat counts from that date; `newSeriesId` starts one. */
export function rescheduled(before: Task, after: Task, newSeriesId: string): Task {
	if (after.dueDate === before.dueDate && after.repeat === before.repeat) return after;
	const isHistory = isOccurrence(before) && !isOpen(before);
	if (after.repeat === "none" || isHistory) return { ...after, ...ONE_OFF };
	return { ...after, seriesId: before.seriesId ?? newSeriesId, anchor: after.dueDate };
}
