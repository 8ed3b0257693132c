import { defineQuery, type Query } from "./query";
import { selectRows, type Table } from "./table";

/** A row's place in its table, its repeat if it has one, and its texts. */
export type SearchableRow = [rowId: number, series: string | null, text: string];

export type Searchable<Item> = {
	/** Every row in the order of the results, as JSON. One value crosses from SQLite far more quickly than thousands of rows. */
	all: Query<string>;
	/** The records at a JSON list of places, in that order. */
	at: (rowIds: string) => Query<Item[]>;
};

type Parts = { series: string; texts: string[]; order: string };

/** `series`, `texts` and `order` are SQL. The texts are kept apart by a sign that no search matches. */
export function searchable<Item>(table: Table<Item>, { series, texts, order }: Parts): Searchable<Item> {
	const text = texts.map((each) => `coalesce(${each}, '')`).join(" || char(1) || ");
	const sql = `SELECT json_group_array(json_array(place, series, text)) AS rows
		FROM (SELECT rowid AS place, ${series} AS series, ${text} AS text FROM ${table.name} ORDER BY ${order})`;

	return {
		all: defineQuery([table], async () => (await selectRows<{ rows: string }>(sql))[0]?.rows ?? "[]")(),
		at: defineQuery([table], (rowIds: string) =>
			table.select(
				`JOIN (SELECT key AS rank, value AS place FROM json_each(?)) ON ${table.name}.rowid = place ORDER BY rank`,
				rowIds,
			),
		),
	};
}
