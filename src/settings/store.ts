import { commit, defineQuery, defineTable, useQueryResults, type Change } from "@/database";
import type { Day } from "@/types/time";
import { changedFields } from "@/utils/changedFields";
import { shiftDay } from "@/utils/days";
import { goalsOn } from "./goals";
import { isTracked } from "./tracking";
import type { PastGoals, Settings, SettingsHistory, Trackable } from "./types";

const GOAL_COLUMNS = {
	id: "plain",
	waterGoalMl: "plain",
	sleepGoalH: "plain",
	activityGoalMin: "plain",
	targetKg: "plain",
} as const;

export const pastGoalsTable = defineTable<PastGoals>("pastGoals", GOAL_COLUMNS);

export const settingsTable = defineTable<Settings>("settings", {
	...GOAL_COLUMNS,
	weekStart: "plain",
	units: "plain",
	tracksSleep: "flag",
	tracksActivity: "flag",
	tracksWeight: "flag",
	tracksWater: "flag",
	tracksFasting: "flag",
	tracksScore: "flag",
});

/** Stamps each setting on its own, under its field's name. */
export const settingChangeTable = defineTable<{ id: string }>("settingChanges", { id: "plain" });

/** Startup follows this for as long as the app runs. */
export const SETTINGS = defineQuery([settingsTable, pastGoalsTable], async (): Promise<SettingsHistory> => {
	const [[settings], pastGoals] = await Promise.all([
		settingsTable.select("WHERE id = 'settings'"),
		pastGoalsTable.select("ORDER BY id"),
	]);
	if (!settings) throw new Error("The settings are missing");
	return { ...settings, pastGoals };
})();

/** As the format seeds them. */
export const DEFAULT_SETTINGS: Settings = {
	id: "settings",
	waterGoalMl: 2000,
	sleepGoalH: 8,
	activityGoalMin: 30,
	targetKg: null,
	weekStart: "mon",
	units: "metric",
	tracksSleep: true,
	tracksActivity: true,
	tracksWeight: true,
	tracksWater: true,
	tracksFasting: true,
	tracksScore: true,
};

/** What the first screen is built with, out of sight, until the stored settings are in. */
const WHILE_OPENING: SettingsHistory = { ...DEFAULT_SETTINGS, pastGoals: [] };

const settingsIn = (results: ReturnType<typeof useQueryResults.getState>): SettingsHistory =>
	(results[SETTINGS.key]?.value as SettingsHistory | undefined) ?? WHILE_OPENING;

export const useSettings = (): SettingsHistory => useQueryResults(settingsIn);

export const currentSettings = (): SettingsHistory => settingsIn(useQueryResults.getState());

export const useIsTracked = (name: Trackable): boolean =>
	useQueryResults((results) => isTracked(settingsIn(results), name));

type Days = { today: Day; firstLogged: Day };

/** A changed goal counts from today, or for all days while nothing earlier is logged. */
async function keepingPastGoals(next: Settings, { today, firstLogged }: Days): Promise<Change[]> {
	const stored = await SETTINGS.load();
	const goals = ["waterGoalMl", "sleepGoalH", "activityGoalMin", "targetKg"] as const;
	if (goals.every((goal) => next[goal] === stored[goal])) return [];
	if (firstLogged >= today) return [pastGoalsTable.change("DELETE FROM pastGoals")];

	// After a flight west or a clock set back, there can be rows for days that lie ahead.
	const dropAhead = pastGoalsTable.change("DELETE FROM pastGoals WHERE id >= ?", today);
	return [dropAhead, pastGoalsTable.put({ id: today, ...goalsOn(stored, shiftDay(today, -1)) })];
}

export function saveSettings(next: Settings, from: Settings, days: Days): Promise<void> {
	const stamps = Object.keys(changedFields(next, from)).map(settingChangeTable.touch);
	return commit(async () => [...(await keepingPastGoals(next, days)), settingsTable.put(next, from), ...stamps]);
}
