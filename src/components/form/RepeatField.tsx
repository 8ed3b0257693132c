import type { FieldProps } from "@/hooks";
import { showRepeat, t } from "@/i18n";
import { Problem } from "@/utils/problems";
import { readRepeat, type RepeatDraft } from "@/utils/readRepeat";
import { PLAIN_REPEATS, REPEAT_UNITS } from "@/utils/repeats";
import ChipGroup from "../ChipGroup";
import Segmented from "../Segmented";
import FoldedField from "./FoldedField";
import TextField from "./TextField";
import WeekdaysField from "./WeekdaysField";

const CHOICES = [...PLAIN_REPEATS, "custom"] as const;

export default function RepeatField({ name, value, onChange, problem }: FieldProps<RepeatDraft>) {
	const { choice, every, unit, weekdays } = value;
	const label = t("form.repeat");
	const repeat = readRepeat(value);
	const change = (part: Partial<RepeatDraft>): void => onChange({ ...value, ...part });

	return (
		<FoldedField
			name={name}
			label={label}
			summary={repeat instanceof Problem ? t("repeats.custom") : showRepeat(repeat)}
			isHeldOpen={problem !== undefined}
		>
			<ChipGroup
				label={label}
				choices={CHOICES.map((each) => ({ value: each, label: t(`repeats.${each}`) }))}
				value={choice}
				onChange={(picked) => change({ choice: picked })}
				testID={`field-${name}`}
			/>
			{choice === "custom" && (
				<>
					<TextField
						name="every"
						label={t("repeats.every")}
						value={every}
						onChange={(typed) => change({ every: typed })}
						problem={problem}
						inputMode="numeric"
						selectTextOnFocus
					/>
					<Segmented
						label={t("repeats.every")}
						choices={REPEAT_UNITS.map((each) => ({
							value: each,
							label: t(`repeats.units.${each}`, { count: Number(every) }),
						}))}
						value={unit}
						onChange={(picked) => change({ unit: picked })}
						testID="field-unit"
					/>
					{unit === "week" && (
						<WeekdaysField name="weekdays" value={weekdays} onChange={(days) => change({ weekdays: days })} />
					)}
				</>
			)}
		</FoldedField>
	);
}
