import type { FieldProps } from "@/hooks";
import ChipGroup, { type Choice } from "../ChipGroup";
import Field, { type Labelled } from "./Field";

type Props<Value> = FieldProps<Value> & Labelled & { choices: readonly Choice<Value>[] };

export default function ChoiceField<Value extends string | number>({ name, label, problem, ...group }: Props<Value>) {
	return (
		<Field name={name} label={label} problem={problem}>
			<ChipGroup label={label} testID={`field-${name}`} {...group} />
		</Field>
	);
}
