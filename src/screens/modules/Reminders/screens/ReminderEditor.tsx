import {
	ChoiceField,
	EditorFrame,
	PickerField,
	SwitchField,
	TextField,
	WeekdaysField,
	withRecord,
	type EditorProps,
} from "@/components";
import { useForm, useQuery } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { NAME_LIMIT, TITLE_LIMIT } from "@/utils/readText";
import { categoryLabel, labelOfCategory, startingCategory } from "../categories";
import CurrentDoses from "../components/CurrentDoses";
import TickHistory from "../components/TickHistory";
import { allCategories, reminderTable } from "../database";
import { REMINDER_REPEATS, type Reminder } from "../types";
import { checkReminder, NEW_CATEGORY, newReminderDraft, reminderDraftOf } from "../utils/draft";
import { removeReminder, saveReminder } from "../writes";

function ReminderEditor({ saved }: EditorProps<Routes["ReminderEditor"], Reminder>) {
	const categories = useQuery(allCategories());
	const form = useForm({
		initial: ({ now, id }) =>
			saved
				? reminderDraftOf(saved, now)
				: newReminderDraft(id, startingCategory(categories ?? [])?.id ?? NEW_CATEGORY, now),
		check: (draft, now) => checkReminder(draft, now, saved),
		save: (checked) => saveReminder(checked, saved),
		placeOf({ reminder: { categoryId, setAt }, categoryName }) {
			if (categoryId === saved?.categoryId && setAt === saved.setAt) return undefined;
			return `${t("reminders.title")} · ${categoryName ?? labelOfCategory(categories ?? [], categoryId)}`;
		},
	});
	if (!categories) return null;

	const { repeat, categoryId } = form.draft;
	const repeats = REMINDER_REPEATS.map((value) => ({ value, label: t(`reminders.repeats.${value}`) }));
	const choices = [
		...categories.map((category) => ({ value: category.id, label: categoryLabel(category), dot: category.color })),
		{ value: NEW_CATEGORY, label: t("reminders.newCategory") },
	];

	return (
		<EditorFrame form={form} onDelete={saved && (() => removeReminder(saved.id))}>
			{saved && <CurrentDoses reminder={saved} />}
			<TextField {...form.field("title")} label={t("form.title")} limit={TITLE_LIMIT} autoFocus={!saved} />
			<PickerField {...form.field("time")} mode="time" label={t("form.time")} />
			<ChoiceField {...form.field("repeat")} label={t("form.repeat")} choices={repeats} />
			{repeat === "once" && <PickerField {...form.field("date")} mode="date" label={t("form.date")} />}
			{repeat === "custom" && <WeekdaysField {...form.field("weekdays")} />}
			<ChoiceField {...form.field("categoryId")} label={t("reminders.category")} choices={choices} />
			{categoryId === NEW_CATEGORY && (
				<TextField
					{...form.field("categoryName")}
					label={t("reminders.categoryName")}
					limit={NAME_LIMIT}
					autoFocus={categories.length > 0}
				/>
			)}
			<SwitchField {...form.field("enabled")} label={t("reminders.enabled")} />
			{saved && <TickHistory reminder={saved} />}
		</EditorFrame>
	);
}

export default withRecord(reminderTable, ReminderEditor);
