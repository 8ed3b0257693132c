import {
	ChoiceField,
	EditorFrame,
	PickerField,
	SwitchField,
	TextField,
	withRecord,
	type EditorProps,
} from "@/components";
import { commit } from "@/database";
import { removeIfConfirmed, useForm, useQuery } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { NAME_LIMIT, TITLE_LIMIT } from "@/utils/readText";
import { categoryLabel, categoryNamed } from "../categories";
import { allCategories, categoryTable, reminderTable } from "../database";
import { REMINDER_REPEATS, type Reminder, type ReminderCategory } from "../types";
import { checkReminder, NEW_CATEGORY, newReminderDraft, reminderDraftOf, type CheckedReminder } from "../utils/draft";
import WeekdaysField from "../components/WeekdaysField";

type Props = { saved: Reminder | undefined; categories: ReminderCategory[] };

function ReminderForm({ saved, categories }: Props) {
	function save({ reminder, categoryName }: CheckedReminder): Promise<void> {
		if (categoryName === null) return commit(reminderTable.put(reminder, saved));
		const category = categoryNamed(categories, categoryName);
		return commit([categoryTable.put(category), reminderTable.put({ ...reminder, categoryId: category.id }, saved)]);
	}

	const form = useForm({
		initial: ({ now, id }) =>
			saved ? reminderDraftOf(saved, now) : newReminderDraft(id, categories[0]?.id ?? NEW_CATEGORY, now),
		check: (draft, now) => checkReminder(draft, now, saved),
		save,
	});
	const { repeat, categoryId } = form.draft;
	const repeats = REMINDER_REPEATS.map((value) => ({ value, label: t(`reminders.repeats.${value}`) }));
	const choices = [
		...categories.map((category) => ({ value: category.id, label: categoryLabel(category), dot: category.color })),
		{ value: NEW_CATEGORY, label: t("reminders.newCategory") },
	];

	return (
		<EditorFrame
			form={form}
			onDelete={saved && (() => removeIfConfirmed(t("reminders.deleteTitle"), reminderTable.remove(saved.id)))}
		>
			<TextField {...form.field("title")} label={t("form.title")} limit={TITLE_LIMIT} autoFocus={!saved} />
			<PickerField {...form.field("time")} mode="time" label={t("form.time")} />
			<ChoiceField {...form.field("repeat")} label={t("form.repeat")} choices={repeats} />
			{repeat === "once" && <PickerField {...form.field("date")} mode="date" label={t("form.date")} />}
			{repeat === "custom" && <WeekdaysField {...form.field("weekdays")} />}
			<ChoiceField {...form.field("categoryId")} label={t("reminders.category")} choices={choices} />
			{categoryId === NEW_CATEGORY && (
				<TextField {...form.field("categoryName")} label={t("reminders.categoryName")} limit={NAME_LIMIT} autoFocus />
			)}
			<SwitchField {...form.field("enabled")} label={t("reminders.enabled")} />
		</EditorFrame>
	);
}

function ReminderEditor({ saved }: EditorProps<Routes["ReminderEditor"], Reminder>) {
	const categories = useQuery(allCategories());
	return categories && <ReminderForm saved={saved} categories={categories} />;
}

export default withRecord(reminderTable, ReminderEditor);
