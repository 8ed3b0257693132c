import { useState } from "react";
import type { Day } from "@/types/time";

/** A run of days that a chart shows. */
export type Period = { days: Day[]; first: Day; last: Day };

/** The chart's selected day: the user's pick, or else the latest that has a value. */
export function useSelectedDay({ days, last }: Period, values: (number | undefined)[]): [Day, (day: Day) => void] {
	const [picked, setPicked] = useState<Day>();
	const latestLogged = days.filter((_, index) => values[index] !== undefined).pop();
	return [picked ?? latestLogged ?? last, setPicked];
}
