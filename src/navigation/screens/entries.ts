import { ActivityEditor } from "@/screens/modules/Activity";
import { SleepEditor } from "@/screens/modules/Sleep";
import { WaterEditor } from "@/screens/modules/Water";
import { WeightEditor } from "@/screens/modules/Weight";
import type { Pushed } from "./pushed";

export const entries = {
	SleepEditor: { title: "sleep.title", area: "sleep", screen: () => SleepEditor },
	ActivityEditor: { title: "activity.title", area: "activity", screen: () => ActivityEditor },
	WeightEditor: { title: "weight.title", area: "weight", screen: () => WeightEditor },
	WaterEditor: { title: "water.title", area: "water", screen: () => WaterEditor },
} satisfies Partial<Pushed>;
