import { useState } from "react";
import {
	AlertField,
	ChoiceField,
	EditorFrame,
	PickerField,
	RepeatField,
	SwitchField,
	TextField,
	withRecord,
	type EditorProps,
} from "@/components";
import { askToDelete, useForm, useToday, type Form, type Opening } from "@/hooks";
import { t } from "@/i18n";
import { useLook } from "@/theme";
import type { Routes } from "@/types/routes";
import type { RepeatDraft } from "@/utils/readRepeat";
import { NOTE_LIMIT, TITLE_LIMIT } from "@/utils/readText";
import { deleteWithUndo, saveAndTell, saveApart, skipWithUndo } from "../actions";
import NextOccurrence from "../components/NextOccurrence";
import StepsField from "../components/StepsField";
import { taskTable } from "../database";
import { PRIORITIES, type Task } from "../types";
import { blankTask, checkTask, taskDraftOf, type TaskDraft } from "../utils/draft";
import { isOccurrence, isOpen, occurrenceOn } from "../utils/series";

function TaskEditor({ dueDate, saved }: EditorProps<Routes["TaskEditor"], Task>) {
	const { colors } = useLook();
	const today = useToday();
	// One that lapses under its form is still edited as the repeat that goes on.
	const [wasOpen] = useState(saved && isOpen(saved));
	const unrecorded = saved && dueDate && isOccurrence(saved) ? occurrenceOn(dueDate, saved) : undefined;
	const shown = unrecorded ?? (saved && wasOpen ? { ...saved, missed: false } : saved);
	const startOf = ({ id, day, now }: Opening): Task => shown ?? blankTask(id, dueDate ? day : null, now);
	const form: Form<TaskDraft> = useForm({
		openedOn: dueDate,
		record: unrecorded?.id,
		initial: (opening) => taskDraftOf(startOf(opening)),
		check: (draft) => checkTask(draft, task),
		save: (checked: Task) => (unrecorded ? saveApart(checked, unrecorded) : saveAndTell(checked, task, !saved)),
	});
	const task = startOf(form.opening);
	const speaksForRepeat = isOccurrence(task) && isOpen(task) && !unrecorded;
	const { draft } = form;

	// A finished task that is given a new date is meant to be done again.
	const changeDate = (day: string): void =>
		form.change({ dueDate: day, ...(task.done && { done: day === (task.dueDate ?? "") }) });
	const changeRepeat = (repeat: RepeatDraft): void =>
		form.change({ repeat, dueDate: draft.dueDate || (repeat.choice === "none" ? "" : today) });
	async function remove(): Promise<void | false> {
		if (!speaksForRepeat && !(await askToDelete(t("tasks.deleteTitle"), task.title))) return false;
		return unrecorded ? skipWithUndo(unrecorded) : deleteWithUndo(task);
	}

	const priorities = PRIORITIES.map((value) => ({
		value,
		label: t(`tasks.priorities.${value}`),
		dot: colors.priority[value],
	}));
	return (
		<EditorFrame form={form} onDelete={saved && remove}>
			<TextField {...form.field("title")} label={t("form.title")} limit={TITLE_LIMIT} autoFocus={!saved} />
			<StepsField {...form.field("steps")} />
			{saved && <SwitchField {...form.field("done")} label={t("tasks.done")} />}
			<ChoiceField {...form.field("priority")} label={t("tasks.priority")} choices={priorities} />
			<PickerField {...form.field("dueDate")} onChange={changeDate} mode="date" label={t("tasks.dueDate")} optional />
			<PickerField {...form.field("dueTime")} mode="time" label={t("form.time")} optional />
			{isOccurrence(task) && !speaksForRepeat ? (
				<NextOccurrence seriesId={task.seriesId} />
			) : (
				<RepeatField {...form.field("repeat")} onChange={changeRepeat} />
			)}
			{draft.dueDate !== "" && !draft.done && <AlertField {...form.field("alert")} hasTime={draft.dueTime !== ""} />}
			<TextField {...form.field("notes")} label={t("form.notes")} limit={NOTE_LIMIT} optional multiline />
		</EditorFrame>
	);
}

export default withRecord(taskTable, TaskEditor);
