/** The emoji that stands for each thing that is measured. Mood has its faces. */
export const METRIC_EMOJI = { sleep: "😴", activity: "🏃", weight: "⚖️", water: "💧", tasks: "✅" } as const;

export type PlainMetric = Exclude<keyof typeof METRIC_EMOJI, "tasks">;

export const FAST_EMOJI = "⏳";
export const GOAL_EMOJI = "🎯";
