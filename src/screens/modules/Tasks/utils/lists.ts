import type { Day } from "@/types/time";
import { isDay, shiftDay } from "@/utils/days";
import type { Task, TaskFilter, TaskList } from "../types";

/** The list in Plan that holds a task. */
export function listOf({ done, dueDate }: Task, today: Day): TaskFilter {
	if (done) return "done";
	if (dueDate === null) return "undated";
	return dueDate > today ? "upcoming" : "today";
}

/** A new task starts where the user is looking. */
export function startingDay(list: TaskFilter, today: Day): Day | undefined {
	return { today, upcoming: shiftDay(today, 1), undated: undefined, done: today }[list];
}

export const isDayList = (list: TaskList): list is Day => list !== undefined && isDay(list);
