export { default as Hydration } from "./components/Hydration";
export { default as WaterCard } from "./components/WaterCard";
export { default as WaterTrend } from "./components/WaterTrend";
export { waterTotals } from "./database";
export { default as WaterEditor } from "./screens/WaterEditor";
