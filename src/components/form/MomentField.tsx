import type { FieldProps } from "@/hooks";
import { t } from "@/i18n";
import type { Moment } from "@/utils/readMoment";
import Stack from "../Stack";
import Field, { type Labelled } from "./Field";
import WallPicker from "./WallPicker";

type Props = FieldProps<Moment> & Labelled & { dateOnly?: boolean };

export default function MomentField({ value, onChange, dateOnly, ...field }: Props) {
	const { name, label } = field;
	// A health entry stores its day in `date` and its time in `at`, so those name the two pickers.
	const testIDs =
		name === "at"
			? { date: "field-date", time: "field-at" }
			: { date: `field-${name}-date`, time: `field-${name}-time` };
	const picker = (mode: "date" | "time") => (
		<WallPicker
			mode={mode}
			label={`${label}: ${t(`form.${mode}`)}`}
			value={value[mode]}
			onChange={(part) => onChange({ ...value, [mode]: part })}
			testID={testIDs[mode]}
		/>
	);
	return (
		<Field {...field}>
			<Stack row wrap>
				{picker("date")}
				{!dateOnly && picker("time")}
			</Stack>
		</Field>
	);
}
