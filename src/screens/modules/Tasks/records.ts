import type { ModuleRecords } from "@/database";
import { DAY, DAY_LIST, objectList, TIME, TIMESTAMP } from "@/database/shapes";
import { moveTable, skipTable, taskTable } from "./database";
import { joinTaskRecords } from "./restoring";

const STEPS = objectList(
	(step) => `json_type(${step}, '$.id') = 'integer' AND json_type(${step}, '$.text') = 'text'
		AND json_type(${step}, '$.done') IN ('true', 'false')`,
);

export const TASK_RECORDS: ModuleRecords = {
	tables: [
		{
			table: taskTable,
			countedAs: "backup.kinds.tasks",
			namedBy: "title",
			shapes: {
				dueDate: DAY,
				anchor: DAY,
				standsFor: DAY,
				dueTime: TIME,
				owedBefore: DAY_LIST,
				steps: STEPS,
				doneAt: TIMESTAMP,
				lastTickAt: TIMESTAMP,
				createdAt: TIMESTAMP,
				updatedAt: TIMESTAMP,
			},
			writtenOn: "substr(coalesce(doneAt, createdAt), 1, 10)",
			days: "SELECT dueDate FROM tasks WHERE dueDate NOTNULL UNION SELECT date FROM taskMoves",
			firstDay: `SELECT min(day) FROM (SELECT min(dueDate) AS day FROM tasks UNION ALL SELECT min(date) FROM taskMoves)`,
			keptSince: "SELECT substr(createdAt, 1, 10) FROM tasks WHERE rowid = (SELECT min(rowid) FROM tasks)",
		},
		{ table: skipTable, shapes: { date: DAY } },
		{ table: moveTable, shapes: { date: DAY } },
	],
	join: (joining) => joinTaskRecords(joining),
};
