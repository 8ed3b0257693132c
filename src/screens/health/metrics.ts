/** Each health metric, with the route of its form. */
export const METRICS = [
	{ metric: "mood", route: "MoodEditor" },
	{ metric: "sleep", route: "SleepEditor" },
	{ metric: "activity", route: "ActivityEditor" },
	{ metric: "weight", route: "WeightEditor" },
	{ metric: "water", route: "WaterEditor" },
] as const;

export type Metric = (typeof METRICS)[number]["metric"];
