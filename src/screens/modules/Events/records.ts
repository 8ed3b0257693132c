import type { TableRecords } from "@/database";
import { eventTable } from "./database";

export const EVENT_RECORDS: TableRecords[] = [
	{
		table: eventTable,
		countedAs: "backup.kinds.events",
		// A repeat's rows share out its days. One is added only if the phone's rows of that repeat hold no day beyond what
		// they hold in the backup, or a day would show twice.
		join: {
			unless: `coalesce(seriesId, id) IN (
			SELECT coalesce(ours.seriesId, ours.id) FROM main.events AS ours LEFT JOIN backup.events AS twin USING (id)
			WHERE twin.id IS NULL
				OR coalesce(twin.lastDay, '9999') < coalesce(ours.lastDay, '9999')
				OR EXISTS (SELECT 1 FROM json_each(twin.skipped) WHERE NOT instr(ours.skipped, value))
		)`,
		},
	},
];
