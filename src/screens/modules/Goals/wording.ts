import { showDayRange } from "@/i18n";
import type { Day, WeekStart } from "@/types/time";
import { shiftDay, weekFirstDay } from "@/utils/days";
import { percentReached } from "@/utils/percent";
import type { Count } from "./utils/progress";

export function showWeek(monday: Day, weekStart: WeekStart, today: Day): string {
	const first = weekFirstDay(monday, weekStart);
	return showDayRange(first, shiftDay(first, 6), today);
}

export const showCount = ({ progress, target, unit }: Count): string =>
	`${progress}/${target}${unit ? ` ${unit}` : ""}`;

export const showProgress = (count: Count): string => `${showCount(count)} (${percentReached(count)}%)`;
