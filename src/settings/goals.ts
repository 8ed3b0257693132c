import type { Day } from "@/types/time";
import type { DailyGoals, SettingsHistory } from "./types";

/** The goals that held on a day. */
export function goalsOn(settings: SettingsHistory, day: Day): DailyGoals {
	const { waterGoalMl, sleepGoalH, activityGoalMin, targetKg } =
		settings.pastGoals.find(({ id }) => id > day) ?? settings;
	return { waterGoalMl, sleepGoalH, activityGoalMin, targetKg };
}
