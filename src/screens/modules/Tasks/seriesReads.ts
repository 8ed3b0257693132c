import { defineQuery } from "@/database";
import type { Day } from "@/types/time";
import { skipTable, taskTable } from "./database";
import type { Occurrence, Series, Task } from "./types";
import { isOccurrence, templateOf, unrecordedOn } from "./utils/series";

const NO_SERIES: Series = { occurrences: [], skipped: [] };

const OPEN_OCCURRENCES = "tasks INDEXED BY openOccurrences WHERE seriesId IS NOT NULL AND NOT done AND NOT missed";

/** `wanted` selects each repeat's id as `series`, and the date of its earliest open occurrence as `earliest`. ?1 is today. */
async function readSeries(wanted: string, ...params: string[]): Promise<Map<string, Series>> {
	const ranges = `(SELECT series, min(earliest, date(?1, '-1 day')) AS since FROM (${wanted}))`;
	const rowsBy = (table: string, day: string): string =>
		`SELECT ${table}.rowid FROM ${ranges} CROSS JOIN ${table} WHERE seriesId = series AND ${day} >= since`;
	const [tasks, skips] = await Promise.all([
		taskTable.select(`WHERE rowid IN (${rowsBy("tasks", "standsFor")} UNION ${rowsBy("tasks", "dueDate")})`, ...params),
		skipTable.select(`WHERE rowid IN (${rowsBy("taskSkips", "date")})`, ...params),
	]);

	const all = new Map<string, Series>();
	function named(id: string): Series {
		const series = all.get(id) ?? { occurrences: [], skipped: [] };
		all.set(id, series);
		return series;
	}
	for (const task of tasks.filter(isOccurrence)) named(task.seriesId).occurrences.push(task);
	for (const { seriesId, date } of skips) named(seriesId).skipped.push(date);
	return all;
}

async function runningWhere(condition: string, today: Day): Promise<Series[]> {
	const wanted = `SELECT seriesId AS series, min(standsFor) AS earliest FROM ${OPEN_OCCURRENCES}
		GROUP BY seriesId HAVING ${condition}`;
	return [...(await readSeries(wanted, today)).values()];
}

export const runningSeries = (today: Day): Promise<Series[]> => runningWhere("true", today);

export const alertingSeries = (today: Day): Promise<Series[]> => runningWhere("count(alert) > 0", today);

/** The repeats' dates on a day that have no record, each with the occurrence that it is copied from. Today's all have one. */
export const unrecordedTasks = defineQuery([taskTable, skipTable], async (day: Day, today: Day) =>
	(day === today ? [] : await runningSeries(today)).flatMap((series) =>
		unrecordedOn(day, series, today).map((task) => ({ task, templateId: templateOf(series)?.id })),
	),
);

/** A task's repeat, read back at least as far as `since`. */
export async function seriesOf({ seriesId }: Task, today: Day, since: Day = today): Promise<Series> {
	if (seriesId === null) return NO_SERIES;
	const wanted = `SELECT ?2 AS series, min(coalesce(min(standsFor), ?3), ?3) AS earliest
		FROM ${OPEN_OCCURRENCES} AND seriesId = ?2`;
	return (await readSeries(wanted, today, seriesId, since)).get(seriesId) ?? NO_SERIES;
}

/** The occurrence whose row speaks for a repeat. */
export const listedOccurrence = defineQuery([taskTable], async (seriesId: string) => {
	const [listed] = await taskTable.select(
		`WHERE rowid IN (SELECT rowid FROM ${OPEN_OCCURRENCES} AND seriesId = ?) AND NOT isFolded ORDER BY dueDate LIMIT 1`,
		seriesId,
	);
	return (listed as Occurrence | undefined) ?? null;
});

/** The task that an alert was for: its repeat's occurrence for that date, or else the listed one. Null once it is gone. */
export async function taskOfAlert({ id, day }: { id: string; day: Day }): Promise<Task | null> {
	const [own] = await taskTable.select("WHERE seriesId = ? AND standsFor = ? AND NOT missed AND NOT isFolded", id, day);
	return own ?? (await listedOccurrence(id).load()) ?? taskTable.byId(id).load();
}
