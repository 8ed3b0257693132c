import type { PlainMetric } from "@/theme";

/** Each health metric, with the route of its form. */
export const METRICS = [
	{ metric: "mood", route: "MoodEditor" },
	{ metric: "sleep", route: "SleepEditor" },
	{ metric: "activity", route: "ActivityEditor" },
	{ metric: "weight", route: "WeightEditor" },
	{ metric: "water", route: "WaterEditor" },
] as const;

export type Metric = (typeof METRICS)[number]["metric"];

export const PLAIN_METRICS = METRICS.filter(
	(entry): entry is typeof entry & { metric: PlainMetric } => entry.metric !== "mood",
);
