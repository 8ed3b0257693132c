export { default as WeekGoals } from "./components/WeekGoals";
export { default as GoalEditor } from "./screens/GoalEditor";
