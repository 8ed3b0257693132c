export { DAILY_ACTIVITY } from "./database";
export { default as ActivityEditor } from "./screens/ActivityEditor";
