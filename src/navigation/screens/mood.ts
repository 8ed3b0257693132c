import { MoodEditor, MoodHistory } from "@/screens/modules/Mood";
import type { Pushed } from "./pushed";

export const mood = {
	MoodEditor: { title: "mood.title", area: "health", screen: () => MoodEditor },
	MoodHistory: { title: "mood.history", area: "health", screen: () => MoodHistory },
} satisfies Partial<Pushed>;
