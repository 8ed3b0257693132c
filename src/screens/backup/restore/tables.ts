import type { Handle } from "@/database/handle";
import { sum } from "@/utils/sum";
import type { OnProgress } from "../types";

export type SchemaEntry = { name: string; sql: string };

/** A schema's real tables, in the order that they were made: no view and no virtual table. */
export function tablesOf({ rows }: Handle, schema: string): Promise<SchemaEntry[]> {
	return rows(
		`SELECT name, sql FROM ${schema}.sqlite_schema
		WHERE type = 'table' AND sql LIKE 'CREATE TABLE %' AND name NOT GLOB 'sqlite_*'`,
	);
}

export type Column = { name: string; type: string };

/** The columns that hold what was written to them: none that is generated. */
export async function columnsOf({ rows }: Handle, schema: string, table: string): Promise<Column[]> {
	const columns = await rows<Column & { hidden: number }>(`PRAGMA ${schema}.table_xinfo(${table})`);
	return columns.filter(({ hidden }) => hidden === 0);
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
