import type { Day } from "@/types/time";

/** `weekStart` is the Monday of its ISO week, whatever day the user's week starts on. */
export type WeeklyGoal = {
	id: string;
	title: string;
	weekStart: Day;
	target: number;
	progress: number;
	unit: string | null;
	everyWeek: boolean;
	/** Shared by the weeks of one goal. */
	seriesId: string | null;
	/** Whether a later week has taken over. Only the latest week says if the goal goes on. */
	carried: boolean;
};

declare module "@/types/routes" {
	interface Routes {
		/** `date` is a day in the week that a new goal starts in. */
		GoalEditor: { date: Day; id?: string };
	}
}
