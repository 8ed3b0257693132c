import { isTracked, type Settings } from "@/settings";

/** The route of each health metric's form. */
export const EDITORS = {
	mood: "MoodEditor",
	sleep: "SleepEditor",
	activity: "ActivityEditor",
	weight: "WeightEditor",
	water: "WaterEditor",
} as const;

export type Metric = keyof typeof EDITORS;

/** Those that the owner wants shown, mood first. */
export function trackedMetrics(settings: Settings): Metric[] {
	return (Object.keys(EDITORS) as Metric[]).filter((metric) => isTracked(settings, metric));
}
