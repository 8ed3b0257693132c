export { default as SleepCard } from "./components/SleepCard";
export { default as SleepTrend } from "./components/SleepTrend";
export { sleepTotals } from "./database";
export { default as SleepEditor } from "./screens/SleepEditor";
