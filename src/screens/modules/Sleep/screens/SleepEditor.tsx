import { ChoiceField, EntryFrame, PickerField } from "@/components";
import { commit, newId, replacingDay } from "@/database";
import { askToConfirm, useForm } from "@/hooks";
import { showDuration, showTime, t } from "@/i18n";
import type { ScreenProps } from "@/types/routes";
import { timeOf } from "@/utils/timestamps";
import { sleepOn, sleepTable } from "../database";
import type { SleepEntry } from "../types";
import { checkSleep, newSleepDraft, sleepDraftOf } from "../utils/draft";

const QUALITIES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

async function saveNight(night: SleepEntry): Promise<void | false> {
	const [other] = await sleepOn(night.date).load();
	if (other && other.id !== night.id) {
		const message = t("sleep.replaceMessage", { duration: showDuration(other.durationMin) });
		if (!(await askToConfirm({ title: t("sleep.replaceTitle"), message, action: t("sleep.replace") }))) return false;
	}
	await commit(...replacingDay(sleepTable, night));
}

function describe({ bedtime, wakeTime, durationMin, quality }: SleepEntry) {
	const times = `${showTime(timeOf(bedtime))} – ${showTime(timeOf(wakeTime))}`;
	return { title: showDuration(durationMin), detail: `${times} · ${t("sleep.qualityOf", { quality })}` };
}

export default function SleepEditor({ route: { params } }: ScreenProps<"SleepEditor">) {
	const { date, entry } = params;
	const form = useForm({
		initial: (now) => (entry ? sleepDraftOf(entry) : newSleepDraft(newId(), date, now)),
		check: (draft, now) => checkSleep(draft, now, entry),
		save: saveNight,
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
