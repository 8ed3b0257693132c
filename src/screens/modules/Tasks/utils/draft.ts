import type { Day, Timestamp } from "@/types/time";
import { checkAll, Problem, type Checked } from "@/utils/problems";
import { readDay, readTime } from "@/utils/readMoment";
import { readRepeat, repeatDraftOf, type RepeatDraft } from "@/utils/readRepeat";
import { NOTE_LIMIT, readOptionalText, readText, TITLE_LIMIT } from "@/utils/readText";
import type { Task } from "../types";
import { isOccurrence, isOpen, ONE_OFF, OPEN } from "./series";
import { readSteps, type StepsDraft } from "./steps";

export type TaskDraft = Pick<Task, "id" | "priority" | "done" | "alert"> & {
	repeat: RepeatDraft;
	steps: StepsDraft;
} & Record<"title" | "notes" | "dueDate" | "dueTime", string>;

export function blankTask(id: string, dueDate: Day | null, now: Timestamp): Task {
	const details = { title: "", notes: null, dueTime: null, priority: "medium", alert: null } as const;
	return { id, dueDate, createdAt: now, updatedAt: now, lastTickAt: null, steps: [], ...details, ...OPEN, ...ONE_OFF };
}

export function taskDraftOf({
	id,
	title,
	notes,
	dueDate,
	dueTime,
	priority,
	done,
	repeat,
	alert,
	steps,
}: Task): TaskDraft {
	const texts = { title, notes: notes ?? "", dueDate: dueDate ?? "", dueTime: dueTime ?? "" };
	return { id, priority, done, repeat: repeatDraftOf(repeat), alert, steps: { list: steps, typed: "" }, ...texts };
}

/** A repeat needs a date. A closed occurrence that loses its own leaves the repeat. */
function readDueDate({ dueDate, repeat }: TaskDraft, from: Task): Day | null | Problem {
	if (dueDate !== "") return readDay(dueDate);
	return repeat.choice === "none" || (isOccurrence(from) && !isOpen(from)) ? null : new Problem("required");
}

export function checkTask(draft: TaskDraft, from: Task): Checked<Task> {
	const { dueDate, dueTime } = draft;
	const time = dueDate === "" ? new Problem("timeNeedsDate") : readTime(dueTime);
	return checkAll({
		...from,
		...draft,
		title: readText(draft.title, TITLE_LIMIT),
		notes: readOptionalText(draft.notes, NOTE_LIMIT),
		steps: readSteps(draft.steps),
		repeat: readRepeat(draft.repeat),
		dueDate: readDueDate(draft, from),
		dueTime: dueTime === "" ? null : time,
		alert: dueDate === "" ? null : draft.alert,
	});
}
