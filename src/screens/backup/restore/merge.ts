import { attach, type Connection } from "@/database/connection";
import { inTransaction, type Handle, type SqlValue } from "@/database/handle";
import { refuseOrphans } from "@/database/schema";
import { reportFault } from "@/utils/faults";
import type { OnProgress, Report } from "../types";
import { IN_LIST } from "./bothSides";
import { planRestore, type Choices, type Settled } from "./plan";
import { recordsOf, RESTORED_TABLES } from "./restoredTables";
import { forEachTable } from "./tables";

// Random ids land all over each index, so with the usual cache a long life would take far longer than its share.
const LARGE_CACHE = "PRAGMA cache_size = -200000";
const USUAL_CACHE = "PRAGMA cache_size = -2000";

/** The rows go out before any comes in, since two may swap what is unique. Each keeps its place in the table's order. */
async function writeSettled({ rows }: Handle, name: string, columns: string[], settled: Settled): Promise<void> {
	const ids = [...settled.rows.map((row) => row[columns.indexOf("id")]), ...settled.dropped];
	if (ids.length === 0) return;

	const gone = await rows<{ id: SqlValue; place: number }>(
		`DELETE FROM main.${name} WHERE id ${IN_LIST} RETURNING id, rowid AS place`,
		[JSON.stringify(ids)],
	);
	const places = new Map(gone.map(({ id, place }) => [id, place]));
	await rows(
		`INSERT INTO main.${name} (${columns}, rowid)
		SELECT ${columns.map((_, index) => `value ->> ${index}`)}, value ->> ${columns.length} AS place FROM json_each(?) ORDER BY place ISNULL, key`,
		[JSON.stringify(settled.rows.map((row, index) => [...row, places.get(ids[index] ?? null) ?? null]))],
	);
}

async function writeTable(handle: Handle, name: string, settled: Settled | undefined): Promise<void> {
	const columns = [...(recordsOf(name)?.table.fields ?? []), "changedAt"];
	if (settled) await writeSettled(handle, name, columns, settled);

	await handle.exec(`
		INSERT INTO main.${name} (${columns}) SELECT ${columns} FROM backup.${name} NOT INDEXED WHERE true ORDER BY rowid
		ON CONFLICT (id) DO UPDATE SET (${columns.slice(1)}) = (${columns.slice(1).map((column) => `excluded.${column}`)})
		WHERE excluded.changedAt > changedAt
	`);
}

/** The joins use up the attached copy, and `backup` itself is left as it was. */
async function withBackup<Result>(
	backup: Connection,
	target: Connection,
	work: () => Promise<Result>,
): Promise<Result> {
	try {
		await attach(backup, target, "backup");
		// The joins point the backup's rows at the phone's, so the keys are checked at the end.
		await target.exec(`PRAGMA foreign_keys = OFF; ${LARGE_CACHE}`);
		return await inTransaction(target, work);
	} finally {
		// The outcome is settled by now, and nothing here may hide it.
		await target.exec(`PRAGMA foreign_keys = ON; ${USUAL_CACHE}; DETACH backup`).catch(reportFault);
	}
}

/** Says what `merge` would do, by the same code, and writes nothing. */
export function tryMerge(backup: Connection, target: Connection, choices: Choices): Promise<Report> {
	return withBackup(backup, target, async () => {
		const { counts, starts } = await planRestore(target, choices);
		return { counts, starts };
	});
}

/** Joins a backup's rows with those of `target`, in one transaction. */
export function merge(
	backup: Connection,
	target: Connection,
	choices: Choices,
	onProgress: OnProgress,
): Promise<Report> {
	return withBackup(backup, target, async () => {
		const { settled, ...report } = await planRestore(target, choices);
		const tables = RESTORED_TABLES.map(({ table }) => table.name);
		await forEachTable(target, "backup", tables, (name) => writeTable(target, name, settled.get(name)), onProgress);
		await refuseOrphans(target);
		return report;
	});
}
