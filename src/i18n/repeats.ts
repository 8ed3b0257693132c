import { isPlainRepeat, ruleOf, type Repeat } from "@/utils/repeats";
import { showWeekday } from "./dates";
import { t } from "./translate";

/** As words: "Weekly", or "Every 2 weeks on Tue, Thu". */
export function showRepeat(repeat: Repeat): string {
	if (isPlainRepeat(repeat)) return t(`repeats.${repeat}`);
	const { every, unit, weekdays } = ruleOf(repeat);
	const interval = t(`repeats.interval.${unit}`, { count: every });
	const days = weekdays.map((weekday) => showWeekday(weekday, "weekday")).join(", ");
	return days ? t("repeats.onDays", { interval, days }) : interval;
}
