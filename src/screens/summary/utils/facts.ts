import type { Day, Timestamp } from "@/types/time";
import type { Fraction } from "@/utils/fraction";
import { dayOf, timeOf } from "@/utils/timestamps";

/** What was logged for one day. A figure is undefined where the day has no entry for it. */
export type DayFacts = {
	sleepMin: number | undefined;
	waterMl: number | undefined;
	activityMin: number | undefined;
	/** The unrounded daily average. */
	mood: Fraction | undefined;
	tasks: { due: number; done: number };
	kg: number | undefined;
	/** The weights of the days before that it is compared with. */
	kgBefore: number[];
	isEveningOrPast: boolean;
};

export type DailyGoals = { sleepGoalH: number; waterGoalMl: number; activityGoalMin: number };

export const WEIGHT_WINDOW_DAYS = 7;

export function isEveningOrPast(date: Day, now: Timestamp): boolean {
	return `${dayOf(now)} ${timeOf(now)}` >= `${date} 18:00`;
}
