import { MoodEditor, MoodTagEditor, MoodTags } from "@/screens/modules/Mood";
import MoodJournal from "@/screens/moodJournal/MoodJournal";
import type { Pushed } from "./pushed";

export const mood = {
	MoodEditor: { title: "mood.title", area: "health", screen: () => MoodEditor },
	MoodHistory: { title: "mood.history", area: "health", screen: () => MoodJournal },
	MoodTags: { title: "moodTags.title", area: "health", screen: () => MoodTags },
	MoodTagEditor: { title: "moodTags.one", area: "health", screen: () => MoodTagEditor },
} satisfies Partial<Pushed>;
