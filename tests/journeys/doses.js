import { journey, saveWith, tapAll } from "../support/journey";
import { reminder, stamp } from "../support/rows";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const pill = (time, more) => ({ records: { reminders: [reminder("Pill", time, more)] } });

export const doses = [
	journey(
		"a dose that is ticked early asks first, stays silent today and rings tomorrow",
		pill("20:00"),
		async (user) => {
			await user.tap("due-reminder-checkbox");
			await user.isAsked("isn't due until 8:00 PM");
			await user.answer("cancel");
			await user.sees("due-reminder", "8:00 PM");
			await tapAll(user, "tab-reminders", "due-reminder-checkbox", "yes");
			await user.sees("reminder-row", "8:00 PM · Daily · Done 2:00 PM");
			await user.wait(MINUTE);
			await user.returnAt("2027-01-06T20:01:00-03:00");
			await user.isNotNotified();
			await user.returnAt("2027-01-07T19:59:00-03:00");
			await user.wait(2 * MINUTE);
			await user.isNotified("Medicine: Pill");
		},
	),

	journey("four hours early it asks nothing, and its notification leads to a checkbox", pill("18:00"), async (user) => {
		await user.tap("due-reminder-checkbox");
		await user.sees("due-reminder", "Done 2:00 PM");
		await user.tap("due-reminder-checkbox");
		await user.sees("next-reminder", "6:00 PM");
		await user.wait(MINUTE);
		await user.wait(4 * HOUR);
		await user.respond("open");
		await user.seesAll("due-reminder", ["Today, 6:00 PMNot ticked"]);
		await tapAll(user, "due-reminder-checkbox", "back");
		await user.sees("due-reminder", "PillDone 6:01 PM");
	}),

	journey(
		"last night's dose stays for eight hours, and ticking it leaves tonight's alone",
		pill("22:00"),
		async (user) => {
			await user.returnAt("2027-01-07T00:30:00-03:00");
			await user.seesAll("due-reminder", ["PillYesterday · 10:00 PM", "Pill10:00 PM"]);
			await user.tap("due-reminder-checkbox");
			await user.seesAll("due-reminder", ["PillYesterday · Done 12:30 AM", "Pill10:00 PM"]);
			await user.returnAt("2027-01-08T05:58:00-03:00");
			await user.seesAll("due-reminder", ["PillYesterday · 10:00 PM", "Pill10:00 PM"]);
			await user.returnAt("2027-01-08T06:00:00-03:00");
			await user.seesAll("due-reminder", ["Pill10:00 PM"]);
			await tapAll(user, "due-reminder-checkbox", "yes");
			await user.sees("due-reminder", "Done");
			await user.returnAt("2027-01-09T00:30:00-03:00");
			await user.seesAll("due-reminder", ["Pill10:00 PM"]);
		},
	),

	journey("a new time, or switching it off and on, keeps today's checkbox", pill("08:00"), async (user) => {
		await user.tap("due-reminder-open");
		await saveWith(user, { time: "09:00" });
		await user.seesAll("due-reminder", ["Pill9:00 AM"]);
		await user.tap("tab-reminders");
		for (const state of [/Off$/, /Daily$/]) {
			await user.tap("reminder-row");
			await user.toggle("field-enabled");
			await user.tap("save");
			await user.sees("reminder-row", state);
		}
		await user.tap("tab-today");
		await user.seesAll("due-reminder", ["Pill9:00 AM"]);
	}),

	journey(
		"the history tells three kinds of day apart, keeps them after a change, and takes corrections",
		pill("08:00", { repeat: "weekdays", weekdays: "[1,2,3,4,5]", setAt: stamp("2026-12-24", "12:00") }),
		async (user) => {
			await tapAll(user, "due-reminder-open", "field-repeat-daily", "save", "due-reminder-open");
			await user.hears("blank-day", "Thursday 24, Not due");
			await user.tap("blank-day");
			await user.hears("blank-day", "Friday 25, Not ticked");
			await user.tap("blank-day");
			await user.hears("blank-day", "Saturday 26, Not due");
			await user.type("field-doneAt", "09:15");
			await user.seesAll("tick-day", ["8:00", "9:15"]);
			await tapAll(user, "tick-day", "untick", "due-reminder-checkbox");
			await user.seesAll("tick-day", ["9:15", "2:00"]);
			await user.tap("tick-day", 1);
			await user.type("field-doneAt", "15:00");
			await user.sees("problem-doneAt", "future");
			await user.seesAll("tick-day", ["9:15", "2:00"]);
		},
	),

	journey(
		"a mood after the check-in's time ticks it and ends its snooze, until it is undone",
		pill("14:02", { isCheckIn: 1 }),
		async (user) => {
			await user.tap("quick-mood-2");
			await user.sees("today-mood-average", "1 entry");
			await user.wait(2 * MINUTE);
			await user.respond("snooze");
			await user.sees("due-reminder", "Snoozed");
			await user.tap("quick-mood-4");
			await user.sees("due-reminder", "Done 2:02 PM");
			await user.tap("undo");
			await user.sees("due-reminder", "Pill2:02 PM");
		},
	),

	journey("a mood logged from the check-in ticks it, however early", pill("20:00", { isCheckIn: 1 }), async (user) => {
		await tapAll(user, "due-reminder-open", "field-score-4", "save");
		await user.sees("due-reminder", "Done 2:00 PM");
	}),
];
