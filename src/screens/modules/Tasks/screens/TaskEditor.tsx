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
import { newId } from "@/database";
import { removeIfConfirmed, useForm, useToday } from "@/hooks";
import { t } from "@/i18n";
import { useLook } from "@/theme";
import type { Routes } from "@/types/routes";
import type { RepeatDraft } from "@/utils/readRepeat";
import { NOTE_LIMIT, TITLE_LIMIT } from "@/utils/readText";
import { stampNow } from "@/utils/timestamps";
import { deleteWithUndo } from "../actions";
import NextOccurrence from "../components/NextOccurrence";
import { taskTable } from "../database";
import { PRIORITIES, type Task } from "../types";
import { blankTask, checkTask, taskDraftOf } from "../utils/draft";
import { isOccurrence } from "../utils/series";
import { placeOfTask } from "../wording";
import { saveTask } from "../writes";

function TaskEditor({ dueDate, list, saved }: EditorProps<Routes["TaskEditor"], Task>) {
	const { colors } = useLook();
	const today = useToday();
	const [blank] = useState(() => blankTask(newId(), dueDate ?? null, stampNow()));
	const task = saved ?? blank;
	const form = useForm({
		initial: () => taskDraftOf(task),
		check: (draft) => checkTask(draft, task),
		save: (checked: Task) => saveTask(checked, task, stampNow()),
		placeOf: (checked) => placeOfTask(checked, today, list),
	});
	const { draft } = form;

	// A finished task that is given a new date is meant to be done again.
	const changeDate = (day: string): void =>
		form.change({ dueDate: day, ...(task.done && { done: day === (task.dueDate ?? "") }) });
	const changeRepeat = (repeat: RepeatDraft): void =>
		form.change({ repeat, dueDate: draft.dueDate || (repeat.choice === "none" ? "" : today) });
	const remove = (): Promise<void | false> =>
		isOccurrence(task) && !task.done
			? deleteWithUndo(task)
			: removeIfConfirmed(t("tasks.deleteTitle"), taskTable.remove(task.id));

	const priorities = PRIORITIES.map((value) => ({
		value,
		label: t(`tasks.priorities.${value}`),
		dot: colors.priority[value],
	}));
	return (
		<EditorFrame form={form} onDelete={saved && remove}>
			<TextField {...form.field("title")} label={t("form.title")} limit={TITLE_LIMIT} autoFocus={!saved} />
			{saved && <SwitchField {...form.field("done")} label={t("tasks.done")} />}
			<ChoiceField {...form.field("priority")} label={t("tasks.priority")} choices={priorities} />
			<PickerField {...form.field("dueDate")} onChange={changeDate} mode="date" label={t("tasks.dueDate")} optional />
			<PickerField {...form.field("dueTime")} mode="time" label={t("form.time")} optional />
			{isOccurrence(task) && task.done ? (
				<NextOccurrence seriesId={task.seriesId} list={list} />
			) : (
				<RepeatField {...form.field("repeat")} onChange={changeRepeat} />
			)}
			{draft.dueDate !== "" && !draft.done && <AlertField {...form.field("alert")} hasTime={draft.dueTime !== ""} />}
			<TextField {...form.field("notes")} label={t("form.notes")} limit={NOTE_LIMIT} optional multiline />
		</EditorFrame>
	);
}

export default withRecord(taskTable, TaskEditor);
