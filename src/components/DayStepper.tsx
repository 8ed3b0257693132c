import { useToday } from "@/hooks";
import { nameNearDay, showDayHeading } from "@/i18n";
import type { Day } from "@/types/time";
import { shiftDay } from "@/utils/days";
import Stepper from "./Stepper";

type Props = { day: Day; onChange: (day: Day) => void; first?: Day; last: Day };

export default function DayStepper({ day, onChange, first, last }: Props) {
	const today = useToday();
	return (
		<Stepper
			unit="day"
			title={showDayHeading(day, "full", today)}
			caption={nameNearDay(day, today)}
			onStep={(step) => onChange(shiftDay(day, step))}
			isFirst={day === first}
			isLast={day >= last}
		/>
	);
}
