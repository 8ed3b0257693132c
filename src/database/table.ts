import type { Change } from "./changes";
import { withConnection, type SqlValue } from "./connection";

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
type Storage<Value> = Value extends boolean ? "flag" : Value extends object ? "json" : "plain";

type Columns<Item> = { [Field in keyof Item]-?: Storage<NonNullable<Item[Field]>> };

export type Table<Item> = {
	name: string;
	/** The records that `clauses` pick: all of a SELECT that follows its FROM. */
	select: (clauses: string, ...params: SqlValue[]) => Promise<Item[]>;
	/** Inserts the record, or replaces the one with its id. */
	put: (item: Item) => Change;
	remove: (id: string) => Change;
	change: (sql: string, ...params: SqlValue[]) => Change;
};

export function selectRows<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
	return withConnection(({ rows }) => rows<Row>(sql, params));
}

function toColumn(value: unknown, storage: string): SqlValue {
	if (storage === "json") return JSON.stringify(value);
	return storage === "flag" ? Number(value) : (value as SqlValue);
}

/** Maps a table's rows to records and back. Values are always bound, so the user's text never becomes SQL. */
export function defineTable<Item extends { id: string }>(name: string, columns: Columns<Item>): Table<Item> {
	const storages = Object.entries<string>(columns);
	const encoded = storages.filter(([, storage]) => storage !== "plain");
	const fields = Object.keys(columns);
	const updates = fields.filter((field) => field !== "id").map((field) => `${field} = excluded.${field}`);
	const upsert = `INSERT INTO ${name} (${fields}) VALUES (${fields.map(() => "?")}) ON CONFLICT (id) DO UPDATE SET ${updates}`;

	const change = (sql: string, ...params: SqlValue[]): Change => ({ table: name, sql, params });

	function toItem(row: Record<string, unknown>): Item {
		for (const [field, storage] of encoded) {
			row[field] = storage === "flag" ? row[field] === 1 : JSON.parse(String(row[field]));
		}
		return row as Item;
	}

	return {
		name,
		change,
		select: async (clauses, ...params) =>
			(await selectRows<Record<string, unknown>>(`SELECT ${fields} FROM ${name} ${clauses}`, ...params)).map(toItem),
		put: (item) => change(upsert, ...storages.map(([field, storage]) => toColumn(item[field as keyof Item], storage))),
		remove: (id) => change(`DELETE FROM ${name} WHERE id = ?`, id),
	};
}
