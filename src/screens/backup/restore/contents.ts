import { ENTRY_TABLES } from "@/database";
import type { Handle } from "@/database/handle";
import type { Day } from "@/types/time";
import type { Contents } from "../types";
import { countsOf } from "./tables";

/** Each is a day and the table that it is read from. Plans for days ahead say nothing of when a backup was made. */
const DAYS = [
	...ENTRY_TABLES.map((table) => ["date", table]),
	["substr(coalesce(doneAt, createdAt), 1, 10)", "tasks"],
	["substr(start, 1, 10)", "fasts"],
];

export async function contentsOf(backup: Handle): Promise<Contents> {
	const ranges = DAYS.map(([day, table]) => `SELECT min(${day}) AS first, max(${day}) AS last FROM ${table}`);
	const [range] = await backup.rows<Record<"first" | "last", Day | null>>(
		`SELECT min(date(first)) AS first, max(date(last)) AS last FROM (${ranges.join(" UNION ALL ")})`,
	);
	return { counts: await countsOf(backup), first: range?.first ?? null, last: range?.last ?? null };
}
