import { setZone } from "../../../../../tests/support/device";
import { outcome } from "../../../../../tests/support/property";
import { checkSleep, newSleepDraft, sleepDraftOf } from "./draft";

const NOW = "2027-12-01T10:00:00.000+00:00";
const night = (date, bedtime, wakeTime) => outcome(checkSleep({ id: "a", date, bedtime, wakeTime, quality: 3 }, NOW));

beforeEach(() => setZone("Europe/Lisbon"));

test.each([
	["2027-03-28", "23:00", "07:00", 420],
	["2027-10-31", "23:00", "07:00", 540],
	["2027-01-06", "06:00", "07:00", 60],
	["2027-01-06", "15:00", "07:00", 960],
])("waking on %s, %s to %s is %i real minutes", (date, bedtime, wakeTime, durationMin) => {
	expect(night(date, bedtime, wakeTime)).toMatchObject({ date, durationMin });
});

test.each([
	["06:01", "07:00"],
	["14:59", "07:00"],
	["07:00", "07:00"],
])("%s to %s is refused", (bedtime, wakeTime) => {
	expect(night("2027-01-06", bedtime, wakeTime)).toEqual({ wakeTime: "sleepDuration" });
});

test("the future is refused, and only someone who is up a little early has woken just now", () => {
	expect(night("2027-12-01", "03:00", "10:01")).toEqual({ wakeTime: "future" });
	expect(night("2027-12-02", "23:00", "07:00")).toEqual({ date: "future" });
	expect(newSleepDraft("a", "2027-12-01", "2027-12-01T05:40:00.000+00:00", []).wakeTime).toBe("05:40");
	expect(newSleepDraft("a", "2027-12-01", "2027-12-01T00:30:00.000+00:00", []).wakeTime).toBe("07:00");
});

test("a new night takes the medians of recent ones, or else the day's own", () => {
	const recent = [
		night("2027-11-30", "03:00", "11:00"),
		night("2027-11-29", "23:50", "06:30"),
		night("2027-11-28", "00:10", "07:15"),
		night("2027-11-27", "22:30", "07:00"),
		night("2027-11-26", "23:00", "07:30"),
	];
	expect(newSleepDraft("b", "2027-12-01", NOW, recent)).toMatchObject({ bedtime: "23:50", wakeTime: "07:15" });
	expect(newSleepDraft("b", "2027-11-30", NOW, recent)).toMatchObject({ bedtime: "03:00", wakeTime: "11:00" });
});

test("a night corrected from another zone keeps its own", () => {
	const saved = night("2027-01-06", "23:00", "07:00");
	setZone("Asia/Tokyo");
	const corrected = outcome(checkSleep({ ...sleepDraftOf(saved), wakeTime: "07:30" }, NOW, saved));
	expect(corrected).toEqual({ ...saved, wakeTime: "2027-01-06T07:30:00.000+00:00", durationMin: 510 });
});
