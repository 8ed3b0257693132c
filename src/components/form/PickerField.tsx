import type { FieldProps } from "@/hooks";
import { t } from "@/i18n";
import IconButton from "../IconButton";
import Stack from "../Stack";
import Field, { type Labelled } from "./Field";
import WallPicker from "./WallPicker";

type Props = FieldProps<string> & Labelled & { mode: "date" | "time" };

/** A date or a time alone. An optional one can be cleared. */
export default function PickerField({ mode, value, onChange, ...field }: Props) {
	const { name, label, optional } = field;
	return (
		<Field {...field}>
			<Stack row wrap>
				<WallPicker mode={mode} label={label} value={value} onChange={onChange} testID={`field-${name}`} />
				{optional && value !== "" && (
					<IconButton
						icon="close"
						label={t("form.clear", { field: label })}
						onPress={() => onChange("")}
						testID={`clear-${name}`}
					/>
				)}
			</Stack>
		</Field>
	);
}
