import { commit, defineQuery, defineTable, perDay, selectRows } from "@/database";
import type { Day, Timestamp } from "@/types/time";
import { shiftDay } from "@/utils/days";
import type { Task, TaskFilter } from "./types";

export const taskTable = defineTable<Task>("tasks", {
	id: "plain",
	title: "plain",
	notes: "plain",
	dueDate: "plain",
	dueTime: "plain",
	priority: "plain",
	done: "flag",
	doneAt: "plain",
	createdAt: "plain",
	updatedAt: "plain",
});

/** Counting stops here, so that it costs the same after years of tasks. */
export const COUNT_LIMIT = 100;

// Each list follows an index in its own order, so a page reads no more rows than it shows. ?1 is today.
const BY_DAY = "ORDER BY dueDate, priorityRank, timeRank, createdRank, rowid";
const BY_PRIORITY = "ORDER BY priorityRank, dueDate, timeRank, createdRank, rowid";
const LISTS = {
	overdue: `INDEXED BY openTasksByPriority WHERE NOT done AND priorityRank IN (0, 1, 2) AND dueDate < ?1 ${BY_PRIORITY}`,
	today: `INDEXED BY openTasksByDay WHERE NOT done AND dueDate = ?1 ${BY_DAY}`,
	upcoming: `INDEXED BY openTasksByDay WHERE NOT done AND dueDate > ?1 ${BY_DAY}`,
	undated: `INDEXED BY openTasksByDay WHERE NOT done AND dueDate IS NULL ${BY_DAY}`,
	done: "INDEXED BY doneTasks WHERE done ORDER BY doneAt DESC",
};

const countOf = (list: keyof typeof LISTS): string =>
	`(SELECT count(*) FROM (SELECT 1 FROM tasks ${LISTS[list]} LIMIT ${COUNT_LIMIT}))`;

export const taskCounts = defineQuery([taskTable], async (today: Day) => {
	const [counts] = await selectRows<Record<TaskFilter, number>>(
		`SELECT ${countOf("overdue")} + ${countOf("today")} AS today, ${countOf("upcoming")} AS upcoming,
		${countOf("undated")} AS undated, ${countOf("done")} AS done`,
		today,
	);
	return counts;
});

export const taskPage = defineQuery([taskTable], (filter: TaskFilter, today: Day, limit: number, offset: number) => {
	const upTo = (list: keyof typeof LISTS): string => `SELECT rowid FROM tasks ${LISTS[list]} LIMIT ?2 + ?3`;
	const overdueThenToday = `WHERE rowid IN (SELECT * FROM (${upTo("overdue")}) UNION ALL SELECT * FROM (${upTo("today")}))
		ORDER BY dueDate = ?1, priorityRank, dueDate, timeRank, createdRank, rowid`;
	return taskTable.select(
		`${filter === "today" ? overdueThenToday : LISTS[filter]} LIMIT ?2 OFFSET ?3`,
		today,
		limit,
		offset,
	);
});

/** Those ticked today are among them, so that a tick on Today can be seen and taken back. */
export const overduePage = defineQuery([taskTable], (today: Day, limit: number, offset: number) =>
	taskTable.select(
		`WHERE rowid IN (
			SELECT * FROM (SELECT rowid FROM tasks ${LISTS.overdue} LIMIT ?2 + ?3)
			UNION ALL
			SELECT rowid FROM tasks INDEXED BY doneTasks WHERE done AND doneAt BETWEEN ?1 AND ?4 AND dueDate < ?1
		) ${BY_PRIORITY} LIMIT ?2 OFFSET ?3`,
		today,
		limit,
		offset,
		shiftDay(today, 1),
	),
);

export const duePage = defineQuery([taskTable], (day: Day, limit: number, offset: number) =>
	taskTable.select(`WHERE dueDate = ? ${BY_DAY} LIMIT ? OFFSET ?`, day, limit, offset),
);

export const taskProgress = defineQuery([taskTable], async (day: Day) => {
	const sql = "SELECT count(*) AS due, total(done) AS done FROM tasks WHERE dueDate = ?";
	const [progress = { due: 0, done: 0 }] = await selectRows<{ due: number; done: number }>(sql, day);
	return progress;
});

export const DAILY_TASKS = perDay<{ due: number; done: number }>(
	taskTable,
	"json_object('due', count(*), 'done', sum(done))",
	"dueDate",
);

export function markTask(id: string, done: boolean, now: Timestamp): Promise<void> {
	const sql = "UPDATE tasks SET done = ?, doneAt = ?, updatedAt = ? WHERE id = ?";
	return commit(taskTable.change(sql, Number(done), done ? now : null, now, id));
}
