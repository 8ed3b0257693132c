import { defineQuery, defineTable, perDay, selectRows, type Change } from "@/database";
import type { Day, Timestamp } from "@/types/time";
import type { Occurrence, Task, TaskFilter } from "./types";

const COLUMNS = {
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
	alert: "plain",
	repeat: "plain",
	seriesId: "plain",
	anchor: "plain",
	missed: "flag",
	followsMiss: "flag",
} as const;

export const taskTable = defineTable<Task>("tasks", COLUMNS);

const IS_OPEN = "NOT done AND NOT missed";

/** Counting stops here, so that it costs the same after years of tasks. */
export const COUNT_LIMIT = 100;

// Each list follows an index in its own order, so a page reads no more rows than it shows. ?1 is today.
const BY_DAY = "ORDER BY dueDate, priorityRank, timeRank, createdRank, rowid";
const BY_PRIORITY = "ORDER BY priorityRank, dueDate, timeRank, createdRank, rowid";
const LISTS = {
	overdue: `INDEXED BY openTasksByPriority WHERE ${IS_OPEN} AND priorityRank IN (0, 1, 2) AND dueDate < ?1 ${BY_PRIORITY}`,
	today: `INDEXED BY openTasksByDay WHERE ${IS_OPEN} AND dueDate = ?1 ${BY_DAY}`,
	upcoming: `INDEXED BY openTasksByDay WHERE ${IS_OPEN} AND dueDate > ?1 ${BY_DAY}`,
	undated: `INDEXED BY openTasksByDay WHERE ${IS_OPEN} AND dueDate IS NULL ${BY_DAY}`,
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

/** Those ticked today are among them, so that a tick on Today can be seen and taken back. */
export const overduePage = defineQuery([taskTable], (today: Day, limit: number, offset: number) =>
	taskTable.select(
		`WHERE rowid IN (
			SELECT * FROM (SELECT rowid FROM tasks ${LISTS.overdue} LIMIT ?2 + ?3)
			UNION ALL
			SELECT rowid FROM tasks INDEXED BY doneTasks WHERE done AND dueDate < ?1 AND substr(doneAt, 1, 10) = ?1
				AND julianday(doneAt) BETWEEN julianday(?1) - 1 AND julianday(?1) + 2
		) ${BY_PRIORITY} LIMIT ?2 OFFSET ?3`,
		today,
		limit,
		offset,
	),
);

export const duePage = defineQuery([taskTable], (day: Day, limit: number, offset: number) =>
	taskTable.select(`WHERE dueDate = ? ${BY_DAY} LIMIT ? OFFSET ?`, day, limit, offset),
);

type DayCounts = Record<"due" | "done" | "overdue", number>;

export const dayCounts = defineQuery([taskTable], async (today: Day) => {
	const sql = `SELECT count(*) AS due, total(done) AS done, ${countOf("overdue")} AS overdue FROM tasks WHERE dueDate = ?1`;
	const [counts = { due: 0, done: 0, overdue: 0 }] = await selectRows<DayCounts>(sql, today);
	return counts;
});

export const DAILY_TASKS = perDay<{ due: number; done: number }>(
	taskTable,
	"json_object('due', count(*), 'done', sum(done))",
	"dueDate",
);

const selectOccurrences = taskTable.select as (...args: Parameters<typeof taskTable.select>) => Promise<Occurrence[]>;

export const openOccurrence = defineQuery([taskTable], async (seriesId: string | null) => {
	const [open] = await selectOccurrences(`WHERE seriesId = ? AND ${IS_OPEN}`, seriesId);
	return open ?? null;
});

export function overdueOccurrences(today: Day): Promise<Occurrence[]> {
	return selectOccurrences(
		`INDEXED BY openOccurrences WHERE seriesId IS NOT NULL AND ${IS_OPEN} AND dueDate < ?`,
		today,
	);
}

/** The open tasks with an alert that may still ring. An overdue repeat has its later dates. */
export async function alertingTasks(today: Day): Promise<Task[]> {
	const [overdue, ahead] = await Promise.all([
		overdueOccurrences(today),
		taskTable.select(`INDEXED BY alertingTasks WHERE alert IS NOT NULL AND ${IS_OPEN} AND dueDate >= ?`, today),
	]);
	return [...overdue.filter(({ alert }) => alert !== null), ...ahead];
}

/** The task that an alert was for: its repeat's occurrence on that day, or else the open one. Null once it is gone. */
export async function taskOfAlert({ recordId, day }: { recordId: string; day: Day }): Promise<Task | null> {
	const [onDay] = await taskTable.select("WHERE seriesId = ? AND dueDate = ? AND NOT missed", recordId, day);
	return onDay ?? (await openOccurrence(recordId).load()) ?? taskTable.byId(recordId).load();
}

/** Reads the days, from `firstOf` each task on, that other occurrences of its repeat stand on. */
export async function takenDays(
	tasks: Occurrence[],
	firstOf: (task: Occurrence) => Day,
): Promise<(task: Task) => Day[]> {
	const rows = await selectRows<{ owner: string; dueDate: Day }>(
		`SELECT value ->> 0 AS owner, dueDate FROM json_each(?) CROSS JOIN tasks
		WHERE tasks.id <> value ->> 0 AND seriesId = value ->> 1 AND dueDate >= value ->> 2`,
		JSON.stringify(tasks.map((task) => [task.id, task.seriesId, firstOf(task)])),
	);
	return ({ id }) => rows.filter(({ owner }) => owner === id).map(({ dueDate }) => dueDate);
}

// A morning can close and make dozens of tasks before Today paints, so these take any number in one statement.
const AMONG = "id IN (SELECT value FROM json_each(?))";
const idsOf = (tasks: Task[]): string => JSON.stringify(tasks.map(({ id }) => id));

export async function storedIds(tasks: Task[]): Promise<string[]> {
	return (await selectRows<{ id: string }>(`SELECT id FROM tasks WHERE ${AMONG}`, idsOf(tasks))).map(({ id }) => id);
}

export function closingAsMissed(tasks: Occurrence[]): Change {
	return taskTable.change(`UPDATE tasks SET missed = 1 WHERE ${AMONG}`, idsOf(tasks));
}

export function inserting(tasks: Task[]): Change {
	const fields = Object.keys(COLUMNS);
	const values = fields.map((field) => `value ->> '${field}'`);
	return taskTable.change(`INSERT INTO tasks (${fields}) SELECT ${values} FROM json_each(?)`, JSON.stringify(tasks));
}

/** Makes a repeat's open occurrence say whether the one before it was missed. */
export function updatingFollowsMiss(seriesId: string): Change {
	return taskTable.change(
		`UPDATE tasks SET followsMiss = (
			SELECT missed FROM tasks AS earlier WHERE seriesId = ?1 AND dueDate < tasks.dueDate ORDER BY dueDate DESC LIMIT 1
		) IS 1 WHERE seriesId = ?1 AND ${IS_OPEN}`,
		seriesId,
	);
}

export type Move = { id: string; from: Day; to: Day };

/** The moves that bring every overdue task to today. */
export function overdueMoves(today: Day): Promise<Move[]> {
	return selectRows<Move>(`SELECT id, dueDate AS "from", ?1 AS "to" FROM tasks ${LISTS.overdue}`, today);
}

/** A task that has been closed or given another date meanwhile stays where it is. */
export function moving(moves: Move[], now: Timestamp): Change {
	return taskTable.change(
		`UPDATE tasks SET dueDate = value ->> 'to', updatedAt = ? FROM json_each(?)
		WHERE tasks.id = value ->> 'id' AND +dueDate = value ->> 'from' AND ${IS_OPEN}`,
		now,
		JSON.stringify(moves),
	);
}
