import type { Day, WeekStart } from "@/types/time";
import type { Units } from "@/utils/units";

export type DailyGoals = { waterGoalMl: number; sleepGoalH: number; activityGoalMin: number; targetKg: number | null };

/** The goals that held before the day in `id`, back to the previous such record. */
export type PastGoals = DailyGoals & { id: Day };

export type Trackable = "sleep" | "activity" | "weight" | "water" | "fasting" | "score";

export type TrackingField = `tracks${Capitalize<Trackable>}`;

export type Settings = DailyGoals &
	Record<TrackingField, boolean> & { id: "settings"; weekStart: WeekStart; units: Units };

/** `pastGoals` is oldest first. */
export type SettingsHistory = Settings & { pastGoals: PastGoals[] };
