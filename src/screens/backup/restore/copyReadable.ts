import type { Handle } from "@/database/handle";
import { NAME_LIMIT } from "@/utils/readText";
import type { Unreadable } from "../types";
import { recordsOf } from "./restoredTables";
import { columnsOf, type Column } from "./tables";

const NAMES_SHOWN = 3;

/** A strict table refuses a whole statement over one value of another type. No instant or count is this large. */
function fitsType({ name, type }: Column): string {
	if (type === "TEXT") return `typeof(${name}) <> 'blob'`;
	return `${name} = CAST(${name} AS ${type}) AND ${name} BETWEEN -1e14 AND 1e14`;
}

async function nameLeftOut({ rows }: Handle, table: string): Promise<Unreadable> {
	const { countedAs: kind = "backup.kinds.other", namedBy = "NULL" } = recordsOf(table) ?? {};
	const [{ count } = { count: 0 }] = await rows<{ count: number }>(
		`SELECT (SELECT count(*) FROM picked.${table} NOT INDEXED) - (SELECT count(*) FROM main.${table}) AS count`,
	);
	if (count <= 0) return [];

	const named = await rows<{ name: string }>(
		`SELECT substr(${namedBy}, 1, ${NAME_LIMIT}) AS name FROM picked.${table} NOT INDEXED
		WHERE typeof(${namedBy}) = 'text' AND ${namedBy} <> '' AND (id IN (SELECT id FROM main.${table})) IS NOT 1 LIMIT ${NAMES_SHOWN}`,
	);
	return [{ kind, count, names: named.map(({ name }) => name) }];
}

/**
 * Fills a table of `main` from the file that is attached as `picked`, and gives what it left out: the rows that break a
 * constraint or a shape, or whose parent is not there.
 */
export async function copyReadable(copy: Handle, table: string): Promise<Unreadable> {
	const { shapes = {}, localValues = {} } = recordsOf(table) ?? {};
	const columns = await columnsOf(copy, "main", table);
	const parents = await copy.rows<{ from: string; table: string }>(`PRAGMA main.foreign_key_list(${table})`);
	const conditions = [
		...columns
			.filter(({ name }) => !(name in localValues))
			.map(
				(column) => `(${column.name} ISNULL OR ${fitsType(column)} AND (${shapes[column.name]?.(column.name) ?? "1"}))`,
			),
		...parents.map(({ from, table: parent }) => `${from} IN (SELECT id FROM main.${parent})`),
	];
	const names = columns.map(({ name }) => name);
	const values = names.map((name) => (name in localValues ? `'${localValues[name]}'` : name));

	await copy.exec(`
		DELETE FROM main.${table};
		INSERT OR IGNORE INTO main.${table} (${names}) SELECT ${values} FROM picked.${table} NOT INDEXED WHERE ${conditions.join(" AND ")};
	`);
	return nameLeftOut(copy, table);
}
