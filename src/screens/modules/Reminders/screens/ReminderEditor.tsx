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
import { removeIfConfirmed, useForm, useQuery, useToday } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { NAME_LIMIT, TITLE_LIMIT } from "@/utils/readText";
import { stampNow } from "@/utils/timestamps";
import { categoryLabel } from "../categories";
import TickHistory from "../components/TickHistory";
import { allCategories, currentReminders, reminderTable, ticksOn } from "../database";
import { REMINDER_REPEATS, type Reminder } from "../types";
import { checkReminder, NEW_CATEGORY, newReminderDraft, reminderDraftOf } from "../utils/draft";
import { isOnToday } from "../utils/due";
import { saveReminder } from "../writes";

function ReminderEditor({ saved, isListed }: EditorProps<Routes["ReminderEditor"], Reminder>) {
	const today = useToday();
	const categories = useQuery(allCategories());
	const current = useQuery(currentReminders(today)) ?? [];
	const ticks = useQuery(ticksOn(today)) ?? [];
	const form = useForm({
		initial: ({ now, id }) =>
			saved ? reminderDraftOf(saved, now) : newReminderDraft(id, categories?.[0]?.id ?? NEW_CATEGORY, now),
		check: (draft, now) => checkReminder(draft, now, saved),
		save: (checked) => saveReminder(checked, saved),
		placeOf: ({ reminder }) =>
			isListed || isOnToday(reminder, current, ticks, stampNow()) ? undefined : t("reminders.title"),
	});
	if (!categories) return null;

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
