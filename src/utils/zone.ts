import type { Instant } from "@/types/time";

// Under Hermes, Date keeps the old offset when the zone changes while the app runs. A new Intl formatter reads the
// zone afresh, so every local time in the app comes from this one and never from Date's local getters.
let wallClock: Intl.DateTimeFormat | undefined;

/** Makes the next reading ask the device for its zone again. */
export function forgetZone(): void {
	wallClock = undefined;
}

/** The minutes by which the device's zone is ahead of UTC at an instant. */
export function offsetAt(instant: Instant): number {
	wallClock ??= new Intl.DateTimeFormat("en-US", {
		year: "numeric",
		month: "numeric",
		day: "numeric",
		hour: "numeric",
		minute: "numeric",
		hourCycle: "h23",
	});
	const text = wallClock.format(instant);
	const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
	// iOS lets the user's 12-hour setting override the hour cycle that was asked for.
	const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes("PM") ? 12 : 0) : hour;
	return Date.UTC(year, month - 1, day, hourOfDay, minute) / 60_000 - Math.floor(instant / 60_000);
}
