import type { Day, Time, Timestamp } from "@/types/time";

export const PRIORITIES = ["high", "medium", "low"] as const;

export type Task = {
	id: string;
	title: string;
	notes: string | null;
	dueDate: Day | null;
	dueTime: Time | null;
	priority: (typeof PRIORITIES)[number];
	done: boolean;
	doneAt: Timestamp | null;
	createdAt: Timestamp;
	updatedAt: Timestamp;
};

export const TASK_FILTERS = ["today", "upcoming", "undated", "done"] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

declare module "@/types/routes" {
	interface Routes {
		/** `dueDate` is where a new task starts. */
		TaskEditor: { id?: string; dueDate?: Day };
	}
}
