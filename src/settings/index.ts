export { goalsOn } from "./goals";
export { loadPreferences, remember, usePreferences } from "./preferences";
export { settingsRecords } from "./records";
export { currentSettings, saveSettings, SETTINGS, useIsTracked, useSettings } from "./store";
export { isTracked, TRACKING } from "./tracking";
export type { DailyGoals, Settings, SettingsHistory, Trackable } from "./types";
export { clearLeftovers, onWipe, wipeRecords } from "./wipe";
