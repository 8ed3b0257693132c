import CASES from "../../tests/fixtures/repeats.json";
import { fc, holdsFor } from "../../tests/support/property";
import { daysFrom, shiftDay } from "./days";
import { readRepeat, repeatDraftOf } from "./readRepeat";
import { REPEAT_UNITS, repeatOf, scheduledOnOrAfter, scheduledOnOrBefore } from "./repeats";

test.each([
	["monthly", "2027-01-31", "2027-02-01", "2027-02-28"],
	["monthly", "2027-01-31", "2027-03-01", "2027-03-31"],
	["yearly", "2028-02-29", "2028-03-01", "2029-02-28"],
	["yearly", "2028-02-29", "2031-03-01", "2032-02-29"],
	["weekdays", "2027-01-09", "2027-01-01", "2027-01-11"],
	["none", "2027-01-09", "2027-01-10", null],
])("%s from %s: the first on or after %s is %s", (repeat, anchor, day, next) => {
	expect(scheduledOnOrAfter(repeat, anchor, day)).toBe(next);
});

test.each(CASES)("every $every $unit on $weekdays from $first has the right dates", ({ first, dates, ...rule }) => {
	const repeat = repeatOf({ ...rule, weekdays: rule.weekdays ?? [] });
	const starts = [first, ...dates.slice(0, -1).map((day) => shiftDay(day, 1))];
	expect(starts.map((day) => scheduledOnOrAfter(repeat, first, day))).toEqual(dates);
});

test.each([
	[" 2 ", "week", [2, 4], "2 week 24"],
	["1", "week", [1, 2, 3, 4, 5], "weekdays"],
	["3", "month", [2], "3 month"],
	["1", "day", [], "daily"],
])("every %j %s on %j is stored as %s, and reads back", (every, unit, weekdays, repeat) => {
	expect(readRepeat({ choice: "custom", every, unit, weekdays })).toBe(repeat);
	expect(readRepeat(repeatDraftOf(repeat))).toBe(repeat);
});

test.each(["0", "100", "", "1,5"])("every %j is refused with its range", (every) => {
	expect(readRepeat({ choice: "custom", every, unit: "day", weekdays: [] }).figures).toEqual({ min: 1, max: 99 });
});

function isScheduled({ every, unit, weekdays }, anchor, day) {
	const [from, date] = [new Date(anchor), new Date(day)];
	const weekdayOf = (each) => each.getUTCDay() || 7;
	const days = (date - from) / 86_400_000;
	const weeks = Math.floor((days + weekdayOf(from) - 1) / 7);
	const months = (date.getUTCFullYear() - from.getUTCFullYear()) * 12 + date.getUTCMonth() - from.getUTCMonth();
	const monthEnd = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0)).getUTCDate();
	const isMonthly = date.getUTCDate() === Math.min(from.getUTCDate(), monthEnd);
	return {
		day: days % every === 0,
		week: weeks % every === 0 && (weekdays.length > 0 ? weekdays : [weekdayOf(from)]).includes(weekdayOf(date)),
		month: isMonthly && months % every === 0,
		year: isMonthly && months % (12 * every) === 0,
	}[unit];
}

const rules = fc.record({
	every: fc.constantFrom(1, 1, 2, 3),
	unit: fc.constantFrom(...REPEAT_UNITS),
	weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
});

test("both ways agree with a walk through the calendar", () => {
	const anchors = fc.oneof(
		fc.constantFrom("2028-02-29", "2027-01-31", "2027-12-30"),
		fc.nat(730).map((count) => shiftDay("2027-01-01", count)),
	);
	holdsFor(rules, anchors, fc.integer({ min: -400, max: 800 }), (rule, anchor, distance) => {
		const repeat = repeatOf(rule);
		const day = shiftDay(anchor, distance);
		const scheduled = daysFrom(anchor, 2000).filter((each) => isScheduled(rule, anchor, each));
		expect(scheduledOnOrAfter(repeat, anchor, day)).toBe(scheduled.find((each) => each >= day) ?? null);
		expect(scheduledOnOrBefore(repeat, anchor, day)).toBe(scheduled.findLast((each) => each <= day) ?? null);
	});
});
