import { journey, saveWith, tapAll } from "../support/journey";
import { event, stamp } from "../support/rows";

export const events = [
	journey("acceptance 3: an event that ends before it starts is refused", {}, async (user) => {
		await tapAll(user, "add", "add-event");
		await saveWith(user, { title: "Lunch", "start-time": "13:00", "end-time": "12:00" });
		await user.sees("problem-end", "The end must be after the start.");
		await saveWith(user, { "end-time": "13:00" });
		await user.sees("problem-end");
		await saveWith(user, { "end-time": "14:30" });
		await user.seesAll("event-row", ["Lunch1:00 PM – 2:30 PM"]);
	}),

	journey(
		"the calendar dots each day that an event touches, and a repeat goes as a whole",
		{
			records: {
				events: [
					event("Trip", stamp("2027-01-11", "20:00"), stamp("2027-01-13", "00:00")),
					event("Yoga", stamp("2027-01-08", "18:00"), stamp("2027-01-08", "19:00"), { repeat: "weekly" }),
				],
			},
		},
		async (user) => {
			await tapAll(user, "tab-plan", "plan-calendar");
			for (const day of ["08", "11", "12", "15", "29"]) await user.sees(`dot-2027-01-${day}`);
			for (const day of ["01", "13"]) await user.misses(`dot-2027-01-${day}`);
			await tapAll(user, "month-next", "calendar-2027-02-05");
			await user.seesAll("event-row", ["Yoga6:00 PM – 7:00 PM · Weekly"]);
			await tapAll(user, "event-row", "delete");
			await user.answer("confirm");
			await user.tap("month-previous");
			await user.sees("dot-2027-01-11");
			await user.misses("dot-2027-01-08");
		},
	),

	journey("an all-day event keeps its date in another zone, and a timed one follows it", {}, async (user) => {
		await tapAll(user, "tab-plan", "plan-calendar", "calendar-2027-01-20", "new-in-plan");
		await user.toggle("field-allDay");
		await saveWith(user, { title: "Holiday" });
		await user.tap("new-in-plan");
		await saveWith(user, { title: "Call", "start-time": "20:00", "end-time": "21:00" });
		await user.seesAll("event-row", ["HolidayAll day", "Call8:00 PM"]);
		await user.travel("Asia/Tokyo");
		await user.seesAll("event-row", ["HolidayAll day"]);
		await user.tap("calendar-2027-01-21");
		await user.seesAll("event-row", ["Call8:00 AM"]);
	}),

	journey("an event's end follows its start to another day, until the end is set", {}, async (user) => {
		await tapAll(user, "tab-plan", "plan-calendar", "new-in-plan");
		await user.type("field-start-date", "2027-01-10");
		await user.holds("field-end-date", "2027-01-10");
		await user.type("field-end-date", "2027-01-15");
		await user.type("field-start-date", "2027-01-12");
		await user.holds("field-end-date", "2027-01-15");
	}),
];
