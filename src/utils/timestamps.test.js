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

test("the offset is right when iOS forces a 12-hour clock on the formatter", () => {
	const format = jest.spyOn(Intl, "DateTimeFormat");
	for (const [text, instant] of [
		["1/6/2027, 12:30 AM", "03:30"],
		["1/6/2027, 12:30 PM", "15:30"],
		["1/6/2027, 7:30 PM", "22:30"],
	]) {
		format.mockImplementation(() => ({ format: () => text }));
		setZone("America/Sao_Paulo");
		expect(offsetAt(Date.parse(`2027-01-06T${instant}Z`))).toBe(-180);
	}
	format.mockRestore();
});
