import { ask, askScope, attempt, feelTap, offerUndo, tellOfPassedAlert, tellPlace } from "@/hooks";
import { showDay, showNearDay, t } from "@/i18n";
import type { Day } from "@/types/time";
import { changedFields, hasAny } from "@/utils/changedFields";
import { dayOf, stampNow } from "@/utils/timestamps";
import { hasAlertPassed } from "./alerts";
import { taskTable } from "./database";
import { listedOccurrence } from "./seriesReads";
import type { Occurrence, Task, TaskList } from "./types";
import { isDayList } from "./utils/lists";
import type { Settling } from "./utils/revisions";
import { isOccurrence, isOpen } from "./utils/series";
import { placeOfTask, showLateness } from "./wording";
import { moveToToday, removeTask, replaceUnrecorded, saveTask, stopRepeat, tickTask, untickTask } from "./writes";

/** Null if the user calls it off. With one owed there is nothing to ask. */
async function askWhichIsDone(task: Task, today: Day): Promise<Settling | undefined | null> {
	const [oldest] = task.owedBefore;
	if (!oldest) return undefined;
	const answer = await ask({
		title: task.title,
		message: showLateness(task, today),
		answers: [
			{ id: "settle-oldest", label: t("tasks.onlyOldest", { day: showDay(oldest, "short", today) }) },
			{ id: "settle-latest", label: t("tasks.upToDate") },
		],
	});
	return answer && (answer === "settle-oldest" ? "oldest" : "latest");
}

async function wordsAfterToggle(task: Task, today: Day): Promise<string> {
	const { id, title } = task;
	if (task.done) {
		const stored = isOccurrence(task) && (await taskTable.byId(id).load());
		return stored && stored.missed
			? t("tasks.markedMissed", { title, place: placeOfTask(stored, today) })
			: t("tasks.unticked", { title });
	}
	const next = isOccurrence(task) && (await listedOccurrence(task.seriesId).load());
	if (!next) return t("tasks.ticked", { title });
	const [day = next.dueDate] = next.owedBefore;
	return t(day < today ? "tasks.tickedButOwed" : "tasks.tickedUntil", { title, day: showNearDay(day, today) });
}

/** A toast offers Undo unless the row stays, and a second tap takes it all back. Under a day, a row is that day's alone. */
export function toggleTask(task: Task, list: TaskList): Promise<boolean> {
	return attempt(async () => {
		const today = dayOf(stampNow());
		const settling = isDayList(list) ? undefined : await askWhichIsDone(task, today);
		if (settling === null) return false;
		const undo = await (task.done ? untickTask(task) : tickTask(task, settling));
		feelTap();
		const staysOnToday = list === undefined && !settling && !(task.done && isOccurrence(task) && task.dueDate < today);
		if (!isDayList(list) && !staysOnToday)
			offerUndo({ about: task.id, message: await wordsAfterToggle(task, today) }, undo);
	});
}

function askWhatToDelete({ title, dueDate, owedBefore }: Occurrence): Promise<"scope-one" | "scope-all" | null> {
	const skip = owedBefore.length > 0 ? t("tasks.skipDay", { day: showDay(dueDate, "short") }) : t("tasks.skip");
	return ask({
		title: t("tasks.repeatTitle", { title }),
		message: t("tasks.deleteRepeatMessage"),
		answers: [
			{ id: "scope-one", label: skip },
			{ id: "scope-all", label: t("tasks.stop"), isDestructive: true },
		],
	});
}

/** Deletes at once, unless it must ask about a repeat. Resolves to false if the user calls it off. */
export async function deleteWithUndo(task: Task): Promise<void | false> {
	const { id, title } = task;
	const answer = isOccurrence(task) && isOpen(task) ? await askWhatToDelete(task) : undefined;
	if (answer === null) return false;
	const undo = await (isOccurrence(task) && answer === "scope-all" ? stopRepeat(task) : removeTask(task));
	offerUndo({ about: id, message: t(answer === "scope-one" ? "tasks.skipped" : "tasks.deleted", { title }) }, undo);
}

/** Without a task, it moves all that are overdue. */
export function moveWithUndo(task?: Task): Promise<boolean> {
	return attempt(async () => {
		const { count, undo } = await moveToToday(task && [task]);
		offerUndo({ about: task?.id ?? "overdue", message: t("tasks.moved", { count }) }, undo);
	});
}

/** Saves a form, and says where the task went unless it has kept its place. Resolves to false if the user calls it off. */
export async function saveAndTell(edited: Task, from: Task, isNew: boolean): Promise<void | false> {
	const { title, notes, steps, alert, ...placing } = changedFields(edited, from);
	const isMovingRepeat = isOccurrence(from) && isOpen(from) && "dueDate" in placing && !placing.repeat;
	const question = { title: t("tasks.repeatTitle", { title: from.title }), message: t("tasks.moveWhich") };
	const scope = isMovingRepeat ? await askScope(question) : "later";
	if (!scope) return false;

	const saved = await saveTask(edited, from, scope);
	const now = stampNow();
	if (isNew || hasAny(placing)) tellPlace(placeOfTask(saved, dayOf(now)));
	if ((isNew || alert !== undefined || "dueDate" in placing || "dueTime" in placing) && hasAlertPassed(saved, now))
		tellOfPassedAlert();
}

/** A later date that was opened from Calendar becomes a task of its own. */
export async function saveApart(edited: Task, from: Occurrence): Promise<void> {
	if (!hasAny(changedFields<Task>(edited, from))) return;
	await replaceUnrecorded(from, edited);
	tellPlace(placeOfTask(edited, dayOf(stampNow())));
	if (hasAlertPassed({ ...edited, repeat: "none" }, stampNow())) tellOfPassedAlert();
}

export async function skipWithUndo(task: Occurrence): Promise<void> {
	offerUndo({ about: task.id, message: t("tasks.skipped", { title: task.title }) }, await replaceUnrecorded(task));
}
