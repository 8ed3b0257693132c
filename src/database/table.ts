import { changedFields, hasAny } from "@/utils/changedFields";
import type { Change } from "./changes";
import { withReader } from "./connection";
import type { SqlValue } from "./handle";
import { defineQuery, type Query } from "./query";

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
type Storage<Value> = Value extends boolean ? "flag" : Value extends object ? "json" : "plain";

type Columns<Item> = { [Field in keyof Item]-?: Storage<NonNullable<Item[Field]>> };

export type Table<Item> = {
	name: string;
	/** The records that `clauses` pick: all of a SELECT that follows its FROM. */
	select: (clauses: string, ...params: SqlValue[]) => Promise<Item[]>;
	/** Null when there is no such record. */
	byId: (id: string) => Query<Item | null>;
	/**
	 * Inserts the record, or updates the one with its id. Given the copy that it was edited `from`, it updates only the
	 * fields that differ from that copy, so it never puts back a value that something else has changed since.
	 */
	put: (item: Item, from?: Item) => Change;
	remove: (id: string) => Change;
	/** Turns the stored records `before` into those `after`, in two statements however many they are. */
	replace: (before: readonly Item[], after: readonly Item[]) => Change[];
	change: (sql: string, ...params: SqlValue[]) => Change;
};

export function selectRows<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
	return withReader(({ rows }) => rows<Row>(sql, params));
}

function toColumn(value: unknown, storage: string): SqlValue {
	if (storage === "json") return JSON.stringify(value);
	return storage === "flag" ? Number(value) : (value as SqlValue);
}

/** What an insert does to these fields of the row that already has its id. */
function updating(fields: string[]): string {
	const updates = fields.filter((field) => field !== "id").map((field) => `${field} = excluded.${field}`);
	return updates.length > 0 ? `UPDATE SET ${updates}` : "NOTHING";
}

/** Maps a table's rows to records and back. Values are always bound, so the user's text never becomes SQL. */
export function defineTable<Item extends { id: string }>(name: string, columns: Columns<Item>): Table<Item> {
	const storages = Object.entries<string>(columns);
	const encoded = storages.filter(([, storage]) => storage !== "plain");
	const fields = Object.keys(columns);
	const insert = `INSERT INTO ${name} (${fields}) VALUES (${fields.map(() => "?")}) ON CONFLICT (id) DO`;
	const putMany = `INSERT INTO ${name} (${fields}) SELECT ${fields.map((_, index) => `value ->> ${index}`)}
		FROM json_each(?) WHERE true ON CONFLICT (id) DO ${updating(fields)}`;
	const removeMany = `DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`;

	const change = (sql: string, ...params: SqlValue[]): Change => ({ table: name, sql, params });

	function toItem(row: Record<string, unknown>): Item {
		for (const [field, storage] of encoded) {
			row[field] = storage === "flag" ? row[field] === 1 : JSON.parse(String(row[field]));
		}
		return row as Item;
	}

	const toRow = (item: Item): SqlValue[] =>
		storages.map(([field, storage]) => toColumn(item[field as keyof Item], storage));

	async function select(clauses: string, ...params: SqlValue[]): Promise<Item[]> {
		const rows = await selectRows<Record<string, unknown>>(`SELECT ${fields} FROM ${name} ${clauses}`, ...params);
		return rows.map(toItem);
	}

	function put(item: Item, from?: Item): Change {
		const [row, before] = [toRow(item), from && toRow(from)];
		const differing = fields.filter((_, index) => row[index] !== before?.[index]);
		return change(`${insert} ${updating(differing)}`, ...row);
	}

	function replace(before: readonly Item[], after: readonly Item[]): Change[] {
		const stored = new Map(before.map((item) => [item.id, item]));
		const changed = after.filter((item) => {
			const from = stored.get(item.id);
			return !from || (from !== item && hasAny(changedFields(item, from)));
		});
		for (const { id } of after) stored.delete(id);

		return [
			...(stored.size > 0 ? [change(removeMany, JSON.stringify([...stored.keys()]))] : []),
			...(changed.length > 0 ? [change(putMany, JSON.stringify(changed.map(toRow)))] : []),
		];
	}

	return {
		name,
		change,
		select,
		put,
		replace,
		byId: defineQuery([{ name }], async (id: string) => (await select("WHERE id = ?", id))[0] ?? null),
		remove: (id) => change(`DELETE FROM ${name} WHERE id = ?`, id),
	};
}
