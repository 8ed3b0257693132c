import { showNearDay, showRepeat, showTime, t } from "@/i18n";
import type { Day } from "@/types/time";
import { daysBetween } from "@/utils/days";
import { dayOf } from "@/utils/timestamps";
import { COUNT_LIMIT } from "./database";
import type { Task, TaskFilter } from "./types";
import { listOf } from "./utils/lists";
import { isOpen, isOverdue } from "./utils/series";

export const showCount = (count: number): string => (count >= COUNT_LIMIT ? `${COUNT_LIMIT - 1}+` : String(count));

function showDueDate(task: Task, today: Day, list?: TaskFilter): string | null {
	if (isOverdue(task, today)) return null;
	// Only Done mixes today's tasks with others under one heading.
	return task.dueDate === null || (task.dueDate === today && list !== "done") ? null : showNearDay(task.dueDate, today);
}

export function showLateness(dueDate: Day, today: Day): string {
	return t("tasks.overdueBy", { count: daysBetween(dueDate, today) });
}

/** What follows the lateness under a row's title. It may be empty. Without a `list`, the row is on Today. */
export function showDetails(task: Task, today: Day, list?: TaskFilter): string {
	const parts = [
		showDueDate(task, today, list),
		task.dueTime && showTime(task.dueTime),
		task.priority !== "medium" && t(`tasks.priorityOf.${task.priority}`),
		task.repeat !== "none" && showRepeat(task.repeat),
		task.missed && t("tasks.missed"),
		task.followsMiss && isOpen(task) && t("tasks.lastMissed"),
	];
	return parts.filter(Boolean).join(" · ");
}

/** Where a saved task went, unless the `list` in Plan shows it. Without a list, the screen behind is Today. */
export function placeOfTask(task: Task, today: Day, list?: TaskFilter): string | undefined {
	const { dueDate, doneAt } = task;
	const home = listOf(task, today);
	const isOnToday =
		dueDate !== null && (dueDate === today || (dueDate < today && (!doneAt || dayOf(doneAt) === today)));
	if (list ? home === list : isOnToday) return undefined;
	const name = t(`tasks.filters.${home}`);
	return home === "upcoming" && dueDate ? `${name} · ${showNearDay(dueDate, today)}` : name;
}
