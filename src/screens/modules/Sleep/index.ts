export { default as SleepCard } from "./components/SleepCard";
export { DAILY_SLEEP } from "./database";
export { default as SleepEditor } from "./screens/SleepEditor";
