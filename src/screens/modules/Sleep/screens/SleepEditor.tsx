import { StyleSheet, View } from "react-native";
import { EntryFrame, Field, PickerField, Segmented, Stack, withEntry, type EntryProps } from "@/components";
import { placeOfEntry, useForm } from "@/hooks";
import { showDuration, showTime, t } from "@/i18n";
import { goalsOn, useSettings } from "@/settings";
import { useLargeText } from "@/theme";
import { isDay } from "@/utils/days";
import { timeOf } from "@/utils/timestamps";
import SleepLength from "../components/SleepLength";
import { recentNights, sleepOn, sleepTable } from "../database";
import type { SleepEntry } from "../types";
import { checkSleep, newSleepDraft, sleepDraftOf, sleepLength } from "../utils/draft";
import { putNight, saveNight } from "../writes";

const QUALITIES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

function describe(night: SleepEntry) {
	const times = `${showTime(timeOf(night.bedtime))} – ${showTime(timeOf(night.wakeTime))}`;
	return {
		title: showDuration(night.durationMin),
		detail: `${times} · ${t("sleep.qualityOf", { quality: night.quality })}`,
	};
}

function SleepEditor({ date, saved, recent }: EntryProps<SleepEntry>) {
	const settings = useSettings();
	const isStacked = useLargeText();
	// A form that starts from its day's logged night keeps that night's zone, as a correction does.
	const logged = saved ?? recent.find((night) => night.date === date);
	const form = useForm({
		openedOn: date,
		initial: ({ now, id, day }) => (saved ? sleepDraftOf(saved) : newSleepDraft(id, day, now, recent)),
		check: (draft, now) => checkSleep(draft, now, logged),
		placeOf: placeOfEntry,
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

export default withEntry(sleepTable, recentNights, SleepEditor);

const sheet = StyleSheet.create({
	pair: { flexDirection: "row" },
	half: { flex: 1 },
});
