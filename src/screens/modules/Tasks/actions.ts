import { Keyboard } from "react-native";
import { commit } from "@/database";
import { ask, attempt, feelTap, offerUndo } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import type { Day } from "@/types/time";
import { dayOf, stampNow } from "@/utils/timestamps";
import { moving, openOccurrence, overdueMoves, type Move } from "./database";
import type { Task } from "./types";
import { hasLapsed, isOccurrence } from "./utils/series";
import { dropTask, markTask, restoreTask, restoreTick } from "./writes";

function tellWithUndo(about: string, message: string, undo: () => Promise<void>): void {
	// The quick-add bar's keyboard would hide the toast.
	Keyboard.dismiss();
	offerUndo({ about, message }, undo);
}

export function toggleTask({ id, done }: Task): Promise<boolean> {
	return attempt(async () => {
		await markTask(id, !done, stampNow());
		feelTap();
	});
}

async function wordsForToggle(task: Task, today: Day): Promise<string> {
	const { title } = task;
	if (task.done)
		return t(isOccurrence(task) && hasLapsed(task, today) ? "tasks.markedMissed" : "tasks.unticked", { title });
	const next = isOccurrence(task) && (await openOccurrence(task.seriesId).load());
	return next ? t("tasks.tickedUntil", { title, day: showNearDay(next.dueDate, today) }) : t("tasks.ticked", { title });
}

/** For a list that the task leaves once it is ticked or unticked. */
export async function toggleWithUndo(task: Task): Promise<void> {
	if (!(await toggleTask(task))) return;
	tellWithUndo(task.id, await wordsForToggle(task, dayOf(stampNow())), () =>
		task.done ? restoreTick(task, stampNow()) : markTask(task.id, false, stampNow()),
	);
}

function askWhatToDelete({ title }: Task): Promise<"scope-one" | "scope-all" | null> {
	return ask({
		title: t("tasks.deleteRepeatTitle", { title }),
		message: t("tasks.deleteRepeatMessage"),
		answers: [
			{ id: "scope-one", label: t("tasks.skip") },
			{ id: "scope-all", label: t("tasks.stop"), isDestructive: true },
		],
	});
}

/** Deletes at once, unless it must ask about a repeat. Resolves to false if the user calls it off. */
export async function deleteWithUndo(task: Task): Promise<void | false> {
	const scope = isOccurrence(task) && !task.done ? await askWhatToDelete(task) : "scope-all";
	if (scope === null) return false;
	const isSkip = scope === "scope-one";
	const deleted = await dropTask(task, isSkip, stampNow());
	if (!deleted) return;
	const message = t(isSkip ? "tasks.skipped" : "tasks.deleted", { title: deleted.title });
	tellWithUndo(deleted.id, message, () => restoreTask(deleted, stampNow()));
}

function moveWithUndo(about: string, movesTo: (today: Day) => Move[] | Promise<Move[]>): Promise<boolean> {
	return attempt(async () => {
		const now = stampNow();
		const moves = await commit(async () => {
			const result = await movesTo(dayOf(now));
			return { result, changes: moving(result, now) };
		});
		const back = moves.map(({ id, from, to }) => ({ id, from: to, to: from }));
		tellWithUndo(about, t("tasks.moved", { count: moves.length }), () => commit(moving(back, stampNow())));
	});
}

export function moveToToday(id: string, from: Day): Promise<boolean> {
	return moveWithUndo(id, (to) => [{ id, from, to }]);
}

export function moveAllToToday(): Promise<boolean> {
	return moveWithUndo("overdue", overdueMoves);
}
