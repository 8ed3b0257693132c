import { daysFrom } from "@/utils/days";
import { setZone } from "../../../../../tests/support/device";
import { daysWithEvents, occurrencesOn } from "./occurrences";

const event = (start, end, repeat) => ({
	start: `${start}:00.000+00:00`,
	end: `${end}:00.000+00:00`,
	allDay: false,
	repeat,
});
const dotted = (one) => [...daysWithEvents([one], daysFrom("2027-03-01", 16))].map((day) => Number(day.slice(8)));

beforeEach(() => setZone("Europe/Lisbon"));

test("a repeat keeps its wall time across daylight saving", () => {
	const weekly = event("2027-03-22T09:00", "2027-03-22T10:00", "weekly");
	expect(occurrencesOn([weekly], "2027-03-29")).toMatchObject([{ startTime: "09:00", endTime: "10:00" }]);
});

test.each([
	["2027-03-03T23:00", "2027-03-04T00:00", "none", [3]],
	["2027-03-03T23:00", "2027-03-04T00:01", "none", [3, 4]],
	["2027-02-01T10:00", "2027-03-02T10:00", "none", [1, 2]],
	["2027-03-08T22:00", "2027-03-09T06:00", "weekly", [8, 9, 15, 16]],
	["2027-03-14T09:00", "2027-03-14T10:00", "daily", [14, 15, 16]],
])("%s to %s, repeating %s, touches its days and none before", (start, end, repeat, days) => {
	expect(dotted(event(start, end, repeat))).toEqual(days);
});
