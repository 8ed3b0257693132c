import { changedFields, hasAny } from "@/utils/changedFields";
import type { Change } from "./changes";
import { withReader } from "./connection";
import type { Handle, SqlValue } from "./handle";
import { defineQuery, type Query } from "./query";

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
type Storage<Value> = Value extends boolean ? "flag" : Value extends object ? "json" : "plain";

type Columns<Item> = { [Field in keyof Item]-?: Storage<NonNullable<Item[Field]>> };

/** Each write stamps the rows that it changes with `changedAt`, which only a restore reads. */
export type Table<Item> = {
	name: string;
	fields: string[];
	toRow: (item: Item) => SqlValue[];
	toItem: (row: Record<string, unknown>) => Item;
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
	/**
	 * Turns the stored records `before` into those `after`, in two statements however many they are. A change that is not
	 * `isByUser` gets no stamp.
	 */
	replace: (
		before: readonly Item[],
		after: readonly Item[],
		isByUser?: (item: Item, from?: Item) => boolean,
	) => Change[];
	/** `clauses` are all of an UPDATE that follows its SET. */
	update: (clauses: string, ...params: SqlValue[]) => Change;
	/** Stamps the row with this id, in a table that has no other column. */
	touch: (id: string) => Change;
	/** Any other statement. It stamps nothing. */
	change: (sql: string, ...params: SqlValue[]) => Change;
};

export function selectRows<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
	return withReader(({ rows }) => rows<Row>(sql, params));
}

/** The SQL value `item` of each row `from` a table or a query. One value crosses from SQLite far more quickly than thousands of rows. */
export async function readList<Item>(
	{ rows }: Handle,
	item: string,
	from: string,
	params: SqlValue[],
): Promise<Item[]> {
	const [row] = await rows<{ list: string }>(`SELECT json_group_array(${item}) AS list FROM ${from}`, params);
	return JSON.parse(row?.list ?? "[]") as Item[];
}

export function selectList<Item>(item: string, from: string, ...params: SqlValue[]): Promise<Item[]> {
	return withReader((handle) => readList<Item>(handle, item, from, params));
}

function toColumn(value: unknown, storage: string): SqlValue {
	if (storage === "json") return JSON.stringify(value);
	return storage === "flag" ? Number(value) : (value as SqlValue);
}

/** A stamp never goes back, even if the clock does. A stamp of 0 leaves the row's as it is. */
const RESTAMP = "changedAt = iif(excluded.changedAt, max(excluded.changedAt, changedAt + 1), changedAt)";

/** What an insert does to these fields of the row that already has its id. */
function updating(fields: string[]): string {
	const changing = fields.filter((field) => field !== "id");
	const values = changing.map((field) => `excluded.${field}`);
	return changing.length > 0
		? `UPDATE SET (${changing}) = (${values}), ${RESTAMP} WHERE (${changing}) IS NOT (${values})`
		: "NOTHING";
}

/** Maps a table's rows to records and back. Values are always bound, so the user's text never becomes SQL. */
export function defineTable<Item extends { id: string }>(name: string, columns: Columns<Item>): Table<Item> {
	const storages = Object.entries<string>(columns);
	const encoded = storages.filter(([, storage]) => storage !== "plain");
	const fields = Object.keys(columns);
	const stamped = [...fields, "changedAt"];
	const insert = `INSERT INTO ${name} (${stamped}) VALUES (${stamped.map(() => "?")}) ON CONFLICT (id) DO`;
	const putMany = `INSERT INTO ${name} (${stamped}) SELECT ${stamped.map((_, index) => `value ->> ${index}`)}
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
		return change(`${insert} ${updating(differing)}`, ...row, Date.now());
	}

	const replace: Table<Item>["replace"] = (before, after, isByUser = () => true) => {
		const stored = new Map(before.map((item) => [item.id, item]));
		const changed = after.filter((item) => {
			const from = stored.get(item.id);
			return !from || (from !== item && hasAny(changedFields(item, from)));
		});
		const rows = changed.map((item) => [...toRow(item), isByUser(item, stored.get(item.id)) ? Date.now() : 0]);
		for (const { id } of after) stored.delete(id);

		return [
			...(stored.size > 0 ? [change(removeMany, JSON.stringify([...stored.keys()]))] : []),
			...(rows.length > 0 ? [change(putMany, JSON.stringify(rows))] : []),
		];
	};

	return {
		name,
		fields,
		toRow,
		toItem,
		change,
		select,
		put,
		replace,
		update: (clauses, ...params) =>
			change(`UPDATE ${name} SET changedAt = max(?, changedAt + 1), ${clauses}`, Date.now(), ...params),
		touch: (id) => change(`${insert} UPDATE SET ${RESTAMP}`, id, Date.now()),
		byId: defineQuery([{ name }], async (id: string) => (await select("WHERE id = ?", id))[0] ?? null),
		remove: (id) => change(`DELETE FROM ${name} WHERE id = ?`, id),
	};
}
