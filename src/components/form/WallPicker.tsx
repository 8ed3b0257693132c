import DateTimePicker from "@react-native-community/datetimepicker";
import { t } from "@/i18n";
import { useLook } from "@/theme";
import { dayOf, instantOf, stampAt, stampNow, stampOn, timeOf } from "@/utils/timestamps";
import ActionButton from "../ActionButton";
import type { PickerProps } from "./pickerProps";

// A time is picked on a day when no zone changed its clocks, so that every wall time can be chosen.
const PLAIN_DAY = "2025-01-15";

export default function WallPicker({ mode, label, value, onChange, testID }: PickerProps) {
	const { scheme, colors } = useLook();
	const partOf = mode === "date" ? dayOf : timeOf;
	if (value === "") {
		return (
			<ActionButton
				icon="add"
				label={t(`form.add.${mode}`)}
				onPress={() => onChange(partOf(stampNow()))}
				testID={testID}
			/>
		);
	}

	const stamp = mode === "date" ? stampOn(value, "12:00") : stampOn(PLAIN_DAY, value);
	return (
		<DateTimePicker
			mode={mode}
			display="compact"
			value={new Date(instantOf(stamp))}
			onValueChange={(_, picked) => onChange(partOf(stampAt(picked.getTime())))}
			accentColor={colors.strong}
			themeVariant={scheme}
			accessibilityLabel={label}
			testID={testID}
		/>
	);
}
