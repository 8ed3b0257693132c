import { ChoiceField, EntryFrame, PickerField, TextField } from "@/components";
import { commit, newId } from "@/database";
import { useForm } from "@/hooks";
import { showDuration, t } from "@/i18n";
import type { ScreenProps } from "@/types/routes";
import { activityOn, activityTable } from "../database";
import { ACTIVITY_TYPES, type ActivityEntry } from "../types";
import { checkActivity, type ActivityDraft } from "../utils/draft";

function describe({ type, minutes, steps }: ActivityEntry) {
	return {
		title: `${t(`activity.types.${type}`)} · ${showDuration(minutes)}`,
		detail: steps === null ? undefined : t("activity.stepCount", { count: steps }),
	};
}

export default function ActivityEditor({ route: { params } }: ScreenProps<"ActivityEditor">) {
	const { date, entry } = params;
	const form = useForm<ActivityDraft, ActivityEntry>({
		initial: () =>
			entry
				? { ...entry, minutes: String(entry.minutes), steps: String(entry.steps ?? "") }
				: { id: newId(), date, type: "walk", minutes: "", steps: "" },
		check: (draft, now) => checkActivity(draft, now, entry),
		save: (activity) => commit(activityTable.put(activity)),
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
