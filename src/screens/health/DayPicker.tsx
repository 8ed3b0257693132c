import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { Card, DayStepper } from "@/components";
import { SPACE } from "@/theme";
import type { Day } from "@/types/time";
import DayCalendar from "./DayCalendar";

type Props = { day: Day; shown: Day; last: Day; onChange: (day: Day) => void };

const dayOfMonth = (day: Day): string => day.slice(8);

/** Health's arrows, around a date that opens a calendar. */
function DayPicker({ day, shown, last, onChange }: Props) {
	const [openedOn, setOpenedOn] = useState<Day>();
	// Turning the calendar's month and year wheels also picks a day, so it closes only once the day's number changes.
	const isOpen = openedOn !== undefined && dayOfMonth(openedOn) === dayOfMonth(day);
	if (openedOn && !isOpen) setOpenedOn(undefined);
	return (
		<>
			<DayStepper
				day={day}
				shown={shown}
				last={last}
				onChange={onChange}
				isOpen={isOpen}
				onOpen={() => setOpenedOn(isOpen ? undefined : day)}
			/>
			{isOpen && (
				<Card style={sheet.calendar}>
					<DayCalendar day={day} last={last} onPick={onChange} testID="day-picker" />
				</Card>
			)}
		</>
	);
}

export default memo(DayPicker);

const sheet = StyleSheet.create({
	calendar: { alignItems: "center", padding: SPACE.tight },
});
