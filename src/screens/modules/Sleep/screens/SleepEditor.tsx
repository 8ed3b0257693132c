import { StyleSheet, View } from "react-native";
import { EntryFrame, Field, PickerField, Segmented, Stack, withEntry, type EntryProps } from "@/components";
import { askToConfirm, oneADay, placeOfEntry, useForm } from "@/hooks";
import { showDuration, showTime, t } from "@/i18n";
import { goalsOn, useSettings } from "@/settings";
import { useLargeText } from "@/theme";
import { isDay } from "@/utils/days";
import { timeOf } from "@/utils/timestamps";
import SleepLength from "../components/SleepLength";
import { lastSleep, sleepOn, sleepTable } from "../database";
import type { SleepEntry } from "../types";
import { checkSleep, newSleepDraft, sleepDraftOf, sleepLength } from "../utils/draft";

const QUALITIES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

const showLength = ({ durationMin }: SleepEntry): string => showDuration(durationMin);

const putNight = oneADay(sleepTable, showLength);

async function saveNight(night: SleepEntry, from: SleepEntry | undefined): Promise<void | false> {
	const other = await lastSleep(night.date).load();
	if (other?.date === night.date && other.id !== night.id) {
		const message = t("sleep.replaceMessage", { before: showLength(other), after: showLength(night) });
		if (!(await askToConfirm({ title: t("sleep.replaceTitle"), message, action: t("sleep.replace") }))) return false;
	}
	await putNight(night, from);
}

function describe(night: SleepEntry) {
	const times = `${showTime(timeOf(night.bedtime))} – ${showTime(timeOf(night.wakeTime))}`;
	return { title: showLength(night), detail: `${times} · ${t("sleep.qualityOf", { quality: night.quality })}` };
}

function SleepEditor({ date, saved, last }: EntryProps<SleepEntry>) {
	const settings = useSettings();
	const isStacked = useLargeText();
	// A form that starts from its day's logged night keeps that night's zone, as a correction does.
	const logged = saved ?? (last?.date === date ? last : undefined);
	const form = useForm({
		initial: ({ now, id }) => (saved ? sleepDraftOf(saved) : newSleepDraft(id, date, now, last)),
		check: (draft, now) => checkSleep(draft, now, logged),
		placeOf: (value) => placeOfEntry(value, date),
		save: (night: SleepEntry) => saveNight(night, saved),
	});
	const { draft } = form;
	const { sleepGoalH } = goalsOn(settings, isDay(draft.date) ? draft.date : date);
	return (
		<EntryFrame form={form} table={sleepTable} query={sleepOn} restore={putNight} date={draft.date} describe={describe}>
			<SleepLength minutes={sleepLength(draft, logged)} goalHours={sleepGoalH} />
			<Stack gap="normal" style={!isStacked && sheet.pair}>
				{(["bedtime", "wakeTime"] as const).map((name) => (
					<View key={name} style={!isStacked && sheet.half}>
						<PickerField {...form.field(name)} mode="time" label={t(`sleep.${name}`)} />
					</View>
				))}
			</Stack>
			<Field name="quality" label={t("sleep.quality")}>
				<Segmented {...form.field("quality")} label={t("sleep.quality")} choices={QUALITIES} testID="field-quality" />
			</Field>
			<PickerField {...form.field("date")} mode="date" label={t("sleep.date")} />
		</EntryFrame>
	);
}

export default withEntry(sleepTable, lastSleep, SleepEditor);

const sheet = StyleSheet.create({
	pair: { flexDirection: "row" },
	half: { flex: 1 },
});
