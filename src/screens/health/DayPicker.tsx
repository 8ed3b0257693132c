import { memo, useState } from "react";
import { DayStepper } from "@/components";
import type { Day } from "@/types/time";
import DayCalendar from "./DayCalendar";

type Props = { day: Day; shown: Day; last: Day; onChange: (day: Day) => void };

/** Health's arrows, around a date that opens a calendar. */
function DayPicker({ day, shown, last, onChange }: Props) {
	const [openedOn, setOpenedOn] = useState<Day>();
	const isOpen = openedOn === day;
	if (openedOn && !isOpen) setOpenedOn(undefined);

	function pick(picked: Day): void {
		setOpenedOn(undefined);
		onChange(picked);
	}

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
			{isOpen && <DayCalendar day={day} last={last} onPick={pick} />}
		</>
	);
}

export default memo(DayPicker);
