import { ChoiceField, EditorFrame, PickerField, TextField } from "@/components";
import { commit, newId } from "@/database";
import { removeIfConfirmed, useForm } from "@/hooks";
import { t } from "@/i18n";
import { useLook } from "@/theme";
import type { ScreenProps } from "@/types/routes";
import { NOTE_LIMIT, TITLE_LIMIT } from "@/utils/readText";
import { taskTable } from "../database";
import { PRIORITIES, type Task } from "../types";
import { checkTask, taskDraftOf } from "../utils/draft";

export default function TaskEditor({ route: { params } }: ScreenProps<"TaskEditor">) {
	const { task, dueDate } = params;
	const { colors } = useLook();
	const form = useForm({
		initial: () => taskDraftOf(task?.id ?? newId(), task ?? { dueDate }),
		check: (draft, now) => checkTask(draft, now, task),
		save: (checked: Task) => commit(taskTable.put(checked)),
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
