import type { WeekStart } from "@/types/time";
import type { Units } from "@/utils/units";

export type Settings = {
	id: "settings";
	waterGoalMl: number;
	sleepGoalH: number;
	activityGoalMin: number;
	targetKg: number | null;
	weekStart: WeekStart;
	units: Units;
};
