import type { Day } from "@/types/time";

/** `weekStart` is the Monday of its ISO week, whatever day the user's week starts on. */
export type WeeklyGoal = {
	id: string;
	title: string;
	weekStart: Day;
	target: number;
	progress: number;
	unit: string | null;
};

declare module "@/types/routes" {
	interface Routes {
		/** `date` is a day in the week that a new goal starts in. */
		GoalEditor: { date: Day; id?: string };
	}
}
