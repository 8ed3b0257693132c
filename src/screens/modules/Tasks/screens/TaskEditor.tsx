import { ChoiceField, EditorFrame, PickerField, TextField, withRecord, type EditorProps } from "@/components";
import { commit } from "@/database";
import { removeIfConfirmed, useForm } from "@/hooks";
import { t } from "@/i18n";
import { useLook } from "@/theme";
import type { Routes } from "@/types/routes";
import { NOTE_LIMIT, TITLE_LIMIT } from "@/utils/readText";
import { taskTable } from "../database";
import { PRIORITIES, type Task } from "../types";
import { checkTask, taskDraftOf } from "../utils/draft";

function TaskEditor({ dueDate, saved: task }: EditorProps<Routes["TaskEditor"], Task>) {
	const { colors } = useLook();
	const form = useForm({
		initial: ({ id }) => taskDraftOf(task?.id ?? id, task ?? { dueDate }),
		check: (draft, now) => checkTask(draft, now, task),
		save: (checked: Task) => commit(taskTable.put(checked, task)),
	});
	const priorities = PRIORITIES.map((value) => ({
		value,
		label: t(`tasks.priorities.${value}`),
		dot: colors.priority[value],
	}));
	return (
		<EditorFrame
			form={form}
			onDelete={task && (() => removeIfConfirmed(t("tasks.deleteTitle"), taskTable.remove(task.id)))}
		>
			<TextField {...form.field("title")} label={t("form.title")} limit={TITLE_LIMIT} autoFocus={!task} />
			<ChoiceField {...form.field("priority")} label={t("tasks.priority")} choices={priorities} />
			<PickerField {...form.field("dueDate")} mode="date" label={t("tasks.dueDate")} optional />
			<PickerField {...form.field("dueTime")} mode="time" label={t("form.time")} optional />
			<TextField {...form.field("notes")} label={t("form.notes")} limit={NOTE_LIMIT} optional multiline />
		</EditorFrame>
	);
}

export default withRecord(taskTable, TaskEditor);
