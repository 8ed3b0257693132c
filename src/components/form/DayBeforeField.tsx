import { useState } from "react";
import { useToday, type FieldProps } from "@/hooks";
import { t } from "@/i18n";
import type { EntryMoment } from "@/utils/readMoment";
import { isSmallHour } from "@/utils/timestamps";
import Chip from "../Chip";
import Stack from "../Stack";

/** Counts an entry from the small hours for the day that was ending. At other times it is not there, unless it has been on. */
export default function DayBeforeField({ value, onChange }: FieldProps<EntryMoment>) {
	const today = useToday();
	const isOn = value.isForDayBefore === true;
	const [wasOn, setWasOn] = useState(isOn);
	if (isOn && !wasOn) setWasOn(true);
	if (!wasOn && !isSmallHour(value.time)) return null;

	return (
		<Stack row>
			<Chip
				role="checkbox"
				icon={isOn ? "checkmark-circle" : "moon-outline"}
				label={t(value.date === today ? "entries.countForYesterday" : "entries.countForDayBefore")}
				isOn={isOn}
				onPress={() => onChange({ ...value, isForDayBefore: !isOn || undefined })}
				testID="count-for-yesterday"
			/>
		</Stack>
	);
}
