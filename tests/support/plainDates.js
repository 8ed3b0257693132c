// Dates and zones worked out the slow and plain way, apart from the app's own code.
import { dayFrom } from "./rows";

const DAY_MS = 86_400_000;
const weekdayOf = (day) => new Date(day).getUTCDay() || 7;
const monthOf = (day) => day.slice(0, 4) * 12 + Number(day.slice(5, 7));

export const daysApart = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const daysOf = (first, last) =>
	Array.from({ length: daysApart(first, last) + 1 }, (_, index) => dayFrom(first, index));

const inWeeks = (every, weekdays) => (start, day) =>
	weekdays.includes(weekdayOf(day)) && Math.floor((daysApart(start, day) + weekdayOf(start) - 1) / 7) % every === 0;

const FALLS_ON = {
	daily: () => true,
	"3 day": (start, day) => daysApart(start, day) % 3 === 0,
	weekdays: inWeeks(1, [1, 2, 3, 4, 5]),
	"2 week 24": inWeeks(2, [2, 4]),
	weekly: (start, day) => daysApart(start, day) % 7 === 0,
	"2 week": (start, day) => daysApart(start, day) % 14 === 0,
	monthly: (start, day) =>
		day.slice(8) === start.slice(8) || (day.slice(8) < start.slice(8) && monthOf(dayFrom(day, 1)) > monthOf(day)),
};

export const REPEATS = Object.keys(FALLS_ON);

export const datesOf = (repeat, start, last) => daysOf(start, last).filter((day) => FALLS_ON[repeat](start, day));

/** Hours ahead of UTC, and when summer time adds one, in the first half of 2027. */
const OFFSETS = {
	"America/Sao_Paulo": [-3],
	"Asia/Tokyo": [9],
	"America/New_York": [-5, Date.parse("2027-03-14T07:00Z")],
	"Europe/Lisbon": [0, Date.parse("2027-03-28T01:00Z")],
};

export const ZONES = Object.keys(OFFSETS);

export function wallAt(instant, zone) {
	const [hours, summer = Infinity] = OFFSETS[zone];
	return new Date(instant + (hours + (instant >= summer)) * 3_600_000).toISOString().slice(0, 16).split("T");
}

export function instantAt(day, time, zone) {
	const [hours, summer = Infinity] = OFFSETS[zone];
	const inWinter = Date.parse(`${day}T${time}Z`) - hours * 3_600_000;
	return inWinter - 3_600_000 >= summer ? inWinter - 3_600_000 : inWinter;
}
