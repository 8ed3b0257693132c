import { setZone } from "../../../../../tests/support/device";
import { stamp, TODAY } from "../../../../../tests/support/rows";
import { dayRungFor, readTickTime, withHistory } from "./due";
import { onToday } from "./onToday";

const at = (time) => stamp(TODAY, time);
const PILL = {
	id: "pill",
	time: "08:00",
	date: null,
	repeat: "daily",
	weekdays: [],
	enabled: true,
	setAt: null,
	earlierTimes: {},
};
const isDue = (reminder, time, ticks = []) => onToday([reminder], ticks, at(time)).due.length > 0;

beforeEach(() => setZone("America/Sao_Paulo"));

test.each([
	["before its time", {}, "07:59", false],
	["at its time", {}, "08:00", true],
	["until midnight", {}, "23:59", true],
	["switched off", { enabled: false }, "09:00", false],
	["on another weekday", { repeat: "custom", weekdays: [4] }, "09:00", false],
	["made before its time", { setAt: at("07:59") }, "09:00", true],
	["made after its time", { setAt: at("15:00") }, "15:00", false],
	["made by a clock that has since been put back", { setAt: stamp("2027-02-01", "15:00") }, "09:00", true],
])("has a reminder come due %s", (_, more, time, expected) => {
	expect(isDue({ ...PILL, ...more }, time)).toBe(expected);
});

test("a ticked one stays when it is moved to later", () => {
	expect(isDue({ ...PILL, time: "20:00" }, "09:00", [{ reminderId: "pill", date: TODAY }])).toBe(true);
});

test.each([
	["renamed", {}, { title: "Other" }, true],
	["cut down to days that include today", {}, { repeat: "custom", weekdays: [3] }, true],
	["moved to another time that has passed", {}, { time: "09:00" }, true],
	["switched on", { enabled: false }, { enabled: true }, false],
	["given today's weekday", { repeat: "custom", weekdays: [4] }, { weekdays: [3, 4] }, false],
])("is one that is %s at 15:00 due", (_, before, edit, expected) => {
	const saved = { ...PILL, ...before };
	const edited = { ...saved, ...edit };
	expect(isDue(withHistory(edited, saved, at("15:00")), "15:00")).toBe(expected);
});

test.each([
	["on time", { time: "00:00" }, "2027-01-06T00:00-03:00"],
	["late, after midnight", { time: "23:59" }, "2027-01-07T00:01-03:00"],
	["before a flight from Tokyo", { time: "08:00", zone: "Asia/Tokyo" }, "2027-01-06T08:00+09:00"],
	["after a flight from Tokyo", { time: "22:00", zone: "Asia/Tokyo" }, "2027-01-06T22:00-03:00"],
	["as a snooze", { day: TODAY }, "2027-01-07T08:10-03:00"],
])("a notification delivered %s rang for its own day", (_, subject, deliveredAt) => {
	expect(dayRungFor({ zone: "America/Sao_Paulo", ...subject }, Date.parse(deliveredAt))).toBe(TODAY);
});

test.each([
	["21:00", stamp("2027-01-05", "21:00")],
	["00:30", at("00:30")],
	["07:00", stamp("2027-01-05", "07:00")],
])("last night's 22:00, corrected to %s, was done at %s", (typed, expected) => {
	expect(readTickTime({ date: "2027-01-05", time: "22:00" }, typed, at("15:00"))).toBe(expected);
});
