import type { Handle } from "@/database/handle";
import { ALL_RECORDS } from "@/screens/records";
import { sum } from "@/utils/sum";
import type { Counts, OnProgress } from "../types";

export type SchemaEntry = { name: string; sql: string };

/** A schema's real tables, in the order that they were made: no view and no virtual table. */
export function tablesOf({ rows }: Handle, schema: string): Promise<SchemaEntry[]> {
	return rows(
		`SELECT name, sql FROM ${schema}.sqlite_schema
		WHERE type = 'table' AND sql LIKE 'CREATE TABLE %' AND name NOT GLOB 'sqlite_*'`,
	);
}

/** The columns that hold what was written to them: none that is generated. */
export async function columnsOf({ rows }: Handle, schema: string, table: string): Promise<string[]> {
	const columns = await rows<{ name: string; hidden: number }>(`PRAGMA ${schema}.table_xinfo(${table})`);
	return columns.filter(({ hidden }) => hidden === 0).map(({ name }) => name);
}

export async function countsOf({ rows }: Handle): Promise<Counts> {
	const tables = ALL_RECORDS.filter(({ countedAs }) => countedAs).map(({ table }) => table.name);
	const [counts = {}] = await rows<Counts>(
		`SELECT ${tables.map((name) => `(SELECT count(*) FROM main.${name}) AS ${name}`)}`,
	);
	return counts;
}

/** Runs a step for each table, and tells the share of all their rows that is done. */
export async function forEachTable(
	{ rows }: Handle,
	schema: string,
	tables: string[],
	step: (table: string) => Promise<void>,
	onProgress: OnProgress,
): Promise<void> {
	const counts = tables.map((table) => `(SELECT count(*) + 1 FROM ${schema}.${table} NOT INDEXED) AS ${table}`);
	const [sizes = {}] = await rows<Record<string, number>>(`SELECT ${counts}`);
	const total = sum(Object.values(sizes));
	let done = 0;
	for (const [table, size] of Object.entries(sizes)) {
		await step(table);
		onProgress((done += size) / total);
	}
}
