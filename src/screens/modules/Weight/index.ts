export { DAILY_WEIGHT } from "./database";
export { default as WeightEditor } from "./screens/WeightEditor";
