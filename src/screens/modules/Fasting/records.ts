import type { TableRecords } from "@/database";
import { fastTable, protocolTable } from "./database";

export const FASTING_RECORDS: TableRecords[] = [
	{
		table: protocolTable,
		// A fast carries its protocol's name and hours, so a namesake can be hidden with nothing lost.
		join: {
			named: "NOT hidden",
			ifNamesake: ["UPDATE backup.fastProtocols SET hidden = 1 WHERE id = ?1 AND NOT builtIn"],
		},
	},
	{
		table: fastTable,
		countedAs: "backup.kinds.fasts",
		writtenOn: "substr(start, 1, 10)",
		firstDay: "SELECT substr(end, 1, 10) FROM fasts WHERE endRank IS NOT NULL ORDER BY endRank LIMIT 1",
		// A running fast overlaps all that ends after its start. Fasts that only touch do not overlap.
		join: {
			unless: `coalesce(endRank, 1e9) > (SELECT startRank FROM main.fasts WHERE status = 'active')
			OR coalesce(endRank, 1e9) >
				(SELECT startRank FROM main.fasts WHERE endRank > theirs.startRank ORDER BY endRank LIMIT 1)`,
		},
	},
];
