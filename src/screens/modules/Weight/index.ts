export { default as WeightCard } from "./components/WeightCard";
export { default as WeightTrend } from "./components/WeightTrend";
export { weightsBetween } from "./database";
export { default as WeightEditor } from "./screens/WeightEditor";
