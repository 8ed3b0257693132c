/** The route of each health metric's form. */
export const EDITORS = {
	mood: "MoodEditor",
	sleep: "SleepEditor",
	activity: "ActivityEditor",
	weight: "WeightEditor",
	water: "WaterEditor",
} as const;

export type Metric = keyof typeof EDITORS;

export const METRICS = Object.keys(EDITORS) as Metric[];

export const PLAIN_METRICS = METRICS.filter((metric) => metric !== "mood");
