export { default as WeekGoals } from "./components/WeekGoals";
export { goalsOfWeek } from "./database";
export { default as GoalEditor } from "./screens/GoalEditor";
