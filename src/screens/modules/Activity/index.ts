export { default as ActivityCard } from "./components/ActivityCard";
export { default as ActivityTrend } from "./components/ActivityTrend";
export { activityTotals } from "./database";
export { default as ActivityEditor } from "./screens/ActivityEditor";
