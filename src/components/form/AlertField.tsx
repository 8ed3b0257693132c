import type { FieldProps } from "@/hooks";
import { showTime, t } from "@/i18n";
import { ALERT_MINUTES, UNTIMED, type Alert } from "@/utils/alerts";
import AppText from "../AppText";
import ChipGroup from "../ChipGroup";
import FoldedField from "./FoldedField";

const CHOICES = ["none", ...ALERT_MINUTES] as const;

/** Without `hasTime`, it says which time the alert counts from. */
type Props = FieldProps<Alert> & { hasTime: boolean };

export default function AlertField({ name, value, onChange, hasTime }: Props) {
	const label = t("alertChoice.title");
	return (
		<FoldedField name={name} label={label} summary={t(`alertChoice.${value ?? "none"}`)}>
			<ChipGroup
				label={label}
				choices={CHOICES.map((choice) => ({ value: choice, label: t(`alertChoice.${choice}`) }))}
				value={value ?? "none"}
				onChange={(choice) => onChange(choice === "none" ? null : choice)}
				testID={`field-${name}`}
			/>
			{value !== null && !hasTime && (
				<AppText kind="metaLine" tone="muted" testID="alert-hint">
					{t("alertChoice.untimed", { time: showTime(UNTIMED) })}
				</AppText>
			)}
		</FoldedField>
	);
}
