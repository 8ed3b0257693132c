import type { Timestamp } from "@/types/time";
import { checkAll, Problem, type Checked } from "@/utils/problems";
import { readDay, readTime } from "@/utils/readMoment";
import { NOTE_LIMIT, readOptionalText, readText, TITLE_LIMIT } from "@/utils/readText";
import type { Task } from "../types";

export type TaskDraft = Pick<Task, "id" | "priority"> & Record<"title" | "notes" | "dueDate" | "dueTime", string>;

export function taskDraftOf(id: string, task: Partial<Task>): TaskDraft {
	const { title, notes, dueDate, dueTime, priority = "medium" } = task;
	return { id, title: title ?? "", notes: notes ?? "", dueDate: dueDate ?? "", dueTime: dueTime ?? "", priority };
}

export function checkTask(draft: TaskDraft, now: Timestamp, saved?: Task): Checked<Task> {
	const { dueDate, dueTime } = draft;
	const time = dueDate === "" ? new Problem("timeNeedsDate") : readTime(dueTime);
	return checkAll({
		...draft,
		title: readText(draft.title, TITLE_LIMIT),
		notes: readOptionalText(draft.notes, NOTE_LIMIT),
		dueDate: dueDate === "" ? null : readDay(dueDate),
		dueTime: dueTime === "" ? null : time,
		done: saved?.done ?? false,
		doneAt: saved?.doneAt ?? null,
		createdAt: saved?.createdAt ?? now,
		updatedAt: now,
	});
}
