export { DAILY_SLEEP } from "./database";
export { SLEEP_RECORDS } from "./records";
export { default as SleepEditor } from "./screens/SleepEditor";
