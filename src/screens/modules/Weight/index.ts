export { default as WeightCard } from "./components/WeightCard";
export { DAILY_WEIGHT } from "./database";
export { default as WeightEditor } from "./screens/WeightEditor";
