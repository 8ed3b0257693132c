import { attach, openApart, type Connection } from "@/database/connection";
import { OrphanError, storageFailureOf } from "@/database/failures";
import { MIGRATIONS } from "@/database/migrations";
import { migrate } from "@/database/schema";
import type { OnProgress, Unreadable } from "../types";
import { formatOf, markWithoutLog } from "../utils/header";
import { Trouble } from "../utils/trouble";
import { copyReadable } from "./copyReadable";
import { RESTORED_TABLES } from "./restoredTables";
import { columnsOf, forEachTable, tablesOf, type Column, type SchemaEntry } from "./tables";

const BAD_ROW = /constraint failed|cannot store|malformed JSON/;

/** What SQLite's check says of one row, where the file itself is whole. */
const BAD_VALUE = /^(NULL|NUMERIC|TEXT|non-\w+) value in /;

/** A picked file in today's format, as a database in memory, for the caller to close. */
export type Backup = { rows: Connection; unreadable: Unreadable };

/** Gives the file's tables that are declared exactly as the app's own. Any other may differ in all but its columns. */
async function checkTables(copy: Connection, own: SchemaEntry[], format: number): Promise<string[]> {
	const picked = new Map((await tablesOf(copy, "picked")).map(({ name, sql }) => [name, sql]));
	if (format < 1 || !picked.has("settings") || !picked.has("moodEntries")) throw new Trouble("foreign");
	if (format > MIGRATIONS.length) throw new Trouble("newer");
	for (const { name } of own) {
		const found = picked.has(name) ? await columnsOf(copy, "picked", name) : [];
		const isFound = (column: Column): boolean => found.some((other) => other.name === column.name);
		if (!(await columnsOf(copy, "main", name)).every(isFound)) throw new Trouble("foreign");
	}
	return own.filter(({ name, sql }) => picked.get(name) === sql).map(({ name }) => name);
}

async function refuseRuined({ exec, rows }: Connection, table: string): Promise<void> {
	await exec("PRAGMA ignore_check_constraints = ON");
	const findings = await rows<{ quick_check: string }>(`PRAGMA picked.quick_check(${table})`);
	await exec("PRAGMA ignore_check_constraints = OFF");
	if (findings.some(({ quick_check: finding }) => finding !== "ok" && !BAD_VALUE.test(finding)))
		throw new Trouble("damaged");
}

async function copyRows(
	copy: Connection,
	bytes: Uint8Array,
	format: number,
	onProgress: OnProgress,
): Promise<Unreadable> {
	const { exec, rows } = copy;
	await exec(`PRAGMA foreign_keys = OFF; ${MIGRATIONS.slice(0, Math.max(format, 0)).join("")}`);
	const own = await tablesOf(copy, "main");
	// The rows that the format seeds give way to the file's, and the app's triggers would guard them.
	const triggers = await rows<SchemaEntry>("SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'");
	for (const { name } of triggers) await exec(`DROP TRIGGER ${name}`);

	const picked = await openApart(markWithoutLog(bytes));
	await attach(picked, copy, "picked").finally(picked.close);
	const unaltered = await checkTables(copy, own, format);
	const unreadable: Unreadable = [];

	async function copyTable(table: string): Promise<void> {
		// SQLite's check works out a table's expressions. Damage to an altered table shows as its rows are read.
		if (unaltered.includes(table)) await refuseRuined(copy, table);
		unreadable.push(...(await copyReadable(copy, table)));
	}
	const tables = RESTORED_TABLES.map(({ table }) => table.name).filter((table) =>
		own.some(({ name }) => name === table),
	);
	await forEachTable(copy, "picked", tables, copyTable, onProgress);
	await exec("DETACH picked");
	return unreadable;
}

/**
 * Checks a picked file on its own.
 * Its copy is built by the app's own migrations, so nothing of the file's schema is in it, or is ever run.
 */
export async function readBackup(bytes: Uint8Array, onProgress: OnProgress): Promise<Backup> {
	const format = formatOf(bytes);
	const copy = await openApart();
	try {
		const unreadable = await copyRows(copy, bytes, format, onProgress);
		await migrate(copy, format);
		return { rows: copy, unreadable };
	} catch (error) {
		await copy.close();
		const isDamage = storageFailureOf(error) || error instanceof OrphanError || BAD_ROW.test(String(error));
		throw isDamage ? new Trouble("damaged") : error;
	}
}
