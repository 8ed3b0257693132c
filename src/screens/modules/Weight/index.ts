export { DAILY_WEIGHT } from "./database";
export { WEIGHT_RECORDS } from "./records";
export { default as WeightEditor } from "./screens/WeightEditor";
