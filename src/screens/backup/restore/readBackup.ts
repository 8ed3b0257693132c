import { attach, openApart, type Connection } from "@/database/connection";
import { OrphanError, storageFailureOf } from "@/database/failures";
import { MIGRATIONS } from "@/database/migrations";
import { migrate, refuseDamage } from "@/database/schema";
import type { OnProgress } from "../types";
import { formatOf, markWithoutLog } from "../utils/header";
import { Trouble } from "../utils/trouble";
import { columnsOf, forEachTable, tablesOf, type SchemaEntry } from "./tables";

const BAD_ROW = /constraint failed|cannot store|malformed JSON/;

/** JSON that the format's constraints let through, and that no screen could read. */
const UNREADABLE = `SELECT 1 FROM moodDrafts
	WHERE (json_type(draft, '$.id'), json_type(draft, '$.note'), json_type(draft, '$.at.date')) IS NOT ('text', 'text', 'text')
	UNION ALL SELECT 1 FROM reminders WHERE NOT json_valid(weekdays)`;

/** Gives the file's tables that are declared exactly as the app's own. Any other may differ in all but its columns. */
async function checkTables(copy: Connection, own: SchemaEntry[], format: number): Promise<string[]> {
	const picked = new Map((await tablesOf(copy, "picked")).map(({ name, sql }) => [name, sql]));
	if (format < 1 || !picked.has("settings") || !picked.has("moodEntries")) throw new Trouble("foreign");
	if (format > MIGRATIONS.length) throw new Trouble("newer");
	for (const { name } of own) {
		const found = picked.has(name) ? await columnsOf(copy, "picked", name) : [];
		if ((await columnsOf(copy, "main", name)).some((column) => !found.includes(column))) throw new Trouble("foreign");
	}
	return own.filter(({ name, sql }) => picked.get(name) === sql).map(({ name }) => name);
}

async function copyRows(copy: Connection, bytes: Uint8Array, format: number, onProgress: OnProgress): Promise<void> {
	const { exec, rows } = copy;
	await exec(`PRAGMA foreign_keys = OFF; ${MIGRATIONS.slice(0, Math.max(format, 0)).join("")}`);
	const own = await tablesOf(copy, "main");
	// The rows that the format seeds give way to the file's, and the app's triggers would guard them.
	const triggers = await rows<SchemaEntry>("SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'");
	for (const { name } of triggers) await exec(`DROP TRIGGER ${name}`);

	await attach(await openApart(markWithoutLog(bytes)), copy, "picked");
	const unaltered = await checkTables(copy, own, format);
	async function copyTable(table: string): Promise<void> {
		// SQLite's check works out a table's expressions. Damage to an altered table shows as its rows are read.
		if (unaltered.includes(table)) await refuseDamage(copy, `picked.quick_check(${table})`);
		const columns = await columnsOf(copy, "main", table);
		await exec(`
			DELETE FROM main.${table};
			INSERT INTO main.${table} (${columns}) SELECT ${columns} FROM picked.${table} NOT INDEXED;
		`);
	}
	await forEachTable(
		copy,
		"picked",
		own.map(({ name }) => name),
		copyTable,
		onProgress,
	);
	await exec(`DETACH picked; ${triggers.map(({ sql }) => `${sql};`).join("")}`);
}

/**
 * Checks a picked file on its own, and gives its rows in today's format as a database in memory, for the caller to close.
 * That database is built by the app's own migrations, so nothing of the file's schema is in it, or is ever run.
 */
export async function readBackup(bytes: Uint8Array, onProgress: OnProgress): Promise<Connection> {
	const format = formatOf(bytes);
	const copy = await openApart();
	try {
		await copyRows(copy, bytes, format, onProgress);
		await migrate(copy, format);
		if ((await copy.rows(UNREADABLE)).length > 0) throw new Trouble("damaged");
		return copy;
	} catch (error) {
		await copy.close();
		const isDamage = storageFailureOf(error) || error instanceof OrphanError || BAD_ROW.test(String(error));
		throw isDamage ? new Trouble("damaged") : error;
	}
}
