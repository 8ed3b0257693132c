import { setZone } from "../../tests/support/device";
import { fc, holdsFor } from "../../tests/support/property";
import { instantOf, openingStamp, restamp, stampAt, stampOn } from "./timestamps";
import { offsetAt } from "./zone";

const ZONES = [
	"America/Sao_Paulo",
	"Europe/Lisbon",
	"Asia/Kathmandu",
	"Australia/Lord_Howe",
	"Pacific/Kiritimati",
	"America/St_Johns",
];

test("a timestamp holds its instant and the zone's wall time", () => {
	holdsFor(fc.constantFrom(...ZONES), fc.integer({ min: Date.UTC(2000), max: Date.UTC(2100) }), (zone, instant) => {
		setZone(zone);
		const stamp = stampAt(instant);
		expect(instantOf(stamp)).toBe(instant);
		expect(stamp.slice(0, 19).replace("T", " ")).toBe(new Date(instant).toLocaleString("sv-SE", { timeZone: zone }));
	});
});

test.each([
	["Europe/Lisbon", "2027-03-28", "01:30", "2027-03-28T02:30:00.000+01:00"],
	["Europe/Lisbon", "2027-03-28", "12:00", "2027-03-28T12:00:00.000+01:00"],
	["Europe/Lisbon", "2027-10-31", "01:30", "2027-10-31T01:30:00.000+01:00"],
	["Europe/Lisbon", "2027-10-31", "02:00", "2027-10-31T02:00:00.000+00:00"],
	["America/New_York", "2027-03-14", "02:30", "2027-03-14T03:30:00.000-04:00"],
	["America/Santiago", "2027-09-05", "00:00", "2027-09-05T01:00:00.000-03:00"],
	["Asia/Kathmandu", "2027-01-06", "00:00", "2027-01-06T00:00:00.000+05:45"],
])("a skipped time moves forward and a repeated one is the first: %s %s %s", (zone, day, time, expected) => {
	setZone(zone);
	expect(stampOn(day, time)).toBe(expected);
});

test("a corrected time stays in the zone where it was written", () => {
	const original = "2027-01-06T22:30:12.345-03:00";
	setZone("Asia/Tokyo");
	expect(restamp(original, "2027-01-06", "22:30")).toBe(original);
	expect(restamp(original, "2027-01-06", "21:00")).toBe("2027-01-06T21:00:00.000-03:00");
	setZone("Europe/Lisbon");
	expect(restamp("2027-03-27T09:00:00.000+00:00", "2027-03-29", "09:00")).toBe("2027-03-29T09:00:00.000+01:00");
});

test("a new entry starts now on today, and at noon on a past day", () => {
	setZone("UTC");
	const now = "2027-01-06T08:15:30.000+00:00";
	expect(openingStamp("2027-01-06", now)).toBe(now);
	expect(openingStamp("2027-01-05", now)).toBe("2027-01-05T12:00:00.000+00:00");
});

test.each([
	["Etc/GMT-1", 60],
	["Etc/GMT+3", -180],
	["Etc/GMT-12", 720],
	["Etc/GMT", 0],
])("the offset is right when iOS forces a 12-hour clock on the formatter: %s", (zone, offset) => {
	const Format = Intl.DateTimeFormat;
	const forced = jest.spyOn(Intl, "DateTimeFormat");
	forced.mockImplementation((tag, options) => new Format(tag, { ...options, hourCycle: "h12" }));
	expect(offsetAt(Date.parse("2027-01-06T03:30Z"), zone)).toBe(offset);
	forced.mockRestore();
});

test("the year 99 stays the year 99, for the form to refuse", () => {
	expect(stampAt(Date.parse("0099-01-06T15:00Z"), "Etc/GMT+3")).toBe("0099-01-06T12:00:00.000-03:00");
});

test("a zone that the phone does not know reads as the phone's own", () => {
	setZone("Asia/Tokyo");
	expect(stampAt(0, "Nowhere/Land")).toBe("1970-01-01T09:00:00.000+09:00");
});
