export { goalsOn } from "./goals";
export { loadPreferences, remember, usePreferences } from "./preferences";
export { changedSettings, saveSettings, SETTINGS, useSettings } from "./store";
export type { DailyGoals, PastGoals, Settings, SettingsHistory } from "./types";
export { clearLeftovers, onWipe, wipeRecords } from "./wipe";
