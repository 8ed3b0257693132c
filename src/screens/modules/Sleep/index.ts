export { DAILY_SLEEP } from "./database";
export { default as SleepEditor } from "./screens/SleepEditor";
