import { StyleSheet } from "react-native";
import { AppText, Field, RowGroup, SwitchField } from "@/components";
import { useQuery, type Form } from "@/hooks";
import { t } from "@/i18n";
import { activeFast } from "@/screens/modules/Fasting";
import { TRACKING, type Trackable } from "@/settings";
import { SPACE } from "@/theme";
import type { SettingsDraft } from "./draft";

const NAMES = Object.keys(TRACKING) as Trackable[];

export default function TrackingSwitches({ form }: { form: Form<SettingsDraft> }) {
	const isFastRunning = Boolean(useQuery(activeFast()));

	return (
		<Field name="tracked" label={t("settings.tracked")}>
			<RowGroup>
				{NAMES.map((name) => (
					<SwitchField
						key={name}
						{...form.field(TRACKING[name])}
						name={`tracked-${name}`}
						label={t(name === "score" ? "scoring.score" : `${name}.title`)}
						detail={
							name === "fasting" && isFastRunning && !form.draft.tracksFasting ? t("settings.fastStays") : undefined
						}
					/>
				))}
			</RowGroup>
			<AppText kind="metaLine" tone="muted" style={sheet.hint}>
				{t("settings.trackedHint")}
			</AppText>
		</Field>
	);
}

const sheet = StyleSheet.create({
	hint: { paddingHorizontal: SPACE.hair },
});
