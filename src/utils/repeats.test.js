import { fc, holdsFor } from "../../tests/support/property";
import { daysFrom, shiftDay } from "./days";
import { REPEATS, scheduledOnOrAfter, scheduledOnOrBefore } from "./repeats";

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

function isScheduled(repeat, anchor, day) {
	const [from, date] = [new Date(anchor), new Date(day)];
	const monthEnd = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0)).getUTCDate();
	const isMonthly = date.getUTCDate() === Math.min(from.getUTCDate(), monthEnd);
	return {
		none: day === anchor,
		daily: true,
		weekdays: date.getUTCDay() % 6 !== 0,
		weekly: date.getUTCDay() === from.getUTCDay(),
		monthly: isMonthly,
		yearly: isMonthly && date.getUTCMonth() === from.getUTCMonth(),
	}[repeat];
}

test("both ways agree with a walk through the calendar", () => {
	const anchors = fc.oneof(
		fc.constantFrom("2028-02-29", "2027-01-31", "2027-12-30"),
		fc.nat(730).map((count) => shiftDay("2027-01-01", count)),
	);
	holdsFor(fc.constantFrom(...REPEATS), anchors, fc.integer({ min: -400, max: 800 }), (repeat, anchor, distance) => {
		const day = shiftDay(anchor, distance);
		const scheduled = daysFrom(anchor, 1200).filter((each) => isScheduled(repeat, anchor, each));
		expect(scheduledOnOrAfter(repeat, anchor, day)).toBe(scheduled.find((each) => each >= day) ?? null);
		expect(scheduledOnOrBefore(repeat, anchor, day)).toBe(scheduled.findLast((each) => each <= day) ?? null);
	});
});
