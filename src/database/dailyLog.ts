import type { Day } from "@/types/time";
import { defineQuery, type Query } from "./query";
import { selectRows } from "./table";

type ByDay<Value> = Partial<Record<Day, Value>>;

/** A SELECT of one `day` and one JSON `value` for each day from ?1 to ?2 that has any. `gives` is only its type. */
export type DailySource<Value> = { table: { name: string }; sql: string; gives?: Value };

/** What several sources hold for a range of days, with the dates that it was read for. */
export type DayByDay<Sources> = { first: Day; last: Day } & {
	[Name in keyof Sources]: Sources[Name] extends DailySource<infer Value> ? ByDay<Value> : never;
};

/** One aggregate of each day's rows. */
export function perDay<Value>(table: { name: string }, aggregate: string, day = "date"): DailySource<Value> {
	const sql = `SELECT ${day} AS day, ${aggregate} AS value FROM ${table.name} WHERE ${day} BETWEEN ?1 AND ?2 GROUP BY ${day}`;
	return { table, sql };
}

/** Reads all the sources in one statement, so that their figures always belong together. */
export function dailyLogQuery<Sources extends Record<string, DailySource<unknown>>>(
	sources: Sources,
): (first: Day, last: Day) => Query<DayByDay<Sources>> {
	const parts = Object.entries(sources).map(
		([name, { sql }]) => `'${name}', json((SELECT json_group_object(day, json(value)) FROM (${sql})))`,
	);
	const tables = Object.values(sources).map(({ table }) => table);
	return defineQuery(tables, async (first: Day, last: Day) => {
		const [row] = await selectRows<{ log: string }>(`SELECT json_object(${parts}) AS log`, first, last);
		return { ...JSON.parse(row?.log ?? "{}"), first, last } as DayByDay<Sources>;
	});
}
