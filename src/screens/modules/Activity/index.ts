export { DAILY_ACTIVITY } from "./database";
export { ACTIVITY_RECORDS } from "./records";
export { default as ActivityEditor } from "./screens/ActivityEditor";
