import { changeOn, deleteOn, seesDays } from "../support/calendarSteps";
import { journey, saveWith, tapAll } from "../support/journey";
import { event, stamp, TODAY } from "../support/rows";

const yoga = event("Yoga", stamp("2027-01-01", "18:00"), stamp("2027-01-01", "19:00"), { repeat: "weekly" });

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
		"the calendar dots each day that an event touches, and a repeat can go as a whole",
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
			await user.tap("back-to-today");
			await user.sees("month-title", "January");
			await user.misses("back-to-today");
			await deleteOn(user, "01-08", "later");
			await user.seesAll(/^dot-/, ["", ""]);
			await user.tap("undo");
			await user.sees("dot-2027-01-29");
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

	journey(
		"moving the start keeps the length, a late event switched to all day is one day, and a save says where it went",
		{ now: "2027-01-06T22:15:00-03:00" },
		async (user) => {
			await tapAll(user, "tab-plan", "plan-calendar", "new-in-plan");
			await user.type("field-start-time", "09:00");
			await user.holds("field-end-time", "10:00");
			await user.holds("field-end-date", TODAY);
			await user.type("field-end-time", "11:30");
			await user.type("field-start-time", "23:00");
			await user.holds("field-end-time", "01:30");
			await user.holds("field-end-date", "2027-01-07");
			await user.toggle("field-allDay");
			await saveWith(user, { title: "Fair", "start-date": "2027-01-12" });
			await user.sees("toast", "Saved: Tue, Jan 12");
			await user.sees("dot-2027-01-12");
			await user.misses("dot-2027-01-13");
		},
	),

	journey(
		"Today holds both nights of a daily overnight event, points out what is next and folds a long day",
		{
			now: "2027-01-06T02:00:00-03:00",
			records: {
				events: [
					event("Shift", stamp("2027-01-01", "22:00"), stamp("2027-01-02", "06:00"), { repeat: "daily" }),
					...["10", "11", "12", "13"].map((hour) =>
						event(`At ${hour}`, stamp(TODAY, `${hour}:00`), stamp(TODAY, `${hour}:30`)),
					),
				],
			},
		},
		async (user) => {
			await user.seesAll("event-row", ["ShiftYesterday, 10:00 PM – 6:00 AM", "At 10", "At 11", "At 12", "At 13"]);
			await user.seesAll("event-cue", ["Now", /^In 8 h$/]);
			await user.returnAt("2027-01-06T10:45:00-03:00");
			await user.seesAll("event-row", ["At 11", "At 12", "At 13", "Shift10:00 PM – Tomorrow, 6:00 AM"]);
			await user.seesAll("event-cue", ["In 15 min"]);
			await user.tap("more-schedule");
			await user.seesAll("event-row", ["At 11", "Shift", "At 10", "At 12", "At 13", "Shift"]);
		},
	),

	journey(
		"a repeat keeps its wall time in the zone where it was made, until it is given new times in another",
		{ zone: "America/New_York" },
		async (user) => {
			await tapAll(user, "tab-plan", "plan-calendar", "new-in-plan", "open-repeat", "field-repeat-weekly");
			await saveWith(user, { title: "Choir", "start-time": "18:00" });
			await user.sees("event-row", "6:00 PM – 7:00 PM");
			await user.travel("America/Sao_Paulo");
			await user.sees("event-row", "8:00 PM – 9:00 PM");
			await user.returnAt("2027-07-07T09:00:00-03:00");
			await user.sees("event-row", "7:00 PM – 8:00 PM");
			await user.tap("event-row");
			await user.holds("field-start-date", "2027-07-07");
			await saveWith(user, { title: "Singing" });
			await user.answer("scope-later");
			await user.sees("event-row", "Singing");
			await user.returnAt("2027-12-01T09:00:00-03:00");
			await user.sees("event-row", "8:00 PM – 9:00 PM");
			await user.tap("event-row");
			await saveWith(user, { "start-time": "19:30" });
			await user.answer("scope-later");
			await user.sees("event-row", "7:30 PM");
			await user.returnAt("2028-07-05T09:00:00-03:00");
			await user.sees("month-title", "July");
			await user.sees("event-row", "7:30 PM – 8:30 PM");
		},
	),

	journey(
		"a change is for one occurrence or the later ones, which it replaces",
		{ records: { events: [yoga] } },
		async (user) => {
			await tapAll(user, "tab-plan", "plan-calendar");
			await changeOn(user, "01-08", { "start-date": "2027-01-09" }, "one");
			await user.sees("toast", "Saved: Sat, Jan 9");
			await changeOn(user, "01-22", { "start-date": "2027-01-21", "start-time": "07:00" }, "later");
			await changeOn(user, "01-01", { title: "Pilates" }, "later");
			await seesDays(user, {
				"01-01": ["Pilates6:00 PM"],
				"01-08": [],
				"01-09": ["Pilates6:00 PM"],
				"01-21": [],
				"01-22": ["Pilates6:00 PM"],
			});

			await user.tap("event-row");
			await saveWith(user, { title: "Kept in the form" });
			await user.answer("cancel");
			await user.holds("field-title", "Kept in the form");
			await tapAll(user, "back", "yes");
			await deleteOn(user, "01-01", "one");
			await deleteOn(user, "01-15", "later");
			await user.seesAll(/^dot-/, [""]);
			await user.sees("dot-2027-01-09");
		},
	),

	journey("weekdays skip the weekend, a month's end is kept, and a last day ends a repeat", {}, async (user) => {
		await tapAll(user, "tab-plan", "plan-calendar", "new-in-plan", "open-repeat", "field-repeat-weekdays");
		await saveWith(user, { title: "Stand-up", lastDay: "2027-01-05" });
		await user.sees("problem-lastDay", "before the first");
		await saveWith(user, { lastDay: "2027-01-11" });
		await tapAll(user, "calendar-2027-01-31", "new-in-plan", "open-repeat", "field-repeat-monthly");
		await saveWith(user, { title: "Rent" });
		for (const day of ["06", "08", "11"]) await user.sees(`dot-2027-01-${day}`);
		for (const day of ["09", "10", "12"]) await user.misses(`dot-2027-01-${day}`);
		await user.tap("month-next");
		await changeOn(user, "02-28", { title: "New rent" }, "later");
		await user.tap("month-next");
		await seesDays(user, { "03-28": [], "03-31": ["New rent"] });
	}),
];
