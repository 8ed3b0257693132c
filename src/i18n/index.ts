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
} from "./dates";
export { forgetLocale, localeSignature } from "./deviceLocale";
export { showAmount, showChange, showFigure, showNumber } from "./numbers";
export { t, type MessageKey } from "./translate";
