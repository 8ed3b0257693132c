export {
	nameNearDay,
	showDay,
	showDayHeading,
	showDayRange,
	showDuration,
	showHours,
	showMoment,
	showNearDay,
	showTime,
	showWeekday,
	showWeekdayBriefly,
} from "./dates";
export { readLocale, useLocaleKey } from "./deviceLocale";
export { showAmount, showFigure, showNumber } from "./numbers";
export { showRepeat } from "./repeats";
export { t, type MessageKey } from "./translate";
