import type { WeeklyGoal } from "../types";

export type Count = Pick<WeeklyGoal, "progress" | "target" | "unit">;

export const isReached = ({ progress, target }: Count): boolean => progress >= target;
