import { inSteps, MASS, VOLUME, type Units } from "@/utils/units";
import type { DayFacts } from "./facts";

/** The parts of a day that have something to reach. */
export type GoalPart = "sleep" | "water" | "activity" | "tasks";

/** Whole minutes, tasks, or steps of the user's unit of water. */
export type Progress = { amount: number; goal: number };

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
		water: water && { amount: water.total, goal: water.goal },
		activity: activity && { amount: activity.minutes, goal: goals.activityGoalMin },
		tasks: tasks.due > 0 ? { amount: tasks.done, goal: tasks.due } : undefined,
	};
}

export function isMet(progress: Progress | undefined): boolean {
	return progress !== undefined && progress.amount >= progress.goal;
}

/** A target may lie above or below, so only a weight that reads as the target itself has reached it. */
export function isOnTarget(kg: number | undefined, targetKg: number | null, units: Units): boolean {
	return kg !== undefined && targetKg !== null && inSteps(kg, MASS[units]) === inSteps(targetKg, MASS[units]);
}
