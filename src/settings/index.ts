export { goalsOn } from "./goals";
export { loadPreferences, remember, usePreferences } from "./preferences";
export { settingsRecords } from "./records";
export { saveSettings, SETTINGS, useSettings } from "./store";
export type { DailyGoals, Settings, SettingsHistory } from "./types";
export { clearLeftovers, onWipe, wipeRecords } from "./wipe";
