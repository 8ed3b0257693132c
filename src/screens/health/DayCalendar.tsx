import { useState } from "react";
import { MonthGrid, Stack, Stepper } from "@/components";
import { showDayHeading } from "@/i18n";
import type { Day } from "@/types/time";
import { monthFirstDay, shiftMonth } from "@/utils/days";

type Props = { day: Day; last: Day; onPick: (day: Day) => void };

/** Stepping through its months picks nothing. */
export default function DayCalendar({ day, last, onPick }: Props) {
	const [month, setMonth] = useState(monthFirstDay(day));

	return (
		<Stack gap="hair" testID="day-picker">
			<Stepper
				unit="month"
				title={showDayHeading(month, "month")}
				onStep={(step) => setMonth(shiftMonth(month, step))}
				isLast={month >= monthFirstDay(last)}
			/>
			<MonthGrid selected={day} month={month} last={last} onSelect={onPick} testID="day-picker" />
		</Stack>
	);
}
