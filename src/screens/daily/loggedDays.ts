import { defineQuery, selectRows, type Query } from "@/database";
import { ALL_RECORDS } from "@/screens/records";
import type { Day } from "@/types/time";

function edgeQuery(edge: "firstDay" | "lastDay", aggregate: "min" | "max"): (today: Day) => Query<Day> {
	const dated = ALL_RECORDS.filter((records) => records[edge]);
	const sql = `SELECT ${aggregate}(?1, ${dated.map((records) => `coalesce((${records[edge]}), ?1)`)}) AS day`;
	const tables = dated.map(({ table }) => table);
	return defineQuery(tables, async (today: Day) => (await selectRows<{ day: Day }>(sql, today))[0]?.day ?? today);
}

/** The first day that has any facts, or today if none before it has. */
export const firstLoggedDay = edgeQuery("firstDay", "min");

/** Today, or the last day with an entry where a flight west or a clock set back has left one ahead. */
export const lastReachableDay = edgeQuery("lastDay", "max");
