import { AmountField, ChoiceField, EntryFrame, PickerField, TextField, withEntry, type EntryProps } from "@/components";
import { commit } from "@/database";
import { placeOfEntry, useForm } from "@/hooks";
import { showDuration, t } from "@/i18n";
import { activityOn, activityTable, lastActivity } from "../database";
import { ACTIVITY_TYPES, type ActivityEntry } from "../types";
import { activityDraftOf, checkActivity, withoutCopiedSteps, type ActivityDraft } from "../utils/draft";

const FIRST_ACTIVITY = { type: "walk", minutes: "", steps: "" } as const;

function describe({ type, minutes, steps }: ActivityEntry) {
	return {
		title: `${t(`activity.types.${type}`)} · ${showDuration(minutes)}`,
		detail: steps === null ? undefined : t("activity.stepCount", { count: steps }),
	};
}

function ActivityEditor({ date, saved, last }: EntryProps<ActivityEntry>) {
	const form = useForm<ActivityDraft, ActivityEntry>({
		initial: ({ id }) =>
			saved ? activityDraftOf(saved) : { ...(last ? activityDraftOf(last) : FIRST_ACTIVITY), id, date },
		check: (draft, now) => checkActivity(draft, now, saved),
		placeOf: (value) => placeOfEntry(value, date),
		save: (activity) => commit(activityTable.put(activity, saved)),
	});
	const vary = (change: Partial<ActivityDraft>): void => form.change(withoutCopiedSteps(change, form.draft, last));
	const types = ACTIVITY_TYPES.map((value) => ({ value, label: t(`activity.types.${value}`) }));
	return (
		<EntryFrame form={form} table={activityTable} query={activityOn} date={form.draft.date} describe={describe}>
			<ChoiceField
				{...form.field("type")}
				onChange={(type) => vary({ type })}
				label={t("activity.type")}
				choices={types}
			/>
			<AmountField
				{...form.field("minutes")}
				onChange={(minutes) => vary({ minutes })}
				label={t("activity.minutes")}
				isNew={!saved}
			/>
			<TextField {...form.field("steps")} label={t("activity.steps")} inputMode="numeric" optional />
			<PickerField {...form.field("date")} mode="date" label={t("form.date")} />
		</EntryFrame>
	);
}

export default withEntry(activityTable, lastActivity, ActivityEditor);
