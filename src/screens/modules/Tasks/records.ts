import type { TableRecords } from "@/database";
import { moveTable, skipTable, taskTable } from "./database";

export const TASK_RECORDS: TableRecords[] = [
	{
		table: taskTable,
		countedAs: "backup.kinds.tasks",
		writtenOn: "substr(coalesce(doneAt, createdAt), 1, 10)",
		firstDay: `SELECT min(day) FROM (SELECT min(dueDate) AS day FROM tasks UNION ALL SELECT min(date) FROM taskMoves)`,
		// A repeat has one occurrence for a date, and one that the phone has gone past or skipped is not opened again.
		join: {
			unless: `seriesId IS NOT NULL AND (EXISTS (
				SELECT 1 FROM main.tasks WHERE seriesId = theirs.seriesId
					AND standsFor BETWEEN theirs.standsFor AND iif(theirs.done OR theirs.missed, theirs.standsFor, '9999')
			) OR NOT done AND NOT missed AND (seriesId, standsFor) IN (SELECT seriesId, date FROM main.taskSkips))`,
		},
	},
	{
		table: skipTable,
		join: { unless: "EXISTS (SELECT 1 FROM main.tasks WHERE seriesId = theirs.seriesId AND standsFor = date)" },
	},
	{ table: moveTable },
];
