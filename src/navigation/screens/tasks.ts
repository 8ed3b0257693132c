import { GoalEditor } from "@/screens/modules/Goals";
import { TaskEditor } from "@/screens/modules/Tasks";
import type { Pushed } from "./pushed";

export const tasks = {
	TaskEditor: { title: "tasks.one", area: "plan", screen: () => TaskEditor },
	GoalEditor: { title: "goals.one", area: "plan", screen: () => GoalEditor },
} satisfies Partial<Pushed>;
