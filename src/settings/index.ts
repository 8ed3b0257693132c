export { forgetPreferences, loadPreferences, remember, usePreferences } from "./preferences";
export { loadSettings, saveSettings, useSettings } from "./store";
export type { Settings } from "./types";
