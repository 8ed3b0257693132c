import { fc, holdsFor } from "../../tests/support/property";
import { dayFrom } from "../../tests/support/rows";
import { daysBetween, isDay, isoWeekday, monthWeeks, shiftDay, shiftMonth, weekFirstDay, weekMonday } from "./days";

const anyDay = fc.integer({ min: -9000, max: 9000 }).map((offset) => dayFrom("2027-01-06", offset));
const anyWeekStart = fc.constantFrom("mon", "sun");

test("shifting agrees with counting", () => {
	holdsFor(anyDay, fc.integer({ min: -800, max: 800 }), (day, count) => {
		expect(shiftDay(day, count)).toBe(dayFrom(day, count));
		expect(daysBetween(day, dayFrom(day, count))).toBe(count);
	});
});

test("a week is named by a Monday and holds its day, whichever day it starts on", () => {
	holdsFor(anyDay, anyWeekStart, (day, weekStart) => {
		const monday = weekMonday(day, weekStart);
		expect(isoWeekday(monday)).toBe(1);
		expect([0, 1, 2, 3, 4, 5, 6]).toContain(daysBetween(weekFirstDay(monday, weekStart), day));
	});
});

test("a month's weeks hold all its days and no week without one", () => {
	holdsFor(anyDay, anyWeekStart, (day, weekStart) => {
		const weeks = monthWeeks(day, weekStart);
		const isInMonth = (other) => other.startsWith(day.slice(0, 7));
		expect(isoWeekday(weeks[0][0])).toBe(weekStart === "mon" ? 1 : 7);
		expect(weeks.every((week) => week.some(isInMonth))).toBe(true);
		expect([shiftDay(weeks[0][0], -1), shiftDay(weeks.at(-1)[6], 1)].some(isInMonth)).toBe(false);
	});
});

test("only real days are days", () => {
	expect(["2028-02-29", "2027-02-29", "", "0002-01-06", "20277-01-06"].map(isDay)).toEqual([
		true,
		false,
		false,
		false,
		false,
	]);
});

test("day arithmetic never asks Date for a local time, which Hermes gets wrong after a move", () => {
	const local = ["getFullYear", "getMonth", "getDate", "getDay", "getHours", "setDate", "setMonth", "setHours"];
	const spies = local.map((name) => jest.spyOn(Date.prototype, name));
	expect([shiftDay("2027-01-24", 1), shiftMonth("2027-01-31", 1), weekMonday("2027-01-24", "mon")]).toEqual([
		"2027-01-25",
		"2027-02-28",
		"2027-01-18",
	]);
	expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
	jest.restoreAllMocks();
});
