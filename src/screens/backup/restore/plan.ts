import type { Joining, Outcome } from "@/database";
import type { Handle, SqlValue } from "@/database/handle";
import { JOINED_RECORDS } from "@/screens/records";
import type { Instant, Timestamp } from "@/types/time";
import { joinById } from "@/utils/copies";
import { groupedBy } from "@/utils/groupedBy";
import { pairTwins } from "@/utils/twins";
import type { Report, Switches } from "../types";
import { differences } from "../utils/differences";
import { IN_LIST, isSameRow, readersOf } from "./bothSides";
import { recordsOf, RESTORED_TABLES, twinTable } from "./restoredTables";

/** What a module has settled of a table, as `differences` gives it. */
export type Settled = { rows: SqlValue[][]; dropped: string[]; untouched: string[] };

/** The backup is left with the rows that follow the usual rule. */
export type Plan = Report & { settled: Map<string, Settled> };

export type Choices = { now: Timestamp; switches: Switches };

/** The phone once had all that the backup had by this instant, since they share a record that was written then. */
async function sharedUntil({ rows }: Handle): Promise<Instant> {
	const shared = RESTORED_TABLES.filter(({ hasCommonIds }) => !hasCommonIds).map(
		({ table: { name } }) =>
			`SELECT max(min(row.changedAt, copy.changedAt)) AS at FROM main.${name} AS row JOIN backup.${name} AS copy USING (id)`,
	);
	const [latest] = await rows<{ at: Instant | null }>(`SELECT max(at) AS at FROM (${shared.join(" UNION ALL ")})`);
	return latest?.at ?? 0;
}

async function countUsualRows({ rows }: Handle, { settled }: Plan, count: Joining["count"]): Promise<void> {
	for (const { table, countedAs } of RESTORED_TABLES) {
		if (!countedAs) continue;
		const outcomes = await rows<{ outcome: Outcome; count: number }>(
			`SELECT iif(copy.id ISNULL, 'added', iif(row.changedAt > copy.changedAt, 'updated', 'leftOut')) AS outcome, count(*) AS count
			FROM backup.${table.name} AS row LEFT JOIN main.${table.name} AS copy USING (id) 
			WHERE NOT ${isSameRow(table)} AND row.id NOT ${IN_LIST} GROUP BY outcome`,
			[JSON.stringify(settled.get(table.name)?.untouched ?? [])],
		);
		for (const { outcome, count: number } of outcomes) count(outcome, countedAs, number);
	}
}

/** Has each module join its records, and changes nothing on the phone. */
export async function planRestore(handle: Handle, { now, switches }: Choices): Promise<Plan> {
	const plan: Plan = { counts: { added: {}, updated: {}, joined: {}, leftOut: {} }, starts: [], settled: new Map() };
	const { list, read } = readersOf(handle);
	const knownUntil = await sharedUntil(handle);
	const storedTwins = await read(twinTable);
	const twins = joinById(storedTwins);
	const twinsOf = groupedBy(
		twins.flatMap(({ oneId, otherId }) => [[oneId, otherId] as const, [otherId, oneId] as const]),
		([id]) => id,
	);
	const knownTwinsOf = (id: string): string[] => (twinsOf.get(id) ?? []).map(([, twin]) => twin);
	const justJoined = new Set<string>();

	const count: Joining["count"] = (outcome, kind, number) => {
		if (number > 0) plan.counts[outcome][kind] = (plan.counts[outcome][kind] ?? 0) + number;
	};

	const settle: Joining["settle"] = async (table, sides, standing) => {
		const { written, dropped, untouched, counts } = differences(
			sides,
			standing,
			(row) => JSON.stringify(table.toRow(row)),
			justJoined,
		);
		const kind = recordsOf(table.name)?.countedAs;
		if (kind) for (const outcome of ["added", "updated", "leftOut"] as const) count(outcome, kind, counts[outcome]);

		plan.settled.set(table.name, {
			rows: written.map((row) => [...table.toRow(row), row.changedAt]),
			dropped,
			untouched: [...untouched],
		});
		const done = sides.theirs.flatMap(({ id }) => (untouched.has(id) ? [] : id));
		await handle.rows(`DELETE FROM backup.${table.name} WHERE id ${IN_LIST}`, [JSON.stringify(done)]);
	};

	const repoint: Joining["repoint"] = async ({ name }, column, ids) => {
		for (const pair of ids) await handle.rows(`UPDATE backup.${name} SET ${column} = ?2 WHERE ${column} = ?1`, pair);
	};

	const pair: Joining["pair"] = (kind, sides, rule) => {
		const found = pairTwins(sides, rule, knownTwinsOf);
		for (const [theirs, ours] of found) {
			if (knownTwinsOf(theirs).includes(ours)) continue;
			const [oneId = ours, otherId = theirs] = [ours, theirs].sort();
			twins.push({ id: `${oneId} ${otherId}`, oneId, otherId, changedAt: 0 });
			justJoined.add(ours);
			count("joined", kind, 1);
		}
		return found;
	};

	const mayStart: Joining["mayStart"] = (start) => {
		const wasEnded = start.wasEnded || (knownUntil > 0 && start.changedAt <= knownUntil);
		const id = `${start.kind}-${start.id}`;
		const isOn = switches[id] ?? !wasEnded;
		plan.starts.push({ ...start, id, wasEnded, isOn });
		return isOn;
	};

	for (const { join } of JOINED_RECORDS) await join?.({ now, list, read, settle, repoint, pair, mayStart, count });
	await settle(twinTable, storedTwins, twins);
	await countUsualRows(handle, plan, count);
	return plan;
}
