import { create } from "zustand";
import { commit, defineTable, onCommit } from "@/database";
import type { Settings } from "./types";

const settingsTable = defineTable<Settings>("settings", {
	id: "plain",
	waterGoalMl: "plain",
	sleepGoalH: "plain",
	activityGoalMin: "plain",
	targetKg: "plain",
	weekStart: "plain",
	units: "plain",
});

const useStored = create<{ settings?: Settings }>(() => ({}));

export async function loadSettings(): Promise<void> {
	const [settings] = await settingsTable.select("WHERE id = 'settings'");
	useStored.setState({ settings });
}

onCommit((hasChanged) => (hasChanged(settingsTable.name) ? loadSettings() : undefined));

export function useSettings(): Settings {
	const { settings } = useStored();
	if (!settings) throw new Error("The settings are not loaded");
	return settings;
}

export function saveSettings(settings: Settings): Promise<void> {
	return commit(settingsTable.put(settings));
}
