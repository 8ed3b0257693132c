import { commit, defineQuery, defineTable, useQueryResults, type Change } from "@/database";
import type { Day } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { goalsOn } from "./goals";
import { remember, usePreferences } from "./preferences";
import type { PastGoals, Settings, SettingsHistory } from "./types";

const GOAL_COLUMNS = {
	id: "plain",
	waterGoalMl: "plain",
	sleepGoalH: "plain",
	activityGoalMin: "plain",
	targetKg: "plain",
} as const;

const pastGoalsTable = defineTable<PastGoals>("pastGoals", GOAL_COLUMNS);

const settingsTable = defineTable<Settings>("settings", {
	...GOAL_COLUMNS,
	weekStart: "plain",
	units: "plain",
});

/** Startup follows this for as long as the app runs. */
export const SETTINGS = defineQuery([settingsTable, pastGoalsTable], async (): Promise<SettingsHistory> => {
	const [[settings], pastGoals] = await Promise.all([
		settingsTable.select("WHERE id = 'settings'"),
		pastGoalsTable.select("ORDER BY id"),
	]);
	if (!settings) throw new Error("The settings are missing");
	return { ...settings, pastGoals };
})();

/** What the first screen is built with, out of sight, until the stored settings are in. */
const WHILE_OPENING: SettingsHistory = {
	id: "settings",
	waterGoalMl: 2000,
	sleepGoalH: 8,
	activityGoalMin: 30,
	targetKg: null,
	weekStart: "mon",
	units: "metric",
	pastGoals: [],
};

export function useSettings(): SettingsHistory {
	return useQueryResults((results) => (results[SETTINGS.key]?.value as SettingsHistory | undefined) ?? WHILE_OPENING);
}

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

/** The fields that were ever changed on this phone, also if they were changed back. A restore leaves them alone. */
export function changedSettings(): string[] {
	return usePreferences.getState().changedSettings?.split(",") ?? [];
}

export async function saveSettings(next: Settings, from: Settings, days: Days): Promise<void> {
	await commit(async () => [...(await keepingPastGoals(next, days)), settingsTable.put(next, from)]);
	const changed = (Object.keys(next) as (keyof Settings)[]).filter((field) => next[field] !== from[field]);
	if (changed.length > 0) void remember("changedSettings", [...new Set([...changedSettings(), ...changed])].join());
}
