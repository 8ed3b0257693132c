import { ChoiceField, EntryFrame, PickerField, TextField, withRecord, type EditorProps } from "@/components";
import { commit } from "@/database";
import { placeOfEntry, useForm } from "@/hooks";
import { showDuration, t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { activityOn, activityTable } from "../database";
import { ACTIVITY_TYPES, type ActivityEntry } from "../types";
import { checkActivity, type ActivityDraft } from "../utils/draft";

function describe({ type, minutes, steps }: ActivityEntry) {
	return {
		title: `${t(`activity.types.${type}`)} · ${showDuration(minutes)}`,
		detail: steps === null ? undefined : t("activity.stepCount", { count: steps }),
	};
}

function ActivityEditor({ date, saved: entry }: EditorProps<Routes["ActivityEditor"], ActivityEntry>) {
	const form = useForm<ActivityDraft, ActivityEntry>({
		initial: ({ id }) =>
			entry
				? { ...entry, minutes: String(entry.minutes), steps: String(entry.steps ?? "") }
				: { id, date, type: "walk", minutes: "", steps: "" },
		check: (draft, now) => checkActivity(draft, now, entry),
		placeOf: (value) => placeOfEntry(value, date),
		save: (activity) => commit(activityTable.put(activity, entry)),
	});
	const types = ACTIVITY_TYPES.map((value) => ({ value, label: t(`activity.types.${value}`) }));
	return (
		<EntryFrame form={form} table={activityTable} query={activityOn} date={form.draft.date} describe={describe}>
			<ChoiceField {...form.field("type")} label={t("activity.type")} choices={types} />
			<TextField {...form.field("minutes")} label={t("activity.minutes")} inputMode="numeric" />
			<TextField {...form.field("steps")} label={t("activity.steps")} inputMode="numeric" optional />
			<PickerField {...form.field("date")} mode="date" label={t("form.date")} />
		</EntryFrame>
	);
}

export default withRecord(activityTable, ActivityEditor);
