import {
	bothNotes,
	joinById,
	joinByPlace,
	latestFirst,
	latestThatFit,
	type Copies,
	type Renames,
	type Stamped,
} from "@/utils/copies";
import { datesKey } from "@/utils/repeats";
import { instantOf } from "@/utils/timestamps";
import { likeness, type TwinRule } from "@/utils/twins";
import type { Task, TaskMove, TaskSkip } from "../types";
import { isOccurrence } from "./series";
import { bothLists } from "./steps";

type Row = Stamped<Task>;

export const TASK_SERIES_TWINS: TwinRule<Task> = {
	idOf: ({ id, seriesId }) => seriesId ?? id,
	likenessOf: (task) =>
		isOccurrence(task) ? likeness(task.title, task.dueTime, datesKey(task.repeat, task.anchor)) : null,
};

/** Without a date, a task that is done is not the one that was typed again. */
export const SINGLE_TASK_TWINS: TwinRule<Task> = {
	idOf: ({ id }) => id,
	likenessOf: ({ title, dueDate, dueTime, seriesId, done }) =>
		seriesId !== null || (done && dueDate === null) ? null : likeness(title, dueDate, dueTime),
};

/** The later copy wins, but it undoes a tick only if it had that tick and took it back. */
function joinTask(ours: Row, theirs: Row): Row {
	const [winner, loser] = latestFirst(ours, theirs);
	const { title, priority, lastTickAt, changedAt } = winner;
	const wasTypedTwice = ours.id !== theirs.id && !isOccurrence(winner);
	const notes = wasTypedTwice ? bothNotes(ours.notes, theirs.notes) : winner.notes;
	const steps = wasTypedTwice ? bothLists(winner.steps, loser.steps, ours.steps) : winner.steps;
	const keepsTick =
		!winner.done && loser.doneAt !== null && (lastTickAt === null || instantOf(lastTickAt) < instantOf(loser.doneAt));
	return { ...(keepsTick ? loser : winner), id: ours.id, title, notes, steps, priority, changedAt };
}

const placeOf = ({ seriesId, standsFor }: Task): string | null => seriesId && `${seriesId} ${standsFor}`;

/** One row for each task, and for each date of a repeat. The backup's series have the phone's ids by now. */
export function joinTasks(sides: Copies<Task>, twins: Renames): Row[] {
	return joinByPlace(joinById(sides, joinTask, twins), sides, placeOf, joinTask);
}

/** The backup's moves, for the rows that their tasks have become. */
export function joinMoves(
	{ ours, theirs }: Copies<TaskMove>,
	arrived: Task[],
	rows: Task[],
	twins: Renames,
): Stamped<TaskMove>[] {
	const standing = new Set(rows.map(({ id }) => id));
	const byPlace = new Map(rows.filter(isOccurrence).map((task) => [placeOf(task), task.id]));
	const successors = new Map(
		arrived
			.filter(({ id }) => !standing.has(id))
			.map((task) => [task.id, twins.get(task.id) ?? byPlace.get(placeOf(task))]),
	);
	const moved = theirs.map((move) => {
		const taskId = successors.get(move.taskId);
		return taskId === undefined ? move : { ...move, id: `${taskId} ${move.date}`, taskId };
	});
	return latestThatFit({ ours, theirs: moved }, ({ taskId, date }) => [`${taskId} ${date}`]);
}

/** `twins` are of series. */
export function joinSkips({ ours, theirs }: Copies<TaskSkip>, twins: Renames): Stamped<TaskSkip>[] {
	const moved = theirs.map((skip) => {
		const seriesId = twins.get(skip.seriesId);
		return seriesId === undefined ? skip : { ...skip, id: `${seriesId} ${skip.date}`, seriesId };
	});
	return latestThatFit({ ours, theirs: moved }, ({ seriesId, date }) => [`${seriesId} ${date}`]);
}
