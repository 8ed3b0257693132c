export { default as DayTasks } from "./components/DayTasks";
export { default as FilteredTasks } from "./components/FilteredTasks";
export { default as TaskFilters } from "./components/TaskFilters";
export { DAILY_TASKS } from "./database";
export { default as TaskEditor } from "./screens/TaskEditor";
export type { TaskFilter } from "./types";
export { useHasTasks } from "./useHasTasks";
