import type { ComponentProps } from "react";
import { useToday } from "@/hooks";
import { nameNearDay, showDayHeading } from "@/i18n";
import type { Day } from "@/types/time";
import { shiftDay } from "@/utils/days";
import Stepper from "./Stepper";

/** What a small phone holds on one line. A Portuguese weekday reads as well without its second half. */
const LONGEST_TITLE = 26;

/** `shown` is the day whose figures still stand below, while those of `day` load. Steps count from `day`. */
type Props = { day: Day; shown?: Day; onChange: (day: Day) => void; first?: Day; last: Day } & Pick<
	ComponentProps<typeof Stepper>,
	"onOpen" | "isOpen"
>;

export default function DayStepper({ day, shown = day, onChange, first, last, ...opener }: Props) {
	const today = useToday();
	const title = showDayHeading(shown, "full", today);
	return (
		<Stepper
			unit="day"
			title={title.length > LONGEST_TITLE ? title.replace("-feira", "") : title}
			caption={nameNearDay(shown, today)}
			onStep={(step) => onChange(shiftDay(day, step))}
			isFirst={day === first}
			isLast={day >= last}
			{...opener}
		/>
	);
}
