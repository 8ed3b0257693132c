import { commit, newId, type Change } from "@/database";
import type { Day } from "@/types/time";
import { changedFields } from "@/utils/changedFields";
import type { Scope } from "@/utils/repeats";
import { dayOf, stampNow } from "@/utils/timestamps";
import { catchingUp, movingBetweenDays, revising, type Subject } from "./changes";
import { overdueTasks, storedAmong, taskTable } from "./database";
import { listedOccurrence, seriesOf } from "./seriesReads";
import type { Occurrence, Task } from "./types";
import { editing, reopened, stopping, ticking, type Revision, type Settling } from "./utils/revisions";
import { isOccurrence, isOpen, isOverdue, ONE_OFF, templateOf, ticked, unrecordedOn } from "./utils/series";
import { unticked } from "./utils/steps";

/** Takes a write back, as far as later ones have left it standing. */
export type Undo = () => Promise<unknown>;

const todayNow = (): Day => dayOf(stampNow());

async function subjectOf(shown: Task, today: Day, since?: Day): Promise<Subject> {
	const stored = await taskTable.byId(shown.id).load();
	const task = stored ?? shown;
	return { task, isStored: stored !== null, series: await seriesOf(task, today, since) };
}

/** Commits what `decide` makes of a task as it is stored by then. Gives the tasks that it touched, as they were. */
function revise(shown: Task, decide: (subject: Subject, today: Day) => Revision | false, since?: Day): Promise<Task[]> {
	return commit<Task[]>(async () => {
		const today = todayNow();
		const subject = await subjectOf(shown, today, since);
		const revision = decide(subject, today);
		if (!revision) return { changes: [], result: [] };
		const known = [subject.task, ...subject.series.occurrences];
		const touched = [...(revision.drop ?? []), ...(revision.put ?? [])];
		const result = touched.flatMap(({ id }) => known.find((task) => task.id === id) ?? []);
		return { changes: await revising(subject, revision, today), result };
	});
}

export async function tickTask(shown: Task, settling?: Settling): Promise<Undo> {
	const [done, ...letGo] = await revise(
		shown,
		({ task, isStored, series }) => isStored && !task.done && ticking(task, settling, series, stampNow()),
	);
	function takingBack({ task, isStored, series }: Subject, today: Day): Revision | false {
		const stillLetGo = series.occurrences.filter(({ id, missed }) => missed && letGo.some((owed) => owed.id === id));
		const cleared = series.occurrences.flatMap((each) =>
			letGo.flatMap(({ id, steps }) => (id === each.id && isOpen(each) ? { ...each, steps } : [])),
		);
		const reopening = [
			...(task.done ? [{ ...task, steps: settling === "oldest" ? unticked(task.steps) : task.steps }] : []),
			...stillLetGo,
		];
		return isStored && { put: [...reopening.map((each) => reopened(each, series, today)), ...cleared] };
	}
	return async () => done && revise(done, takingBack, letGo[0]?.dueDate ?? undefined);
}

/** It leaves `updatedAt` alone, since the task itself was not edited. */
export function tickStep(taskId: string, stepId: number, done: boolean): Promise<void> {
	return commit(async () => {
		const task = await taskTable.byId(taskId).load();
		return task
			? taskTable.put(
					{ ...task, steps: task.steps.map((step) => (step.id === stepId ? { ...step, done } : step)) },
					task,
				)
			: [];
	});
}

/** Ticks a repeat's date that has no record yet. */
export async function tickUnrecorded(shown: Occurrence): Promise<void> {
	const id = newId();
	await revise({ ...shown, id }, ({ series }, today) => ({
		put: unrecordedOn(shown.dueDate, series, today).map((task) => ({ ...ticked(task, stampNow()), id })),
	}));
}

