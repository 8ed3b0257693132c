import type { Day } from "@/types/time";
import { defineQuery, type Query } from "./query";
import type { Table } from "./table";

export type Dated = { id: string; date: Day };

export type DayPageQuery<Entry> = (date: Day, limit: number, offset: number) => Query<Entry[]>;

/** A page of a day's entries for which `only` holds, by `order` and then as they were written. */
export function dayPageQuery<Entry extends Dated>(
	table: Table<Entry>,
	order = "date",
	only = "TRUE",
): DayPageQuery<Entry> {
	return defineQuery([table], (date: Day, limit: number, offset: number) =>
		table.select(`WHERE date = ? AND ${only} ORDER BY ${order}, rowid LIMIT ? OFFSET ?`, date, limit, offset),
	);
}

/** The last entry on or before a day, if there is one. `order` is what the table's index holds after the date. */
export function lastEntryQuery<Entry extends Dated>(table: Table<Entry>, ...order: string[]) {
	const newestFirst = ["date", ...order, "rowid"].map((column) => `${column} DESC`);
	return defineQuery([table], (date: Day) => table.select(`WHERE date <= ? ORDER BY ${newestFirst} LIMIT 1`, date));
}
