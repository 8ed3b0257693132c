import type { Handle } from "@/database/handle";
import { ALL_RECORDS } from "@/screens/records";
import type { Day } from "@/types/time";
import type { Contents } from "../types";
import { countsOf } from "./tables";

export async function contentsOf(backup: Handle): Promise<Contents> {
	const ranges = ALL_RECORDS.flatMap(({ table, writtenOn: day }) =>
		day ? `SELECT min(${day}) AS first, max(${day}) AS last FROM ${table.name}` : [],
	);
	const [range] = await backup.rows<Record<"first" | "last", Day | null>>(
		`SELECT min(date(first)) AS first, max(date(last)) AS last FROM (${ranges.join(" UNION ALL ")})`,
	);
	return { counts: await countsOf(backup), first: range?.first ?? null, last: range?.last ?? null };
}
