import type { Day, Time, Timestamp } from "@/types/time";
import type { Alert } from "@/utils/alerts";
import type { Repeat, Repeating } from "@/utils/repeats";

export const PRIORITIES = ["high", "medium", "low"] as const;

type Priority = (typeof PRIORITIES)[number];

/** One line of a checklist. Its id is unique within its task. */
export type Step = { id: number; text: string; done: boolean };

export type Task = {
	id: string;
	title: string;
	notes: string | null;
	steps: Step[];
	dueDate: Day | null;
	dueTime: Time | null;
	priority: Priority;
	done: boolean;
	doneAt: Timestamp | null;
	/** It outlasts an untick, which is how a restore tells one from a copy that never knew of the tick. */
	lastTickAt: Timestamp | null;
	createdAt: Timestamp;
	updatedAt: Timestamp;
	alert: Alert;
	repeat: Repeat;
	/** Shared by the occurrences of one repeat. */
	seriesId: string | null;
	/** The day that the repeat's dates are counted from. */
	anchor: Day | null;
	/** The repeat's date that it stands for. It differs from `dueDate` once this one alone has been moved. */
	standsFor: Day | null;
	/** Closed unfinished: it lapsed, or the user let it go. */
	missed: boolean;
	followsMiss: boolean;
	/** Open, but in no list except its day's: another occurrence's row speaks for the repeat. */
	isFolded: boolean;
	/** The dates of the earlier ones that are still owed and folded into this one's row, oldest first. */
	owedBefore: Day[];
};

/** One task of a repeat. */
export type Occurrence = Task & { repeat: Repeating; seriesId: string } & Record<
		"anchor" | "standsFor" | "dueDate",
		Day
	>;

/** A repeat without its history: its open occurrences, and all else from the earliest of those, or yesterday, on. */
export type Series = { occurrences: Occurrence[]; skipped: Day[] };

/** A date that its repeat leaves out. */
export type TaskSkip = { id: string; seriesId: string; date: Day };

/** A past day that a task was moved away from. It counts there as it stood. */
export type TaskMove = { id: string; taskId: string; seriesId: string | null; date: Day; wasDone: boolean };

export const TASK_FILTERS = ["today", "upcoming", "undated", "done"] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

/** Where a task's row stands: in one of Plan's filters, among search results, or under a day in Calendar. Undefined is Today. */
export type TaskList = TaskFilter | "search" | Day | undefined;

declare module "@/types/routes" {
	interface Routes {
		/** `dueDate` is where a new task starts. With an `id`, it is a date of that task's repeat that has no record yet. */
		TaskEditor: { id?: string; dueDate?: Day };
	}
}
