import type { Handle } from "@/database/handle";
import { ALL_RECORDS } from "@/screens/records";
import type { DateRange } from "../types";

export async function datesIn(backup: Handle): Promise<DateRange> {
	const ranges = ALL_RECORDS.flatMap(({ table, writtenOn: day }) =>
		day ? `SELECT min(${day}) AS first, max(${day}) AS last FROM ${table.name}` : [],
	);
	const [range = { first: null, last: null }] = await backup.rows<DateRange>(
		`SELECT min(date(first)) AS first, max(date(last)) AS last FROM (${ranges.join(" UNION ALL ")})`,
	);
	return range;
}
