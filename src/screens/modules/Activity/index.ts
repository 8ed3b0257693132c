export { default as ActivityCard } from "./components/ActivityCard";
export { DAILY_ACTIVITY } from "./database";
export { default as ActivityEditor } from "./screens/ActivityEditor";
