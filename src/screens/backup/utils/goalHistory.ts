import type { DailyGoals, PastGoals } from "@/settings";
import type { Day } from "@/types/time";

/** Days in order, each with the goals that it must keep. */
export type ScoredDays = [Day, DailyGoals][];

export const isSameGoals = (a: DailyGoals, b: DailyGoals): boolean =>
	a.waterGoalMl === b.waterGoalMl &&
	a.sleepGoalH === b.sleepGoalH &&
	a.activityGoalMin === b.activityGoalMin &&
	a.targetKg === b.targetKg;

/** The shortest history that gives each day its goals, and `current` from today on. */
export function historyFor(days: ScoredDays, today: Day, current: DailyGoals): PastGoals[] {
	return days.flatMap(([, goals], index) => {
		const [id, next] = days[index + 1] ?? [today, current];
		return isSameGoals(goals, next) ? [] : { ...goals, id };
	});
}