/** Takes such a date out of its repeat, and saves the task that it was edited into, if any. */
export async function replaceUnrecorded(shown: Occurrence, edited?: Task): Promise<Undo> {
	const absent = { ...shown, id: newId() };
	const single = edited && { ...edited, ...ONE_OFF, id: absent.id, updatedAt: stampNow() };
	await revise(absent, () => ({
		put: single && [single.done ? ticked(single, stampNow()) : single],
		skip: shown.standsFor,
	}));
	return () => revise(absent, () => ({ unskip: shown.standsFor }));
}

/** Undo makes it done as of when it first was. */
export async function untickTask(shown: Task): Promise<Undo> {
	const [was] = await revise(
		shown,
		({ task, isStored, series }, today) =>
			isStored && task.done && { put: [{ ...reopened(task, series, today), updatedAt: stampNow() }] },
	);
	return async () => was && revise(was, () => ({ put: [was] }));
}

/** Saves only what differs between the form's task and the one that it started `from`. Gives it as it is then stored. */
export async function saveTask(edited: Task, from: Task, scope: Scope = "later"): Promise<Task> {
	const id = await commit(async () => {
		const now = stampNow();
		const today = dayOf(now);
		const edits = changedFields(edited, from);
		const own = await subjectOf(from, today, edits.dueDate ?? undefined);
		// The repeat may have moved on while the form stood open, and the edits go with it.
		const hasMovedOn =
			isOccurrence(from) && isOpen(from) && (!own.isStored || (own.task.missed && !edits.done && scope === "later"));
		const listed = hasMovedOn && (await listedOccurrence(from.seriesId).load());
		const subject = listed ? { ...own, task: listed, isStored: true } : own;
		const revision = editing(subject.task, { edits, scope, newSeriesId: newId(), now }, subject.series);
		return { result: subject.task.id, changes: await revising(subject, revision, today) };
	});
	return (edited.repeat !== "none" && (await taskTable.byId(id).load())) || edited;
}

/** An occurrence's date is skipped, and its repeat goes on. */
export async function removeTask(shown: Task): Promise<Undo> {
	const [was] = await revise(shown, ({ task, isStored }) => isStored && { drop: [task], skip: task.standsFor });
	function restoring(subject: Subject, today: Day): Revision | false {
		const { task, isStored, series } = subject;
		return !isStored && { put: [isOpen(task) ? reopened(task, series, today) : task], unskip: task.standsFor };
	}
	return async () => was && revise(was, restoring);
}

export async function stopRepeat(shown: Occurrence): Promise<Undo> {
	const were = await revise(shown, ({ task, series }, today) => stopping(task, series, today));
	function restoring({ series }: Subject): Revision | false {
		const isAsLeft = ({ id }: Task): boolean => !series.occurrences.some((task) => task.id === id && !task.missed);
		return !templateOf(series) && { put: were.filter(isAsLeft) };
	}
	return () => revise(shown, restoring, were.map(({ dueDate }) => dueDate).sort()[0] ?? undefined);
}

/** Moves these tasks, or else every one that is overdue. A repeat keeps its dates. */
export function moveToToday(chosen?: Task[]): Promise<{ count: number; undo: Undo }> {
	return commit(async () => {
		const updatedAt = stampNow();
		const today = dayOf(updatedAt);
		const overdue = (await (chosen ? storedAmong(chosen) : overdueTasks(today))).filter((task) =>
			isOverdue(task, today),
		);
		const dates = new Map(overdue.map(({ id, dueDate }) => [id, dueDate]));

		async function movingBack(): Promise<Change[]> {
			const unchanged = (await storedAmong(overdue)).filter((task) => isOpen(task) && task.dueDate === today);
			const back = unchanged.map((task) => ({ ...task, dueDate: dates.get(task.id) ?? today }));
			return [...(await catchingUp(todayNow(), back)), ...movingBetweenDays(unchanged, back, today)];
		}

		const moved = overdue.map((task) => ({ ...task, dueDate: today, updatedAt }));
		return {
			changes: [...(await catchingUp(today, moved)), ...movingBetweenDays(overdue, moved, today)],
			result: { count: moved.length, undo: () => commit(movingBack) },
		};
	});
}

export const catchUpTasks = (): Promise<void> => commit(() => catchingUp(todayNow()));
