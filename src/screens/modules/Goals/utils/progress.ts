import { percentOf } from "@/utils/percent";
import type { WeeklyGoal } from "../types";

export type Count = Pick<WeeklyGoal, "progress" | "target" | "unit">;

export const isReached = ({ progress, target }: Count): boolean => progress >= target;

export const percentReached = ({ progress, target }: Count): number => Math.min(percentOf(progress, target), 100);
