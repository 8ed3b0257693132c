import { showDay, showNearDay, showRepeat, showTime, t } from "@/i18n";
import type { Day } from "@/types/time";
import { daysBetween } from "@/utils/days";
import { COUNT_LIMIT } from "./database";
import type { Task, TaskList } from "./types";
import { isDayList, listOf } from "./utils/lists";
import { isOpen, isOverdue } from "./utils/series";

export const showCount = (count: number): string => (count >= COUNT_LIMIT ? `${COUNT_LIMIT - 1}+` : String(count));

function showDueDate(task: Task, today: Day, list: TaskList): string | null {
	const { dueDate } = task;
	if (isDayList(list)) {
		if (dueDate === list) return null;
		return dueDate ? t("tasks.movedTo", { day: showDay(dueDate, "medium", today) }) : t("tasks.dateRemoved");
	}
	// Only these two mix today's tasks with others under one heading.
	return dueDate === null || isOverdue(task, today) || (dueDate === today && list !== "done" && list !== "search")
		? null
		: showNearDay(dueDate, today);
}

/** Undefined unless it, or an earlier one in its row, is late. */
export function showLateness(task: Task, today: Day): string | undefined {
	const [oldest] = task.owedBefore;
	if (oldest)
		return t("tasks.owed", { shown: showCount(task.owedBefore.length + 1), day: showDay(oldest, "short", today) });
	return isOverdue(task, today) ? t("tasks.overdueBy", { count: daysBetween(task.dueDate, today) }) : undefined;
}

/** What follows the lateness under a row's title. It may be empty. */
export function showDetails(task: Task, today: Day, list: TaskList): string {
	const parts = [
		showDueDate(task, today, list),
		task.dueTime && showTime(task.dueTime),
		task.priority !== "medium" && t(`tasks.priorityOf.${task.priority}`),
		task.repeat !== "none" && showRepeat(task.repeat),
		task.missed && isDayList(list) && list < today && t("tasks.missed"),
		task.followsMiss && isOpen(task) && !isDayList(list) && t("tasks.lastMissed"),
	];
	return parts.filter(Boolean).join(" · ");
}

/** The list where a task can be found. */
export function placeOfTask(task: Task, today: Day): string {
	const { dueDate, missed, isFolded } = task;
	const home = listOf(task, today);
	const onItsDay = (name: string): string => (dueDate ? `${name} · ${showNearDay(dueDate, today)}` : name);
	if (missed || (isFolded && home === "upcoming")) return onItsDay(t("plan.calendar"));
	if (home === "upcoming") return onItsDay(t("tasks.filters.upcoming"));
	return isOverdue(task, today) && !isFolded ? t("tasks.overdue") : t(`tasks.filters.${home}`);
}
