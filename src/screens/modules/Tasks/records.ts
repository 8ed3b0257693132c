import type { TableRecords } from "@/database";
import { taskTable } from "./database";

export const TASK_RECORDS: TableRecords[] = [
	{
		table: taskTable,
		countedAs: "backup.kinds.tasks",
		writtenOn: "substr(coalesce(doneAt, createdAt), 1, 10)",
		firstDay: "SELECT min(dueDate) FROM tasks",
		// A repeat has one occurrence a day, and its open one is its last. A unique index allows only one that is open.
		join: {
			unless: `seriesId IS NOT NULL AND EXISTS (
			SELECT 1 FROM main.tasks WHERE seriesId = theirs.seriesId
				AND dueDate BETWEEN theirs.dueDate AND iif(theirs.done OR theirs.missed, theirs.dueDate, '9999')
		)`,
		},
	},
];
