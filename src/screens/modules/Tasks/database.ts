import { defineQuery, defineTable, selectRows, type DailySource } from "@/database";
import type { Day } from "@/types/time";
import type { Task, TaskFilter, TaskMove, TaskSkip } from "./types";

export const taskTable = defineTable<Task>("tasks", {
	id: "plain",
	title: "plain",
	notes: "plain",
	dueDate: "plain",
	dueTime: "plain",
	priority: "plain",
	done: "flag",
	doneAt: "plain",
	lastTickAt: "plain",
	createdAt: "plain",
	updatedAt: "plain",
	alert: "plain",
	repeat: "plain",
	seriesId: "plain",
	anchor: "plain",
	standsFor: "plain",
	missed: "flag",
	followsMiss: "flag",
	isFolded: "flag",
	owedBefore: "json",
	steps: "json",
});

export const skipTable = defineTable<TaskSkip>("taskSkips", { id: "plain", seriesId: "plain", date: "plain" });

export const moveTable = defineTable<TaskMove>("taskMoves", {
	id: "plain",
	taskId: "plain",
	seriesId: "plain",
	date: "plain",
	wasDone: "flag",
});

const IS_LISTED = "NOT done AND NOT missed AND NOT isFolded";

/** Counting stops here, so that it costs the same after years of tasks. */
export const COUNT_LIMIT = 100;

// Each list follows an index in its own order, so a page reads no more rows than it shows. ?1 is today.
const BY_DAY = "ORDER BY dueDate, priorityRank, timeRank, createdRank, rowid";
const BY_PRIORITY = "ORDER BY priorityRank, dueDate, timeRank, createdRank, rowid";
const LISTS = {
	overdue: `INDEXED BY listedTasksByPriority WHERE ${IS_LISTED} AND priorityRank IN (0, 1, 2) AND dueDate < ?1 ${BY_PRIORITY}`,
	today: `INDEXED BY listedTasksByDay WHERE ${IS_LISTED} AND dueDate = ?1 ${BY_DAY}`,
	upcoming: `INDEXED BY listedTasksByDay WHERE ${IS_LISTED} AND dueDate > ?1 ${BY_DAY}`,
	undated: `INDEXED BY listedTasksByDay WHERE ${IS_LISTED} AND dueDate IS NULL ${BY_DAY}`,
	done: "INDEXED BY doneTasks WHERE done ORDER BY julianday(doneAt) DESC",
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

/** Those ticked today are among them, so that a tick on Today can be taken back. A repeat keeps to one row. */
export const overduePage = defineQuery([taskTable], (today: Day, limit: number, offset: number) =>
	taskTable.select(
		`WHERE rowid IN (
			SELECT * FROM (SELECT rowid FROM tasks ${LISTS.overdue} LIMIT ?2 + ?3)
			UNION ALL
			SELECT rowid FROM tasks INDEXED BY doneTasks WHERE done AND dueDate < ?1 AND substr(doneAt, 1, 10) = ?1
				AND julianday(doneAt) BETWEEN julianday(?1) - 1 AND julianday(?1) + 2
				AND NOT EXISTS (
					SELECT 1 FROM tasks AS later WHERE seriesId = tasks.seriesId AND dueDate > tasks.dueDate AND dueDate <= ?1
				)
		) ${BY_PRIORITY} LIMIT ?2 OFFSET ?3`,
		today,
		limit,
		offset,
	),
);

export const overdueTasks = (today: Day): Promise<Task[]> => taskTable.select(LISTS.overdue, today);

/** The moves of tasks that have not come back. A single task's go with it, where a repeat's records come and go. */
const MOVED_AWAY = `taskMoves LEFT JOIN tasks ON tasks.id = taskId
	WHERE dueDate IS NOT date AND coalesce(tasks.id, taskMoves.seriesId) IS NOT NULL`;

/** Every task that counts on a day, also one that was moved on after the day had passed. */
export const duePage = defineQuery([taskTable], (day: Day, limit: number, offset: number) =>
	taskTable.select(
		`WHERE rowid IN (
			SELECT * FROM (SELECT rowid FROM tasks WHERE dueDate = ?1 ${BY_DAY} LIMIT ?2 + ?3)
			UNION ALL
			SELECT tasks.rowid FROM ${MOVED_AWAY} AND date = ?1
		) ORDER BY priorityRank, timeRank, createdRank, rowid LIMIT ?2 OFFSET ?3`,
		day,
		limit,
		offset,
	),
);

/** A day's first open tasks and its last ticked ones, up to `limit` of each. */
export const dayTasks = defineQuery([taskTable], (day: Day, limit: number) =>
	taskTable.select(
		`WHERE rowid IN (
			SELECT * FROM (SELECT rowid FROM tasks INDEXED BY tasksByDay WHERE dueDate = ?1 AND NOT done ${BY_DAY} LIMIT ?2)
			UNION ALL
			SELECT * FROM (SELECT rowid FROM tasks INDEXED BY tasksByDay WHERE dueDate = ?1 AND done ORDER BY doneAt DESC LIMIT ?2)
		) ${BY_DAY}`,
		day,
		limit,
	),
);

/** One row for each task that counts on a day from ?1 to `last`. */
const countedUpTo = (last: string): string => `(
	SELECT dueDate AS day, done FROM tasks WHERE dueDate BETWEEN ?1 AND ${last}
	UNION ALL
	SELECT date, wasDone FROM ${MOVED_AWAY} AND date BETWEEN ?1 AND ${last}
)`;

type DayCounts = Record<"due" | "done" | "overdue", number>;

export const dayCounts = defineQuery([taskTable], async (today: Day) => {
	const sql = `SELECT count(*) AS due, total(done) AS done, ${countOf("overdue")} AS overdue FROM ${countedUpTo("?1")}`;
	const [counts = { due: 0, done: 0, overdue: 0 }] = await selectRows<DayCounts>(sql, today);
	return counts;
});

export const DAILY_TASKS: DailySource<{ due: number; done: number }> = {
	table: taskTable,
	sql: `SELECT day, json_object('due', count(*), 'done', sum(done)) AS value FROM ${countedUpTo("?2")} GROUP BY day`,
};

/** Those that do not repeat. */
export function alertingTasks(today: Day): Promise<Task[]> {
	const clauses = "INDEXED BY alertingTasks WHERE alert IS NOT NULL AND seriesId IS NULL AND NOT done AND dueDate >= ?";
	return taskTable.select(clauses, today);
}

/** These tasks as they are stored now. */
export async function storedAmong(tasks: readonly Task[]): Promise<Task[]> {
	const ids = JSON.stringify(tasks.map(({ id }) => id));
	return tasks.length > 0 ? taskTable.select("WHERE id IN (SELECT value FROM json_each(?))", ids) : [];
}
