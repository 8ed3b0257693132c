import type { Joining, ModuleRecords, TableRecords } from "@/database";
import { DAY } from "@/database/shapes";
import type { Day, Instant } from "@/types/time";
import { joinById, onBothSides, type Sides, type Stamped } from "@/utils/copies";
import { dayOf } from "@/utils/timestamps";
import { historyFor, type ScoredDays } from "./goalHistory";
import { usePreferences } from "./preferences";
import { DEFAULT_SETTINGS, pastGoalsTable, settingChangeTable, settingsTable } from "./store";
import type { DailyGoals, Settings } from "./types";

type Field = Exclude<keyof Settings, "id">;
type Stamp = Stamped<{ id: string }>;

/** Stands for every setting that has no stamp of its own. */
const EARLIER = "earlier";

const FIELDS = Object.keys(DEFAULT_SETTINGS).filter((field) => field !== "id") as Field[];

/** When each side last changed a setting. On the phone, a default that nothing shows to have been changed never was. */
function stampsOf(field: Field, stamps: Sides<Stamp>, ours: Settings): Record<keyof Sides<Stamp>, Instant> {
	const find = (side: Stamp[], id: string): Instant | undefined => side.find((stamp) => stamp.id === id)?.changedAt;
	const wasChanged =
		ours[field] !== DEFAULT_SETTINGS[field] || usePreferences.getState().changedSettings?.split(",").includes(field);
	return {
		ours: find(stamps.ours, field) || (wasChanged ? (find(stamps.ours, EARLIER) ?? 0) : -1),
		theirs: find(stamps.theirs, field) ?? find(stamps.theirs, EARLIER) ?? 0,
	};
}

async function join({ now, list, read, settle, count }: Joining, others: TableRecords[]): Promise<void> {
	const [settings, stamps, past] = [
		await read(settingsTable),
		await read(settingChangeTable),
		await read(pastGoalsTable),
	];
	const [ours] = settings.ours;
	if (!ours) throw new Error("The settings are missing");

	const [theirs = ours] = settings.theirs;
	const changes = FIELDS.map((field) => ({ field, ...stampsOf(field, stamps, ours) }));
	const taken = changes.filter((change) => change.theirs > change.ours);
	const current = { ...ours, ...Object.fromEntries(taken.map(({ field }) => [field, theirs[field]])) };
	const restamped = taken.flatMap(({ field, theirs: changedAt }) => (changedAt > 0 ? { id: field, changedAt } : []));
	count("updated", "backup.kinds.settings", FIELDS.filter((field) => current[field] !== ours[field]).length);
	count(
		"leftOut",
		"backup.kinds.settings",
		changes.filter(({ field, theirs: at }) => at > 0 && current[field] !== theirs[field]).length,
	);

	const goals = onBothSides(past, (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id)));
	const scored: ScoredDays[] = [];
	for (const { table, goal } of others) {
		if (!goal) continue;
		const days = await list<Day>("DISTINCT date", ({ own }) => `${own}.${table.name}`);
		const own = { goal: goal as keyof DailyGoals, days: days.ours, history: { ...ours, pastGoals: goals.ours } };
		const other = { ...own, days: days.theirs, history: { ...theirs, pastGoals: goals.theirs } };
		scored.push(...(taken.some(({ field }) => field === goal) ? [own, other] : [other, own]));
	}
	const known = goals.ours.length > 0 ? [goals.ours, goals.theirs] : [goals.theirs, goals.ours];

	await settle(settingsTable, settings, [current]);
	await settle(settingChangeTable, stamps, joinById({ ours: stamps.ours, theirs: restamped }));
	await settle(
		pastGoalsTable,
		past,
		historyFor(scored, known, current, dayOf(now)).map((row) => ({ changedAt: 0, ...row })),
	);
}

/** Each setting is joined on its own. It must come before the `others`, whose entries tell which goals each past day had. */
export function settingsRecords(others: TableRecords[]): ModuleRecords {
	return {
		tables: [
			{ table: settingsTable, hasCommonIds: true },
			{ table: settingChangeTable, hasCommonIds: true },
			{ table: pastGoalsTable, hasCommonIds: true, shapes: { id: DAY } },
		],
		join: (joining) => join(joining, others),
	};
}
