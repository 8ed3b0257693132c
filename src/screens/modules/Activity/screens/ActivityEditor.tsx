import { useState } from "react";
import { AmountField, ChoiceField, EntryFrame, PickerField, TextField, withEntry, type EntryProps } from "@/components";
import { placeOfEntry, useForm } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import type { Day } from "@/types/time";
import { activityOn, activityTable, lastOfEachType } from "../database";
import { ACTIVITY_TYPES, type ActivityEntry } from "../types";
import { activityDraftOf, checkActivity, type ActivityDraft } from "../utils/draft";
import { showActivity } from "../wording";
import { saveActivity } from "../writes";

function describe(activity: ActivityEntry) {
	const { steps } = activity;
	return {
		title: showActivity(activity),
		detail: steps === null ? undefined : t("activity.stepCount", { count: steps }),
	};
}

function ActivityEditor({ date, saved, recent, repeatsLast }: EntryProps<ActivityEntry, Routes["ActivityEditor"]>) {
	const [last] = recent;
	// Filled in from the day's own entry, the form would pass for that entry.
	const startOn = (day: Day): ActivityEntry | undefined => (repeatsLast || last?.date !== day ? last : undefined);

	const form = useForm<ActivityDraft, ActivityEntry>({
		openedOn: date,
		initial({ id, day }) {
			if (saved) return activityDraftOf(saved);
			const start = startOn(day);
			return { type: "walk", minutes: "", steps: "", ...(start && activityDraftOf(start)), id, date: day };
		},
		check: (draft, now) => checkActivity(draft, now, saved),
		placeOf: placeOfEntry,
		save: (activity) => saveActivity(activity, saved),
	});
	const [isTyped, setIsTyped] = useState({ minutes: Boolean(saved), steps: Boolean(saved) });
	// Steps that were copied from the last entry hold only while its type and minutes do.
	const vary = (change: Partial<ActivityDraft>): void =>
		form.change({ ...change, ...(!isTyped.steps && { steps: "" }) });

	function pickType(type: ActivityEntry["type"]): void {
		const minutes = isTyped.minutes
			? form.draft.minutes
			: String(recent.find((entry) => entry.type === type)?.minutes ?? "");
		if (type !== form.draft.type || minutes !== form.draft.minutes) vary({ type, minutes });
	}

	function typeIn(name: "minutes" | "steps", text: string): void {
		setIsTyped({ ...isTyped, [name]: true });
		(name === "minutes" ? vary : form.change)({ [name]: text });
	}

	const types = ACTIVITY_TYPES.map((value) => ({ value, label: t(`activity.types.${value}`) }));
	return (
		<EntryFrame form={form} table={activityTable} query={activityOn} date={form.draft.date} describe={describe}>
			<ChoiceField {...form.field("type")} onChange={pickType} label={t("activity.type")} choices={types} />
			<AmountField
				{...form.field("minutes")}
				onChange={(text) => typeIn("minutes", text)}
				label={t("activity.minutes")}
				isNew={!saved && startOn(date) === last}
			/>
			<TextField
				{...form.field("steps")}
				onChange={(text) => typeIn("steps", text)}
				label={t("activity.steps")}
				inputMode="numeric"
				optional
			/>
			<PickerField {...form.field("date")} mode="date" label={t("form.date")} />
		</EntryFrame>
	);
}

export default withEntry(activityTable, lastOfEachType, ActivityEditor);
