import type { Instant, Zone } from "@/types/time";

const WEEKDAYS = ["Thu", "Fri", "Sat", "Sun", "Mon", "Tue", "Wed"];
const DAY_MIN = 1440;
const WEEK_MIN = 7 * DAY_MIN;

/** `offsets` remembers each UTC midnight that was asked for, since formatting is slow under Hermes. */
type WallClock = { format: Intl.DateTimeFormat; offsets: Map<number, number> };

const wallClocks = new Map<Zone, WallClock>();
let current: Zone | undefined;

/**
 * Under Hermes, Date keeps the old offset when the zone changes while the app runs. A new Intl formatter reads the
 * zone afresh, so every local time in the app comes from here and never from Date's local getters.
 */
export function readDeviceZone(): Zone {
	return (current = new Intl.DateTimeFormat().resolvedOptions().timeZone);
}

/** The device's zone as it was last read. */
export function deviceZone(): Zone {
	return current ?? readDeviceZone();
}

function formatterFor(timeZone: Zone): Intl.DateTimeFormat {
	const parts = { weekday: "short", hour: "numeric", minute: "numeric", hourCycle: "h23" } as const;
	try {
		return new Intl.DateTimeFormat("en-US", { ...parts, timeZone });
	} catch {
		// A restored record can name a zone that this phone does not know. It then reads in the phone's own.
		return new Intl.DateTimeFormat("en-US", parts);
	}
}

// The weekday stands in for the date, so no calendar, era or two-digit year can mislead it.
function formattedOffset({ format }: WallClock, minutes: number): number {
	const text = format.format(minutes * 60_000);
	const [hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
	// iOS lets the user's 12-hour setting override the hour cycle that was asked for.
	const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes("PM") ? 12 : 0) : hour;
	const sinceThursday = WEEKDAYS.findIndex((name) => text.includes(name)) * DAY_MIN + hourOfDay * 60 + minute;
	const ahead = sinceThursday - minutes;
	return ahead - Math.round(ahead / WEEK_MIN) * WEEK_MIN;
}

function offsetAtMidnight(clock: WallClock, day: number): number {
	const offset = clock.offsets.get(day) ?? formattedOffset(clock, day * DAY_MIN);
	clock.offsets.set(day, offset);
	return offset;
}

/** The minutes by which a zone is ahead of UTC at an instant. */
export function offsetAt(instant: Instant, zone: Zone): number {
	const clock = wallClocks.get(zone) ?? { format: formatterFor(zone), offsets: new Map<number, number>() };
	wallClocks.set(zone, clock);
	const minutes = Math.floor(instant / 60_000);
	const day = Math.floor(minutes / DAY_MIN);
	const offset = offsetAtMidnight(clock, day);
	return offset === offsetAtMidnight(clock, day + 1) ? offset : formattedOffset(clock, minutes);
}
