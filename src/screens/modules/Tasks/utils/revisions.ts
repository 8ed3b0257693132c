import type { Day, Timestamp } from "@/types/time";
import { changedFields, hasAny } from "@/utils/changedFields";
import { scheduledOnOrAfter, type Scope } from "@/utils/repeats";
import { dayOf } from "@/utils/timestamps";
import type { Occurrence, Series, Task } from "../types";
import {
	hasLapsed,
	inDueOrder,
	isForeseen,
	isOccurrence,
	isOpen,
	MISSED,
	ONE_OFF,
	OPEN,
	templateOf,
	ticked,
} from "./series";
import { unticked, withTicksOf } from "./steps";

/** What the user did, as the tasks that it puts and drops. A repeat keeps its `template` unless given another, or null to stop. */
export type Revision = { put?: Task[]; drop?: Task[]; skip?: Day | null; unskip?: Day | null; template?: Task | null };

/** Of several that are owed in one row, a tick is for the oldest, or for the latest with the earlier ones let go. */
export type Settling = "oldest" | "latest";

export function ticking(task: Task, settling: Settling | undefined, series: Series, now: Timestamp): Revision {
	const open = inDueOrder(series.occurrences.filter(isOpen));
	const earlier =
		settling && isOpen(task)
			? open.slice(
					0,
					open.findIndex(({ id }) => id === task.id),
				)
			: [];
	const [oldest] = earlier;
	if (settling !== "oldest" || !oldest)
		return { put: [ticked(task, now), ...earlier.map((owed) => ({ ...owed, ...MISSED }))] };

	// The steps that were ticked in the row were those of the one that is now done.
	const cleared = task.steps.some(({ done }) => done) ? [{ ...task, steps: unticked(task.steps) }] : [];
	return { put: [ticked({ ...oldest, steps: task.steps }, now), ...cleared] };
}

/** A finished or deleted task, unfinished again. It starts no repeat that was stopped, and brings back no earlier rule. */
export function reopened(task: Task, series: Series, today: Day): Task {
	if (!isOccurrence(task)) return { ...task, ...OPEN };
	if (hasLapsed(task, today)) return { ...task, ...MISSED };
	const template = templateOf(series);
	const apart = { ...task, ...OPEN, ...ONE_OFF };
	if (template?.repeat !== task.repeat || template.anchor !== task.anchor) return apart;
	if (!isForeseen({ ...task, ...OPEN }, today)) return { ...task, ...OPEN };

	// A date to come is as its repeat says, so one that was edited since its tick keeps that by standing apart.
	const { title, notes, dueTime, priority, alert } = template;
	const usual = changedFields<Task>({ title, notes, dueTime, priority, alert }, task);
	return hasAny(usual) && task.done && task.updatedAt !== task.doneAt ? apart : { ...task, ...OPEN, ...usual };
}

/** Drops an open occurrence and all that is to come. What was owed before it stays on its days, as missed. */
export function stopping(task: Task, series: Series, today: Day): Revision {
	const open = series.occurrences.filter(isOpen);
	const earlier = open.filter(({ id, dueDate }) => id !== task.id && dueDate < today);
	return {
		put: earlier.map((owed) => ({ ...owed, ...MISSED })),
		drop: open.filter((other) => !earlier.includes(other)),
		template: null,
	};
}

/** The repeat counts from the task's date, and starts on the first of its own from there. Null if it does not repeat. */
function startingRepeat(task: Task, seriesId: string): Occurrence | null {
	const { repeat, dueDate: anchor } = task;
	if (repeat === "none" || anchor === null) return null;
	const dueDate = scheduledOnOrAfter(repeat, anchor, anchor);
	return { ...task, repeat, seriesId, anchor, dueDate, standsFor: dueDate };
}

export type TaskEdit = { edits: Partial<Task>; scope: Scope; newSeriesId: string; now: Timestamp };

/** Edits to an open occurrence reach the repeat's other open ones, unless they are for this one alone. It is put first. */
function withFields(before: Task, { edits, scope, newSeriesId, now }: TaskEdit, series: Series): Revision {
	const { dueDate, done, ...shared } = edits;
	const task = { ...before, ...edits, done: before.done, updatedAt: now };
	const isRescheduled = dueDate !== undefined || edits.repeat !== undefined;
	if (!isOccurrence(before)) {
		const template = startingRepeat(task, newSeriesId);
		return { put: [template ?? { ...task, ...ONE_OFF }], template };
	}
	if (!isOpen(before) && isRescheduled) return { put: [{ ...task, ...ONE_OFF }] };
	if (!isOpen(before) || scope === "one") return { put: [task] };

	const others = series.occurrences
		.filter((other) => isOpen(other) && other.id !== before.id)
		.map(
			(other) => ({ ...other, ...shared, steps: withTicksOf(other.steps, edits.steps ?? other.steps) }) as Occurrence,
		);
	if (!isRescheduled) {
		const occurrences = [task as Occurrence, ...others];
		return { put: occurrences, template: templateOf({ ...series, occurrences }) };
	}
	const drop = others.filter((other) => isForeseen(other, dayOf(now)));
	const kept = others.filter((other) => !drop.includes(other));
	const template = startingRepeat(task, before.seriesId);
	if (!template) return { put: [task, ...kept].map((each) => ({ ...each, ...ONE_OFF })), drop, template };
	return { put: [template, ...kept.map((other) => ({ ...other, anchor: template.anchor }))], drop, template };
}

export function editing(before: Task, edit: TaskEdit, series: Series): Revision {
	const { edits, now } = edit;
	const revision = withFields(before, edit, series);
	if (edits.done === undefined || edits.done === before.done) return revision;
	const [task = before, ...others] = revision.put ?? [];
	const unticked = isOccurrence(before) ? reopened(task, series, dayOf(now)) : { ...task, ...OPEN };
	return { ...revision, put: [edits.done ? ticked(task, now) : unticked, ...others] };
}
