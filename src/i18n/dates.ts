import type { Day, Time, Timestamp } from "@/types/time";
import { daysBetween, shiftDay } from "@/utils/days";
import { dayOf, timeOf } from "@/utils/timestamps";
import { deviceLocale } from "./deviceLocale";
import { t } from "./translate";

const DAY_STYLES = {
	full: { weekday: "long", day: "numeric", month: "long" },
	medium: { weekday: "short", day: "numeric", month: "short" },
	short: { day: "numeric", month: "short" },
	long: { day: "numeric", month: "long", year: "numeric" },
	numeric: { day: "numeric", month: "numeric" },
	month: { month: "long", year: "numeric" },
	monthInBrief: { month: "short", year: "numeric" },
	monthName: { month: "long" },
	weekday: { weekday: "short" },
	weekdayFull: { weekday: "long" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

// Days and wall times are formatted as if in UTC, so that the device's zone cannot move them.
function showWall(wall: string, name: string, tag: string, options: Intl.DateTimeFormatOptions): string {
	const { formatters } = deviceLocale();
	const formatter = formatters.get(name) ?? new Intl.DateTimeFormat(tag, { ...options, timeZone: "UTC" });
	formatters.set(name, formatter);
	return formatter.format(Date.parse(`${wall}:00Z`));
}

/** Given `today`, a day of another year also shows its year. */
export function showDay(day: Day, style: DayStyle, today: Day = day): string {
	const { dateTag } = deviceLocale();
	if (day.slice(0, 4) === today.slice(0, 4)) return showWall(`${day}T12:00`, style, dateTag, DAY_STYLES[style]);
	return showWall(`${day}T12:00`, `${style}+year`, dateTag, { ...DAY_STYLES[style], year: "numeric" });
}

/** Portuguese weekdays and months are lower case, except at the start of a heading. */
export function showDayHeading(day: Day, style: DayStyle, today?: Day): string {
	const text = showDay(day, style, today);
	return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Only the last day shows a year, which keeps the range on one line. */
export function showDayRange(first: Day, last: Day, today: Day): string {
	return `${showDay(first, "short")} – ${showDay(last, "short", today)}`;
}

/** "Today", "Yesterday" or "Tomorrow", where one of them fits. */
export function nameNearDay(day: Day, today: Day): string | undefined {
	const key = (["common.yesterday", "common.today", "common.tomorrow"] as const)[daysBetween(today, day) + 1];
	return key && t(key);
}

export function showNearDay(day: Day, today: Day): string {
	return nameNearDay(day, today) ?? showDayHeading(day, "medium", today);
}

export function showWeekday(isoWeekday: number, style: "weekday" | "weekdayFull"): string {
	const aSunday = "2023-12-31";
	return showDayHeading(shiftDay(aSunday, isoWeekday), style);
}

/** Three letters, for a narrow column. Portugal's own short weekdays are whole words. */
export function showWeekdayBriefly(isoWeekday: number): string {
	return showWeekday(isoWeekday, "weekday").slice(0, 3);
}

export function showTime(time: Time): string {
	const { timeTag, hourCycle } = deviceLocale();
	// Hermes ignores the hour cycle beside a `timeStyle`, so the parts are named.
	const hour = hourCycle === "h12" ? "numeric" : "2-digit";
	return showWall(`2024-01-01T${time}`, "time", timeTag, { hour, minute: "2-digit", hourCycle });
}

export function showMoment(stamp: Timestamp, today: Day): string {
	return `${showNearDay(dayOf(stamp), today)}, ${showTime(timeOf(stamp))}`;
}

export function showDuration(totalMinutes: number): string {
	const hours = Math.floor(totalMinutes / 60);
	const minutes = totalMinutes % 60;
	if (hours === 0) return t("common.minutes", { minutes });
	return t(minutes === 0 ? "common.hours" : "common.hoursMinutes", { hours, minutes });
}

export function showHours(hours: number): string {
	return showDuration(Math.round(hours * 60));
}
