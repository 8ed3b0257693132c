import { ChoiceField, EditorFrame, TextField } from "@/components";
import { useForm } from "@/hooks";
import { showWeekday, t } from "@/i18n";
import { saveSettings, useSettings } from "@/settings";
import { dayOf, stampNow } from "@/utils/timestamps";
import { MASS, VOLUME } from "@/utils/units";
import DeviceFacts from "./DeviceFacts";
import { checkSettings, settingsDraftOf, withUnits } from "./draft";

export default function SettingsScreen() {
	const settings = useSettings();
	const form = useForm({
		initial: () => settingsDraftOf(settings),
		check: checkSettings,
		save: (checked) => saveSettings(checked, settings, dayOf(stampNow())),
	});
	const { units } = form.draft;
	return (
		<EditorFrame form={form} footer={<DeviceFacts />}>
			<ChoiceField
				{...form.field("units")}
				onChange={(chosen) => form.change(withUnits(form.draft, chosen))}
				label={t("settings.units")}
				choices={[
					{ value: "metric", label: t("settings.metric") },
					{ value: "imperial", label: t("settings.imperial") },
				]}
			/>
			<TextField
				{...form.field("waterGoalMl")}
				label={t("settings.waterGoal", { unit: VOLUME[units].symbol })}
				inputMode="decimal"
			/>
			<TextField {...form.field("sleepGoalH")} label={t("settings.sleepGoal")} inputMode="decimal" />
			<TextField {...form.field("activityGoalMin")} label={t("settings.activityGoal")} inputMode="numeric" />
			<TextField
				{...form.field("targetKg")}
				label={t("settings.targetWeight", { unit: MASS[units].symbol })}
				inputMode="decimal"
				optional
			/>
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
