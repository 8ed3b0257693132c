import { useState } from "react";
import { useToday } from "@/hooks";
import type { Day } from "@/types/time";
import MonthPage from "./components/MonthPage";
import YearPage from "./components/YearPage";

type Props = { day: Day; onPick: (day: Day) => void };

export default function CalendarView({ day, onPick }: Props) {
	const today = useToday();
	const [isYear, setIsYear] = useState(false);
	const moveTo = (next: Day): void => onPick(next > today ? today : next);

	function openMonth(next: Day): void {
		moveTo(next);
		setIsYear(false);
	}

	return isYear ? (
		<YearPage day={day} onMove={moveTo} onOpenMonth={openMonth} />
	) : (
		<MonthPage day={day} onPick={onPick} onMove={moveTo} onOpenYear={() => setIsYear(true)} />
	);
}
