import type { Day, Time, Timestamp } from "@/types/time";
import type { Alert } from "@/utils/alerts";
import type { Repeat } from "@/utils/repeats";

export const PRIORITIES = ["high", "medium", "low"] as const;

type Priority = (typeof PRIORITIES)[number];

export type Task = {
	id: string;
	title: string;
	notes: string | null;
	dueDate: Day | null;
	dueTime: Time | null;
	priority: Priority;
	done: boolean;
	doneAt: Timestamp | null;
	createdAt: Timestamp;
	updatedAt: Timestamp;
	alert: Alert;
	repeat: Repeat;
	/** Shared by the occurrences of one repeat. */
	seriesId: string | null;
	/** The day that the repeat's dates are counted from. */
	anchor: Day | null;
	/** Closed unfinished, because the repeat's next date arrived. */
	missed: boolean;
	followsMiss: boolean;
};

/** One task of a repeat. */
export type Occurrence = Task & { repeat: Exclude<Repeat, "none">; seriesId: string; anchor: Day; dueDate: Day };

export const TASK_FILTERS = ["today", "upcoming", "undated", "done"] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

declare module "@/types/routes" {
	interface Routes {
		/** `dueDate` is where a new task starts, and `list` is the one in Plan that the form was opened from. */
		TaskEditor: { id?: string; dueDate?: Day; list?: TaskFilter };
	}
}
