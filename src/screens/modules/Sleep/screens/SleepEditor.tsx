import { ChoiceField, EntryFrame, PickerField, withRecord, type EditorProps } from "@/components";
import { commit, replacingDay } from "@/database";
import { askToConfirm, placeOfEntry, useForm } from "@/hooks";
import { showDuration, showTime, t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { timeOf } from "@/utils/timestamps";
import { sleepOn, sleepTable } from "../database";
import type { SleepEntry } from "../types";
import { checkSleep, newSleepDraft, sleepDraftOf } from "../utils/draft";

const QUALITIES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

async function saveNight(night: SleepEntry, from: SleepEntry | undefined): Promise<void | false> {
	const [other] = await sleepOn(night.date).load();
	if (other && other.id !== night.id) {
		const message = t("sleep.replaceMessage", { duration: showDuration(other.durationMin) });
		if (!(await askToConfirm({ title: t("sleep.replaceTitle"), message, action: t("sleep.replace") }))) return false;
	}
	await commit(replacingDay(sleepTable, night, from));
}

function describe({ bedtime, wakeTime, durationMin, quality }: SleepEntry) {
	const times = `${showTime(timeOf(bedtime))} – ${showTime(timeOf(wakeTime))}`;
	return { title: showDuration(durationMin), detail: `${times} · ${t("sleep.qualityOf", { quality })}` };
}

function SleepEditor({ date, saved: entry }: EditorProps<Routes["SleepEditor"], SleepEntry>) {
	const form = useForm({
		initial: ({ now, id }) => (entry ? sleepDraftOf(entry) : newSleepDraft(id, date, now)),
		check: (draft, now) => checkSleep(draft, now, entry),
		placeOf: (value) => placeOfEntry(value, date),
		save: (night: SleepEntry) => saveNight(night, entry),
	});
	return (
		<EntryFrame form={form} table={sleepTable} query={sleepOn} date={form.draft.date} describe={describe}>
			<PickerField {...form.field("bedtime")} mode="time" label={t("sleep.bedtime")} />
			<PickerField {...form.field("wakeTime")} mode="time" label={t("sleep.wakeTime")} />
			<ChoiceField {...form.field("quality")} label={t("sleep.quality")} choices={QUALITIES} />
			<PickerField {...form.field("date")} mode="date" label={t("sleep.date")} />
		</EntryFrame>
	);
}

export default withRecord(sleepTable, SleepEditor);
