import { daysFrom } from "@/utils/days";
import { PLAIN_REPEATS } from "@/utils/repeats";
import { dayOf, stampOn } from "@/utils/timestamps";
import { fc, holdsFor } from "../../../../../tests/support/property";
import { daysWithEvents, occurrencesOn } from "./occurrences";
import { ringingsAfter } from "./ringings";
import { timingOf } from "./schedule";
import { newEvent } from "./series";

const LISBON = "Europe/Lisbon";

function event(start, end, repeat, more = {}) {
	const { zone = LISBON } = more;
	const [from, to] = [start, end].map((wall) => stampOn(...wall.split("T"), zone));
	const fields = { title: "", start: from, end: to, allDay: false, repeat, lastDay: null, alert: null, notes: null };
	return { ...newEvent("a", { ...fields, ...timingOf(fields) }, zone), ...more };
}

const timesOn = (one, day, zone = LISBON) =>
	occurrencesOn([one], day, zone).map(({ start, end }) => `${start.slice(5, 16)} ${end.slice(5, 16)}`);

test("a repeat keeps its wall time across daylight saving, and a skipped one moves forward with its length", () => {
	expect(timesOn(event("2027-03-22T09:00", "2027-03-22T10:00", "weekly"), "2027-03-29")).toEqual([
		"03-29T09:00 03-29T10:00",
	]);
	expect(timesOn(event("2027-03-22T01:30", "2027-03-22T02:00", "daily"), "2027-03-28")).toEqual([
		"03-28T02:30 03-28T03:00",
	]);
});

test("weekdays and the last day are those of the zone where the repeat was made", () => {
	const evenings = event("2027-03-01T20:00", "2027-03-01T21:00", "weekdays", { lastDay: "2027-03-08" });
	const days = daysWithEvents([evenings], "2027-03-01", "2027-03-31", "Asia/Tokyo");
	expect([...days].map((day) => Number(day.slice(8)))).toEqual([2, 3, 4, 5, 6, 9]);
});

test.each([
	["2027-03-03T23:00", "2027-03-04T00:00", "none", [3]],
	["2027-03-03T23:00", "2027-03-04T00:01", "none", [3, 4]],
	["2027-02-01T10:00", "2027-03-02T10:00", "none", [1, 2]],
	["2027-03-08T22:00", "2027-03-09T06:00", "weekly", [8, 9, 15, 16]],
	["2027-03-14T09:00", "2027-03-14T10:00", "daily", [14, 15, 16]],
	["2024-02-29T22:00", "2024-03-01T02:00", "yearly", [1]],
])("%s to %s, repeating %s, touches its days and none before", (start, end, repeat, days) => {
	const dotted = daysWithEvents([event(start, end, repeat)], "2027-03-01", "2027-03-16", LISBON);
	expect([...dotted].map((day) => Number(day.slice(8)))).toEqual(days);
});

test("a day has a dot exactly when it lists an event, in any zone", () => {
	const days = daysFrom("2027-03-10", 21);
	const zones = fc.constantFrom(LISBON, "Pacific/Kiritimati", "Pacific/Pago_Pago", "America/New_York");
	const starts = fc.constantFrom("00:00", "01:30", "22:00");
	const ends = fc.constantFrom("03-14T23:00", "03-15T00:00", "03-17T06:00");
	holdsFor(fc.constantFrom(...PLAIN_REPEATS), starts, ends, zones, zones, (repeat, start, end, made, here) => {
		const one = event(`2027-03-14T${start}`, `2027-${end}`, repeat, { zone: made });
		const listed = days.filter((day) => occurrencesOn([one], day, here).length > 0);
		expect(listed).not.toEqual([]);
		expect([...daysWithEvents([one], days[0], days.at(-1), here)].sort()).toEqual(listed);
	});
});

test("alerts come soonest first, pass over skipped days, and hold each event's next one beyond the limit", () => {
	const daily = event("2027-03-01T10:00", "2027-03-01T11:00", "daily", { alert: 10, skipped: ["2027-03-28"] });
	const birthday = event("2000-06-02T00:00", "2000-06-02T23:59", "yearly", { alert: 1440, allDay: true });
	const ended = { ...daily, lastDay: "2027-03-26" };
	const ringings = ringingsAfter([birthday, ended, daily], Date.parse("2027-03-26T09:50Z"), 2, LISBON);
	expect(ringings.map(({ at, occurrence }) => [new Date(at).toISOString(), dayOf(occurrence.start)])).toEqual([
		["2027-03-27T09:50:00.000Z", "2027-03-27"],
		["2027-03-29T08:50:00.000Z", "2027-03-29"],
		["2027-06-01T08:00:00.000Z", "2027-06-02"],
	]);
});
