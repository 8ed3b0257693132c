import { newId, type Change } from "@/database";
import type { Day } from "@/types/time";
import { moveTable, skipTable, storedAmong, taskTable } from "./database";
import { runningSeries } from "./seriesReads";
import type { Series, Task, TaskMove } from "./types";
import type { Revision } from "./utils/revisions";
import { isOccurrence, templateOf } from "./utils/series";
import { upToDate } from "./utils/upToDate";

/** A task that has left its repeat, or its date, still holds the id that this date's occurrence would get. */
async function withFreeIds(tasks: readonly Task[], known: readonly Task[]): Promise<Task[]> {
	const places = new Set(known.map(({ id, standsFor }) => id + standsFor));
	const made = new Set(tasks.filter(({ id, standsFor }) => !places.has(id + standsFor)));
	const used = new Set([...known, ...(await storedAmong([...made]))].map(({ id }) => id));
	return tasks.map((task) => (made.has(task) && used.has(task.id) ? { ...task, id: newId() } : task));
}

/** The changes from one set of stored tasks to another. An open occurrence then says whether the one before was missed. */
function replacing(before: readonly Task[], after: readonly Task[], byUser: readonly Task[]): Change[] {
	const touched = new Set(byUser.map(({ id }) => id));
	const changes = taskTable.replace(before, after, ({ id }) => touched.has(id));
	const seriesIds = new Set(after.flatMap(({ seriesId }) => seriesId ?? []));
	if (changes.length === 0 || seriesIds.size === 0) return changes;
	const sql = `UPDATE tasks INDEXED BY openOccurrences SET followsMiss = (
			SELECT missed FROM tasks AS earlier WHERE seriesId = tasks.seriesId AND standsFor < tasks.standsFor
			ORDER BY standsFor DESC LIMIT 1
		) IS 1 WHERE seriesId IS NOT NULL AND NOT done AND NOT missed AND seriesId IN (SELECT value FROM json_each(?))`;
	return [...changes, taskTable.change(sql, JSON.stringify([...seriesIds]))];
}

/** The days that have passed keep the tasks that leave them, as they stood, until those come back. */
export function movingBetweenDays(before: readonly Task[], after: readonly Task[], today: Day): Change[] {
	const onPastDays = (tasks: readonly Task[]): TaskMove[] =>
		tasks.flatMap(({ id, seriesId, dueDate: date, done }) =>
			date !== null && date < today ? { id: `${id} ${date}`, taskId: id, seriesId, date, wasDone: done } : [],
		);
	return moveTable.replace(onPastDays(after), onPastDays(before));
}

function skipping(seriesId: string, { skip, unskip }: Revision): Change[] {
	if (skip) return [skipTable.put({ id: `${seriesId} ${skip}`, seriesId, date: skip })];
	return unskip ? [skipTable.remove(`${seriesId} ${unskip}`)] : [];
}

/** `task` is as it is stored, or else as it was shown. */
export type Subject = { task: Task; isStored: boolean; series: Series };

/** The changes that carry out a revision, and bring the task's repeat up to date with it. */
export async function revising({ task, isStored, series }: Subject, revision: Revision, today: Day): Promise<Change[]> {
	const { put = [], drop = [], unskip } = revision;
	// An occurrence that leaves its repeat takes its date along.
	const skip = put.some((each) => each.id === task.id && !isOccurrence(each)) ? task.standsFor : revision.skip;
	const before: Task[] = [...series.occurrences.filter(({ id }) => id !== task.id), ...(isStored ? [task] : [])];
	const touched = new Set([...put, ...drop].map(({ id }) => id));
	const revised = [...before.filter(({ id }) => !touched.has(id)), ...put];

	const skipped = [...series.skipped.filter((date) => date !== unskip), ...(skip ? [skip] : [])];
	const next = { occurrences: revised.filter(isOccurrence), skipped };
	const { template = templateOf(series) ?? templateOf(next) } = revision;
	const after =
		template && isOccurrence(template)
			? [...revised.filter((each) => !isOccurrence(each)), ...upToDate(next, template, today)]
			: revised;

	// A finished task that stays finished only has its date corrected.
	const moved = put.filter(
		({ id, dueDate, done }) => id === task.id && dueDate !== task.dueDate && !(done && task.done),
	);
	return [
		...replacing(before, await withFreeIds(after, revised), put),
		...(isStored && moved.length > 0 ? movingBetweenDays([task], moved, today) : []),
		...(task.seriesId === null ? [] : skipping(task.seriesId, { skip, unskip })),
	];
}

/** The changes that put tasks that were `moved`, if any, and bring every repeat up to date. */
export async function catchingUp(today: Day, moved: readonly Task[] = []): Promise<Change[]> {
	const all = await runningSeries(today);
	const movedById = new Map(moved.filter(isOccurrence).map((task) => [task.id, task]));
	const before = all.flatMap(({ occurrences }) => occurrences);
	const after = all.flatMap((series) => {
		const template = templateOf(series);
		const occurrences = series.occurrences.map((task) => movedById.get(task.id) ?? task);
		return template ? upToDate({ ...series, occurrences }, template, today) : occurrences;
	});
	return replacing(
		before,
		[...(await withFreeIds(after, before)), ...moved.filter((task) => !isOccurrence(task))],
		moved,
	);
}
