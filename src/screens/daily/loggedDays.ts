import { defineQuery, selectList, selectRows, type Query } from "@/database";
import { ALL_RECORDS } from "@/screens/records";
import type { Day } from "@/types/time";

type Edge = "firstDay" | "lastDay" | "keptSince";

function edgeQuery(aggregate: "min" | "max", ...edges: Edge[]): (today: Day) => Query<Day> {
	const dated = ALL_RECORDS.filter((records) => edges.some((edge) => records[edge]));
	const selects = dated.flatMap((records) => edges.flatMap((edge) => records[edge] ?? []));
	const sql = `SELECT ${aggregate}(?1, ${selects.map((select) => `coalesce((${select}), ?1)`)}) AS day`;
	const tables = dated.map(({ table }) => table);
	return defineQuery(tables, async (today: Day) => (await selectRows<{ day: Day }>(sql, today))[0]?.day ?? today);
}

/** The first day that has any facts, or today if none before it has. */
export const firstLoggedDay = edgeQuery("min", "firstDay");

/** The same for any record, also one that gives no day its facts. */
export const firstKeptDay = edgeQuery("min", "firstDay", "keptSince");

/** Today, or the last day with an entry where a flight west or a clock set back has left one ahead. */
export const lastReachableDay = edgeQuery("max", "lastDay");

/** Every day up to `last` that may have facts, oldest first. */
export async function loggedDays(last: Day): Promise<Day[]> {
	const all = ["SELECT NULL AS day", ...ALL_RECORDS.flatMap(({ days }) => days ?? [])].join(" UNION ");
	return (await selectList<Day>("day", `(${all}) WHERE day <= ?`, last)).sort();
}
