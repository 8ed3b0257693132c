export { default as TodayGoals } from "./components/TodayGoals";
export { default as WeekGoals } from "./components/WeekGoals";
export { goalsOfWeek, goalTable } from "./database";
export { default as GoalEditor } from "./screens/GoalEditor";
export { startWeekGoals } from "./writes";
