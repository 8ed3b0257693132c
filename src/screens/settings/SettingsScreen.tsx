import { ChoiceField, EditorFrame, TextField } from "@/components";
import { useForm } from "@/hooks";
import { showWeekday, t } from "@/i18n";
import { firstLoggedDay } from "@/screens/daily/loggedDays";
import { saveSettings, useSettings } from "@/settings";
import { dayOf, stampNow } from "@/utils/timestamps";
import { MASS, VOLUME } from "@/utils/units";
import DataSection from "./DataSection";
import DeviceFacts from "./DeviceFacts";
import { amountText, checkSettings, settingsDraftOf, typedAmount, type Amount } from "./draft";
import TrackingSwitches from "./TrackingSwitches";

const FOOTER = (
	<>
		<DataSection />
		<DeviceFacts />
	</>
);

export default function SettingsScreen() {
	const settings = useSettings();
	const form = useForm({
		initial: () => settingsDraftOf(settings),
		check: (draft) => checkSettings(draft, settings),
		async save(checked) {
			const today = dayOf(stampNow());
			await saveSettings(checked, settings, { today, firstLogged: await firstLoggedDay(today).load() });
		},
	});
	const { units, tracksWater, tracksSleep, tracksActivity, tracksWeight } = form.draft;
	const amountField = (name: Amount) => ({
		...form.field(name),
		value: amountText(name, form.draft, settings),
		onChange: (text: string) => form.change({ [name]: typedAmount(name, text, form.draft, settings) }),
	});
	return (
		<EditorFrame form={form} footer={FOOTER}>
			<TrackingSwitches form={form} />
			<ChoiceField
				{...form.field("units")}
				label={t("settings.units")}
				choices={[
					{ value: "metric", label: t("settings.metric") },
					{ value: "imperial", label: t("settings.imperial") },
				]}
			/>
			{tracksWater && (
				<TextField
					{...amountField("waterGoalMl")}
					label={t("settings.waterGoal", { unit: VOLUME[units].symbol })}
					inputMode="decimal"
				/>
			)}
			{tracksSleep && <TextField {...form.field("sleepGoalH")} label={t("settings.sleepGoal")} inputMode="decimal" />}
			{tracksActivity && (
				<TextField {...form.field("activityGoalMin")} label={t("settings.activityGoal")} inputMode="numeric" />
			)}
			{tracksWeight && (
				<TextField
					{...amountField("targetKg")}
					label={t("settings.targetWeight", { unit: MASS[units].symbol })}
					inputMode="decimal"
					optional
				/>
			)}
			<ChoiceField
				{...form.field("weekStart")}
				label={t("settings.weekStart")}
				choices={[
					{ value: "mon", label: showWeekday(1, "weekdayFull") },
					{ value: "sun", label: showWeekday(7, "weekdayFull") },
				]}
			/>
		</EditorFrame>
	);
}
