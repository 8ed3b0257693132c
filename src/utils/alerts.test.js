import { alertInstant } from "./alerts";

test.each([
	[0, "2027-01-06", null, "2027-01-06T09:00Z"],
	[10, "2027-01-06", "00:05", "2027-01-05T23:55Z"],
	[60, "2027-03-28", "02:30", "2027-03-28T00:30Z"],
	[1440, "2027-03-28", "18:00", "2027-03-27T18:00Z"],
])("%i minutes before %s at %s in Lisbon is %s", (alert, day, time, rings) => {
	expect(alertInstant(alert, day, time, "Europe/Lisbon")).toBe(Date.parse(rings));
});
