import type { FieldProps } from "@/hooks";
import { showWeekday, showWeekdayBriefly, t } from "@/i18n";
import { useSettings } from "@/settings";
import { toggled } from "@/utils/toggled";
import Chip from "../Chip";
import Stack from "../Stack";
import Field from "./Field";

const ORDER = { mon: [1, 2, 3, 4, 5, 6, 7], sun: [7, 1, 2, 3, 4, 5, 6] };

export default function WeekdaysField({ name, value, onChange, problem }: FieldProps<number[]>) {
	const { weekStart } = useSettings();
	return (
		<Field name={name} label={t("repeats.days")} problem={problem}>
			<Stack row wrap gap="hair">
				{ORDER[weekStart].map((weekday) => (
					<Chip
						key={weekday}
						fills
						role="checkbox"
						label={showWeekdayBriefly(weekday)}
						aria-label={showWeekday(weekday, "weekdayFull")}
						isOn={value.includes(weekday)}
						onPress={() => onChange(toggled(value, weekday))}
						testID={`field-weekdays-${weekday}`}
					/>
				))}
			</Stack>
		</Field>
	);
}
