import { commit, newId, type Change } from "@/database";
import type { Day, Timestamp } from "@/types/time";
import { dayOf } from "@/utils/timestamps";
import {
	closingAsMissed,
	inserting,
	updatingFollowsMiss,
	openOccurrence,
	overdueOccurrences,
	storedIds,
	takenDays,
	taskTable,
} from "./database";
import type { Occurrence, Task } from "./types";
import {
	earliestNext,
	hasLapsed,
	inPlaceOf,
	isOccurrence,
	isOpen,
	ONE_OFF,
	OPEN,
	rescheduled,
	successorOf,
} from "./utils/series";

const storedTask = (id: string): Promise<Task | null> => taskTable.byId(id).load();

/** Makes the next occurrence of each. */
async function continuing(closed: Occurrence[], now: Timestamp): Promise<Change> {
	const today = dayOf(now);
	const takenFor = await takenDays(closed, (task) => earliestNext(task, today));
	const next = closed.map((task) => successorOf(task, today, takenFor(task), now));
	// An occurrence that was moved to another day still holds its first day's id.
	const used = await storedIds(next);
	return inserting(next.map((task) => (used.includes(task.id) ? { ...task, id: newId() } : task)));
}

/** Brings an occurrence back while another is open. Of the two, only the earlier that is still in time stays open. */
function reopeningBesideOpen(task: Occurrence, open: Occurrence, today: Day): Change[] {
	if (hasLapsed(task, today)) return [taskTable.put({ ...task, missed: true }), updatingFollowsMiss(task.seriesId)];
	if (open.dueDate < task.dueDate) return [taskTable.remove(task.id)];
	return [taskTable.remove(open.id), taskTable.put(inPlaceOf(open, task))];
}

async function ticking(task: Task, now: Timestamp, doneAt = now): Promise<Change[]> {
	const ticked = taskTable.put({ ...task, done: true, doneAt, missed: false, updatedAt: now });
	if (!isOccurrence(task)) return [ticked];
	return [ticked, task.missed ? updatingFollowsMiss(task.seriesId) : await continuing([task], now)];
}

async function unticking(ticked: Task, now: Timestamp): Promise<Change[]> {
	const task: Task = { ...ticked, ...OPEN, updatedAt: now };
	if (!isOccurrence(task)) return [taskTable.put(task)];
	const open = await openOccurrence(task.seriesId).load();
	if (open) return reopeningBesideOpen({ ...task, updatedAt: ticked.updatedAt }, open, dayOf(now));
	// A repeat that was stopped stays stopped.
	return [taskTable.put({ ...task, ...(hasLapsed(task, dayOf(now)) ? { missed: true } : ONE_OFF) })];
}

export function markTask(id: string, done: boolean, now: Timestamp): Promise<void> {
	return commit(async () => {
		const task = await storedTask(id);
		if (!task || task.done === done) return [];
		return done ? ticking(task, now) : unticking(task, now);
	});
}

/** Undoes an untick: the task is done as of when it first was. */
export function restoreTick(ticked: Task, now: Timestamp): Promise<void> {
	return commit(async () => {
		const task = await storedTask(ticked.id);
		if (!task) return taskTable.put(ticked);
		return task.done ? [] : ticking(task, now, ticked.doneAt ?? now);
	});
}

/** Saves only what differs between the form's task and the one that it started `from`. */
export function saveTask(edited: Task, from: Task, now: Timestamp): Promise<void> {
	const changed = Object.entries(edited).filter(([field, value]) => value !== from[field as keyof Task]);
	const { done, ...edits } = Object.fromEntries(changed) as Partial<Task>;
	return commit(async () => {
		const stored = await storedTask(from.id);
		// The repeat may have moved on while the form stood open, and the edits go with it.
		const hasMovedOn = isOccurrence(from) && (!stored || (stored.missed && !done));
		const before = (hasMovedOn ? await openOccurrence(from.seriesId).load() : null) ?? stored ?? from;
		const task = rescheduled(before, { ...before, ...edits, updatedAt: now }, newId());
		if (isOccurrence(task) && !isOccurrence(before) && task.done) {
			// A finished task that is given a repeat is its first occurrence.
			return done === false ? taskTable.put({ ...task, ...OPEN }) : ticking(task, now, task.doneAt ?? now);
		}
		if (done === undefined || done === task.done) return taskTable.put(task);
		return done ? ticking(task, now) : unticking(task, now);
	});
}

/** Gives the task as it was stored. An open occurrence is skipped, or else its repeat stops. */
export function dropTask(shown: Task, isSkip: boolean, now: Timestamp): Promise<Task | null> {
	return commit<Task | null>(async () => {
		// Midnight may have passed while the question stood, and it is still the repeat that must stop.
		const isStop = !isSkip && isOccurrence(shown) && !shown.done;
		const task = await (isStop ? openOccurrence(shown.seriesId).load() : storedTask(shown.id));
		if (!task) return { result: null, changes: [] };
		const goesOn = !isStop && isOccurrence(task) && isOpen(task);
		return { result: task, changes: [taskTable.remove(task.id), ...(goesOn ? [await continuing([task], now)] : [])] };
	});
}

export function restoreTask(task: Task, now: Timestamp): Promise<void> {
	return commit(async () => {
		if (await storedTask(task.id)) return [];
		if (!isOccurrence(task) || !isOpen(task)) return taskTable.put(task);
		const open = await openOccurrence(task.seriesId).load();
		return open ? reopeningBesideOpen(task, open, dayOf(now)) : taskTable.put(task);
	});
}

/** Closes each unfinished occurrence whose next date has arrived, and makes the one that is due. */
export function closeMissedTasks(now: Timestamp): Promise<void> {
	return commit(async () => {
		const lapsed = (await overdueOccurrences(dayOf(now))).filter((task) => hasLapsed(task, dayOf(now)));
		if (lapsed.length === 0) return [];
		const missed = lapsed.map((task) => ({ ...task, missed: true }));
		return [closingAsMissed(missed), await continuing(missed, now)];
	});
}
