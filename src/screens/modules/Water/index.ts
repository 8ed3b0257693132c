export { default as Hydration } from "./components/Hydration";
export { DAILY_WATER } from "./database";
export { hydrationOf, type WaterProgress } from "./utils/hydration";
export { default as WaterEditor } from "./screens/WaterEditor";
