import DateTimePicker from "@react-native-community/datetimepicker";
import { useZone } from "@/hooks";
import { useLook } from "@/theme";
import type { Day } from "@/types/time";
import { dayOf, instantOf, stampAt, stampOn } from "@/utils/timestamps";

export type CalendarProps = { day: Day; last: Day; onPick: (day: Day) => void; testID: string };

/** The system's month calendar. */
export default function DayCalendar({ day, last, onPick, testID }: CalendarProps) {
	const { scheme, colors } = useLook();
	const zone = useZone();
	return (
		<DateTimePicker
			mode="date"
			display="inline"
			value={new Date(instantOf(stampOn(day, "12:00", zone)))}
			maximumDate={new Date(instantOf(stampOn(last, "23:59", zone)))}
			onValueChange={(_, picked) => onPick(dayOf(stampAt(picked.getTime(), zone)))}
			accentColor={colors.strong}
			themeVariant={scheme}
			testID={testID}
		/>
	);
}
