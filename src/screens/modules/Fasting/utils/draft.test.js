import { momentOf } from "@/utils/readMoment";
import { outcome } from "../../../../../tests/support/property";
import { checkFastTimes, overlapsAny } from "./draft";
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
	expect(overlapsAny(corrected, [{ start: at(4, "20:00:00"), end: at(5, "20:00:30") }], NOW)).toBe(false);
	expect(overlapsAny(corrected, [{ start: at(6, "11:59:00"), end: null }], NOW)).toBe(true);
});
