import type { WaterProgress } from "@/screens/modules/Water";
import { percentOf } from "@/utils/percent";
import { inSteps, MASS, VOLUME, type Units } from "@/utils/units";
import type { DayFacts } from "./facts";

/** The parts of a day that have something to reach. */
export type GoalPart = "sleep" | "water" | "activity" | "tasks";

/** Whole minutes, tasks, or steps of the user's unit of water. */
export type Progress = { amount: number; goal: number; asEntered?: WaterProgress["asEntered"] };

const sleepGoalMin = ({ goals }: DayFacts): number => Math.round(goals.sleepGoalH * 60);

/** The goal that held on a day, logged or not. */
export function goalOn(part: Exclude<GoalPart, "tasks">, facts: DayFacts, units: Units): number {
	if (part === "water") return inSteps(facts.goals.waterGoalMl, VOLUME[units]);
	return part === "sleep" ? sleepGoalMin(facts) : facts.goals.activityGoalMin;
}

/** Undefined for a part without data. */
export function progressOn(facts: DayFacts): Record<GoalPart, Progress | undefined> {
	const { sleep, water, activity, tasks, goals } = facts;
	return {
		sleep: sleep && { amount: sleep.minutes, goal: sleepGoalMin(facts) },
		water,
		activity: activity && { amount: activity.minutes, goal: goals.activityGoalMin },
		tasks: tasks.due > 0 ? { amount: tasks.done, goal: tasks.due } : undefined,
	};
}

export function isMet(progress: Progress | undefined): boolean {
	return progress !== undefined && progress.amount >= progress.goal;
}

/** The figures that a percentage, a score or a note comes from, whatever units are shown. */
export const asJudged = (progress: Progress): Progress => progress.asEntered ?? progress;

export function percentDone(progress: Progress | undefined): number {
	return progress ? percentOf(asJudged(progress).amount, asJudged(progress).goal) : 0;
}

/** A target may lie above or below, so only a weight that reads as the target, in its own units, has reached it. */
export function isOnTarget({ kg, units }: { kg: number; units: Units }, targetKg: number | null): boolean {
	return targetKg !== null && inSteps(kg, MASS[units]) === inSteps(targetKg, MASS[units]);
}
