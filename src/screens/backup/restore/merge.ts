import type { JoinRule } from "@/database";
import { attach, type Connection } from "@/database/connection";
import { inTransaction, type Handle } from "@/database/handle";
import { refuseOrphans } from "@/database/schema";
import { ALL_RECORDS, isTagInUse } from "@/screens/records";
import type { Day } from "@/types/time";
import { reportFault } from "@/utils/faults";
import { isSameText } from "@/utils/readText";
import type { Counts, OnProgress, Restored } from "../types";
import { mergeSettings } from "./mergeSettings";
import { columnsOf, countsOf, forEachTable } from "./tables";

type Named = { id: string; name: string };
type Category = Named & { color: string; isRenamed: boolean };

/** What the phone knows beyond its database. */
export type Phone = {
	today: Day;
	changedSettings: string[];
	/** As it shows them, with the starters that have no row. */
	tags: Named[];
	/** A built-in category is stored in English, and shown in the phone's language. */
	categoryLabel?: (category: Category) => string;
};

// Random ids land all over each index, so with the usual cache a long life would take far longer than its share.
const LARGE_CACHE = "PRAGMA cache_size = -200000";
const USUAL_CACHE = "PRAGMA cache_size = -2000";

/** Each row under every name that it goes by. */
async function namesIn({ rows }: Handle, table: string, where: string, { categoryLabel }: Phone): Promise<Named[]> {
	const stored = await rows<Category>(`SELECT * FROM ${table} WHERE ${where}`);
	if (!categoryLabel || !table.endsWith(".reminderCategories")) return stored;
	return [...stored, ...stored.map((row) => ({ id: row.id, name: categoryLabel(row) }))];
}

function startersInUse({ rows }: Handle, { tags }: Phone): Promise<Named[]> {
	return rows(
		`SELECT value ->> 'id' AS id, value ->> 'name' AS name FROM json_each(?)
		WHERE value ->> 'id' NOT IN (SELECT id FROM main.moodTags) AND ${isTagInUse("value ->> 'id'")}`,
		[JSON.stringify(tags)],
	);
}

async function applyRule(handle: Handle, table: string, rule: JoinRule, phone: Phone): Promise<void> {
	const { exec, rows } = handle;
	const { before, unless, ifNamesake, named = "name IS NOT NULL" } = rule;
	if (before) await exec(before);
	if (unless) await exec(`DELETE FROM backup.${table} AS theirs WHERE ${unless}`);
	if (!ifNamesake) return;

	const arriving = await namesIn(
		handle,
		`backup.${table}`,
		`${named} AND id NOT IN (SELECT id FROM main.${table})`,
		phone,
	);
	if (arriving.length === 0) return;
	const ours = await namesIn(handle, `main.${table}`, named, phone);
	if (table === "moodTags") ours.push(...(await startersInUse(handle, phone)));
	for (const { id, name } of arriving) {
		// SQLite ignores case only in unaccented letters.
		const namesake = ours.find((row) => isSameText(row.name, name));
		if (!namesake) continue;
		for (const sql of ifNamesake) await rows(sql, sql.includes("?2") ? [id, namesake.id] : [id]);
	}
}

async function addRows(handle: Handle, table: string): Promise<void> {
	const columns = await columnsOf(handle, "main", table);
	const parents = await handle.rows<{ from: string; table: string }>(`PRAGMA main.foreign_key_list(${table})`);
	const hasParents = parents.map(
		({ from, table: parent }) => `AND (${from} IS NULL OR ${from} IN (SELECT id FROM main.${parent}))`,
	);
	await handle.exec(`
		INSERT INTO main.${table} (${columns})
		SELECT ${columns} FROM backup.${table} NOT INDEXED WHERE true ${hasParents.join(" ")} ORDER BY rowid
		ON CONFLICT DO NOTHING
	`);
}

const minus = (a: Counts, b: Counts): Counts =>
	Object.fromEntries(Object.entries(a).map(([table, count]) => [table, count - (b[table] ?? 0)]));

async function mergeAttached(handle: Handle, offered: Counts, phone: Phone, onProgress: OnProgress): Promise<Restored> {
	const before = await countsOf(handle);
	const settings = await mergeSettings(handle, phone.changedSettings, phone.today);
	for (const { table, join = {} } of ALL_RECORDS) await applyRule(handle, table.name, join, phone);
	const tables = ALL_RECORDS.map(({ table }) => table.name);
	await forEachTable(handle, "backup", tables, (table) => addRows(handle, table), onProgress);
	await refuseOrphans(handle);
	const added = minus(await countsOf(handle), before);
	return { added, kept: minus(offered, added), settings };
}

/** Adds what `readBackup` gave to `target` in one transaction, and closes it. */
export async function merge(
	backup: Connection,
	target: Connection,
	phone: Phone,
	onProgress: OnProgress,
): Promise<Restored> {
	const offered = await countsOf(backup);
	try {
		await attach(backup, target, "backup");
		// The rules point the backup's rows at the phone's, so the keys are checked at the end.
		await target.exec(`PRAGMA foreign_keys = OFF; ${LARGE_CACHE}`);
		return await inTransaction(target, () => mergeAttached(target, offered, phone, onProgress));
	} finally {
		// The outcome is settled by now, and nothing here may hide it.
		await target.exec(`PRAGMA foreign_keys = ON; ${USUAL_CACHE}; DETACH backup`).catch(reportFault);
	}
}
