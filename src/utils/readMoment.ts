import type { Day, Time, Timestamp } from "@/types/time";
import { isDay, shiftDay } from "./days";
import { Problem } from "./problems";
import { dayOf, instantOf, isSmallHour, isTime, restamp, timeOf } from "./timestamps";

/** A date and time as they stand in their pickers, with the timestamp that they started from. */
export type Moment = { date: string; time: string; original: Timestamp };

export function momentOf(stamp: Timestamp): Moment {
	return { date: dayOf(stamp), time: timeOf(stamp), original: stamp };
}

/** An entry's moment, which may count for the day before its own. */
export type EntryMoment = Moment & { isForDayBefore?: true };

export function entryMomentOf({ date, at }: { date: Day; at: Timestamp }): EntryMoment {
	return { ...momentOf(at), isForDayBefore: date < dayOf(at) || undefined };
}

export const countedDay = (day: Day, { isForDayBefore }: EntryMoment): Day =>
	isForDayBefore ? shiftDay(day, -1) : day;

/** The day that it counts for as it stands, passing over a date that is half typed. */
export function dayPickedIn(moment: EntryMoment): Day {
	return countedDay(isDay(moment.date) ? moment.date : dayOf(moment.original), moment);
}

/** Another date, or a time in broad day, says by itself which day is meant. */
export function afterPicking(before: EntryMoment, picked: Moment): EntryMoment {
	const isSameNight = picked.date === before.date && (picked.time === "" || isSmallHour(picked.time));
	return { ...picked, isForDayBefore: isSameNight ? before.isForDayBefore : undefined };
}

export function readDay(text: string): Day | Problem {
	return isDay(text) ? text : new Problem("invalidDate");
}

export function readTime(text: string): Time | Problem {
	return isTime(text) ? text : new Problem("invalidTime");
}

export function readMoment({ date, time, original }: Moment): Timestamp | Problem {
	if (!isDay(date)) return new Problem("invalidDate");
	return isTime(time) ? restamp(original, date, time) : new Problem("invalidTime");
}

// After a flight west or a clock change, a saved entry can lie ahead of now. It must stay correctable, so the two
// readers below refuse the future only where the user chose it.

export function readPastMoment(moment: Moment, now: Timestamp): Timestamp | Problem {
	const stamp = readMoment(moment);
	if (stamp instanceof Problem || stamp === moment.original) return stamp;
	return instantOf(stamp) > instantOf(now) ? new Problem("future") : stamp;
}

export function readPastDay(text: string, now: Timestamp, saved?: Day): Day | Problem {
	return isDay(text) && text > dayOf(now) && text !== saved ? new Problem("future") : readDay(text);
}
