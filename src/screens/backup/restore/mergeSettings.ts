import type { Handle, SqlValue } from "@/database/handle";
import { ALL_RECORDS } from "@/screens/records";
import type { DailyGoals } from "@/settings";
import { goalsOn } from "@/settings/goals";
import type { PastGoals, Settings, SettingsHistory } from "@/settings/types";
import type { Day } from "@/types/time";
import type { Restored } from "../types";
import { historyFor, isSameGoals } from "../utils/goalHistory";

type Field = keyof Settings;

async function settingsIn({ rows }: Handle, schema: string): Promise<SettingsHistory | undefined> {
	const [settings] = await rows<Settings>(`SELECT * FROM ${schema}.settings`);
	return settings && { ...settings, pastGoals: await rows(`SELECT * FROM ${schema}.pastGoals ORDER BY id`) };
}

async function defaultSettings({ rows }: Handle): Promise<Settings> {
	const columns = await rows<{ name: string; dflt_value: SqlValue }>("PRAGMA main.table_info(settings)");
	const [defaults] = await rows(`SELECT ${columns.map(({ name, dflt_value }) => `${dflt_value} AS ${name}`)}`);
	return defaults as Settings;
}

async function pastDaysIn({ rows }: Handle, table: string, today: Day): Promise<Day[]> {
	const [row] = await rows<{ days: string }>(
		`SELECT json_group_array(DISTINCT date) AS days FROM ${table} WHERE date < ?`,
		[today],
	);
	return JSON.parse(row?.days ?? "[]") as Day[];
}

/** Each past day keeps each goal that it had: the phone's where the phone has entries for it, and otherwise the backup's. */
async function mergePastGoals(
	handle: Handle,
	{ ours, theirs, merged }: Record<"ours" | "theirs" | "merged", SettingsHistory>,
	today: Day,
): Promise<PastGoals[]> {
	const kept = new Map<Day, DailyGoals>();
	for (const [schema, history] of Object.entries({ backup: theirs, main: ours })) {
		for (const { table, goal } of ALL_RECORDS) {
			if (!goal) continue;
			for (const day of await pastDaysIn(handle, `${schema}.${table.name}`, today)) {
				const goals = goalsOn(history, day);
				kept.set(day, { ...(kept.get(day) ?? goals), [goal]: goals[goal as keyof DailyGoals] });
			}
		}
	}
	const days = [...kept];
	const fits = (pastGoals: PastGoals[]): boolean => {
		const history = { ...merged, pastGoals };
		return days.every(([day, goals]) => isSameGoals(goalsOn(history, day), goals));
	};
	const known = ours.pastGoals.length > 0 ? [ours.pastGoals, theirs.pastGoals] : [theirs.pastGoals, ours.pastGoals];
	return (
		known.find(fits) ??
		historyFor(
			days.sort(([a], [b]) => (a < b ? -1 : 1)),
			today,
			merged,
		)
	);
}

/** Takes each setting from the backup, unless it was changed on this phone. It runs before any entry is added. */
export async function mergeSettings(handle: Handle, changed: string[], today: Day): Promise<Restored["settings"]> {
	const { rows } = handle;
	const [ours, theirs] = [await settingsIn(handle, "main"), await settingsIn(handle, "backup")];
	if (!ours || !theirs) return "same";

	const defaults = await defaultSettings(handle);
	const differing = (Object.keys(defaults) as Field[]).filter((field) => ours[field] !== theirs[field]);
	const taken = differing.filter((field) => ours[field] === defaults[field] && !changed.includes(field));
	for (const field of taken) await rows(`UPDATE main.settings SET ${field} = ?`, [theirs[field]]);

	const merged = { ...ours, ...Object.fromEntries(taken.map((field) => [field, theirs[field]])) };
	const pastGoals = await mergePastGoals(handle, { ours, theirs, merged }, today);
	if (pastGoals !== ours.pastGoals) {
		await rows("DELETE FROM main.pastGoals");
		await rows(
			`INSERT INTO main.pastGoals (id, waterGoalMl, sleepGoalH, activityGoalMin, targetKg)
			SELECT value ->> 'id', value ->> 'waterGoalMl', value ->> 'sleepGoalH', value ->> 'activityGoalMin',
				value ->> 'targetKg' FROM json_each(?)`,
			[JSON.stringify(pastGoals)],
		);
	}
	if (taken.length === 0) return differing.length === 0 ? "same" : "kept";
	return taken.length === differing.length ? "taken" : "mixed";
}
