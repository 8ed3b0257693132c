import type { Day, Instant, Time, Timestamp, Zone } from "@/types/time";
import { deviceZone, offsetAt } from "./zone";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export const twoDigits = (value: number): string => String(value).padStart(2, "0");

export const isTime = (text: string): text is Time => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

/** The day where the timestamp was written, whatever the zone is now. */
export const dayOf = (stamp: Timestamp): Day => stamp.slice(0, 10) as Day;

/** The wall time where the timestamp was written, whatever the zone is now. */
export const timeOf = (stamp: Timestamp): Time => stamp.slice(11, 16) as Time;

/** The day turns at midnight, but until 04:00 people may still mean the one before. */
export const isSmallHour = (time: string): boolean => isTime(time) && time < "04:00";

export const instantOf = (stamp: Timestamp): Instant => Date.parse(stamp);

export const offsetTextOf = (stamp: Timestamp): string => stamp.slice(-6);

export function stampAt(instant: Instant, zone: Zone = deviceZone()): Timestamp {
	const offset = offsetAt(instant, zone);
	const wall = new Date(instant + offset * MINUTE).toISOString().slice(0, -1);
	const size = Math.abs(offset);
	return `${wall}${offset < 0 ? "-" : "+"}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}` as Timestamp;
}

export const stampNow = (): Timestamp => stampAt(Date.now());

/** A wall time in a zone. One that daylight saving skips moves forward; one that happens twice is the first. */
export function stampOn(day: Day, time: Time, zone: Zone = deviceZone()): Timestamp {
	const wall = Date.parse(`${day}T${time}:00Z`);
	const byOffsetOn = (instant: Instant): Instant => wall - offsetAt(instant, zone) * MINUTE;
	const beforeChange = byOffsetOn(wall - 24 * HOUR);
	const afterChange = byOffsetOn(wall + 24 * HOUR);
	const exists = (instant: Instant): boolean => byOffsetOn(instant) === instant;
	return stampAt(!exists(beforeChange) && exists(afterChange) ? afterChange : beforeChange, zone);
}

/** A corrected timestamp. Untouched, it stays as it is; written in another zone, it stays in that zone. */
export function restamp(original: Timestamp, day: Day, time: Time): Timestamp {
	if (day === dayOf(original) && time === timeOf(original)) return original;
	const offset = offsetTextOf(original);
	const isFromHere = offset === offsetTextOf(stampAt(instantOf(original)));
	return isFromHere ? stampOn(day, time) : `${day}T${time}:00.000${offset}`;
}

/** Where a new entry for a day starts: now if that is today, otherwise noon. */
export function openingStamp(day: Day, now: Timestamp): Timestamp {
	return day === dayOf(now) ? now : stampOn(day, "12:00");
}
