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

/** The first `room` open tasks, in their order. Ticked ones fill what room is left, and one that `isHeld` shows in any case. */
export function shownAmong(tasks: readonly Task[], room: number, isHeld: (task: Task) => boolean): Task[] {
	const shown = new Set([...tasks.filter(({ done }) => !done).slice(0, room), ...tasks.filter(isHeld)]);
	for (const task of tasks) if (shown.size < room) shown.add(task);
	return tasks.filter((task) => shown.has(task));
}
