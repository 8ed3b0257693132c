import DateTimePicker from "@react-native-community/datetimepicker";
import { View } from "react-native";
import { useZone } from "@/hooks";
import { showDay, showTime, t } from "@/i18n";
import { useLook } from "@/theme";
import type { Day, Time } from "@/types/time";
import { dayOf, instantOf, stampAt, stampNow, stampOn, timeOf } from "@/utils/timestamps";
import ActionButton from "../ActionButton";
import type { PickerProps } from "./pickerProps";

// A time is picked on a day when no zone changed its clocks, so that every wall time can be chosen.
const PLAIN_DAY = "2025-01-15";

export default function WallPicker({ mode, label, value, onChange, testID }: PickerProps) {
	const { scheme, colors } = useLook();
	const zone = useZone();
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

	const stamp = mode === "date" ? stampOn(value as Day, "12:00", zone) : stampOn(PLAIN_DAY, value as Time, zone);
	const text = mode === "date" ? showDay(dayOf(stamp), "full") : showTime(timeOf(stamp));
	// A label on the picker never reaches its control. VoiceOver reads this view, and its double tap lands on the picker.
	return (
		<View accessible role="button" accessibilityLabel={label} accessibilityValue={{ text }}>
			<DateTimePicker
				mode={mode}
				display="compact"
				value={new Date(instantOf(stamp))}
				onValueChange={(_, picked) => onChange(partOf(stampAt(picked.getTime(), zone)))}
				accentColor={colors.strong}
				themeVariant={scheme}
				testID={testID}
			/>
		</View>
	);
}
