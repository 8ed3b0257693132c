import type { Day } from "@/types/time";
import type { Change } from "./changes";
import { defineQuery, type Query } from "./query";
import { selectRows, type Table } from "./table";

type Dated = { id: string; date: Day };

export type DailyTotals = Partial<Record<Day, number>>;

/** A day's entries, by `order` and then as they were written. */
export function dayQuery<Entry extends Dated>(table: Table<Entry>, order = "date"): (date: Day) => Query<Entry[]> {
	return defineQuery([table], (date: Day) => table.select(`WHERE date = ? ORDER BY ${order}, rowid`, date));
}

/** One field added up for each day of a range that has entries. */
export function totalsQuery<Entry extends Dated>(
	table: Table<Entry>,
	field: keyof Entry & string,
): (first: Day, last: Day) => Query<DailyTotals> {
	return defineQuery([table], async (first: Day, last: Day) => {
		const sql = `SELECT date, sum(${field}) AS total FROM ${table.name} WHERE date BETWEEN ? AND ? GROUP BY date`;
		const rows = await selectRows<{ date: Day; total: number }>(sql, first, last);
		return Object.fromEntries(rows.map(({ date, total }) => [date, total]));
	});
}

/** For a table with one entry a day: the changes that make this entry that one. */
export function replacingDay<Entry extends Dated>(table: Table<Entry>, entry: Entry): Change[] {
	return [table.change(`DELETE FROM ${table.name} WHERE date = ? AND id <> ?`, entry.date, entry.id), table.put(entry)];
}
