import { momentOf } from "@/utils/readMoment";
import { setZone } from "../../../../../tests/support/device";
import { outcome } from "../../../../../tests/support/property";
import { checkFastTimes, fieldAtFault, overlapping, pastFastTimes } from "./draft";
import { endedAt, percentAt, plannedEnd } from "./timer";

const at = (day, time) => `2027-01-0${day}T${time}.000+00:00`;
const NOW = at(9, "12:00:00");
const running = { targetHours: 16, start: at(5, "20:00:45"), end: null, status: "active" };

test("100% and completed both mean that the target was reached", () => {
	expect([percentAt(running, plannedEnd(running) - 1), percentAt(running, plannedEnd(running))]).toEqual([99, 100]);
	expect([at(6, "12:00:44"), at(6, "12:00:45")].map((end) => endedAt(running, end).status)).toEqual([
		"ended_early",
		"completed",
	]);
});

test("ending with the clock set back gives no negative length", () => {
	expect(endedAt(running, at(1, "08:00:00"))).toMatchObject({ end: running.start, status: "ended_early" });
});

test("seconds that the form hides decide neither a status nor an overlap", () => {
	const saved = endedAt(running, at(6, "09:00:00"));
	const draft = { start: momentOf(saved.start), end: { ...momentOf(saved.end), time: "12:00" } };
	const corrected = outcome(checkFastTimes(draft, saved, NOW));
	expect(corrected.status).toBe("completed");
	expect(overlapping(corrected, [{ start: at(4, "20:00:00"), end: at(5, "20:00:30") }], NOW)).toHaveLength(0);
	expect(overlapping(corrected, [{ start: at(6, "11:59:00"), end: null }], NOW)).toHaveLength(1);
});

test.each([
	["only the start moved, over a whole fast", ["01:00", "12:00"], ["08:00", "12:00"], ["02:00", "04:00"], "start"],
	["only the end moved", ["08:00", "15:00"], ["08:00", "12:00"], ["14:00", "18:00"], "end"],
	[
		"both moved, and the start is inside the other",
		["03:00", "11:00"],
		["08:00", "12:00"],
		["02:00", "04:00"],
		"start",
	],
	["a new one runs into the other", ["08:00", "15:00"], undefined, ["14:00", "18:00"], "end"],
])("an overlap stands under its cause: %s", (_, times, before, other, field) => {
	const fastOf = (pair) => pair && { start: at(5, `${pair[0]}:00`), end: at(5, `${pair[1]}:00`) };
	expect(fieldAtFault(fastOf(times), fastOf(before), fastOf(other))).toBe(field);
});

test("a past fast never starts out ending in the future", () => {
	setZone("UTC");
	const ends = [at(9, "11:59:00"), at(9, "12:00:00")].map(
		(now) => pastFastTimes({ start: null, end: null }, 16, now).end,
	);
	expect(ends).toMatchObject([
		{ date: "2027-01-08", time: "12:00" },
		{ date: "2027-01-09", time: "12:00" },
	]);
});
