import { busyMorning, MORNING } from "../support/busyMorning";
import { journey, tapAll } from "../support/journey";
import { reminder, stamp, TODAY } from "../support/rows";

const BUSY = { now: MORNING, records: busyMorning() };
const FIRST_FIVE = ["Send the invoice", "Pay rent", "Groceries", "Water the plants", "Book the dentist"];

export const calmToday = [
	journey("five open tasks show, and a ticked one gives way only once Today has been left", BUSY, async (user) => {
		await user.seesAll("task-row", FIRST_FIVE);
		await user.sees("more-due", "(4)");
		await user.tap("task-checkbox", 1);
		await user.seesAll("task-row", [...FIRST_FIVE, "Call the bank"]);
		await user.isTicked("task-checkbox", [false, true, false, false, false, false]);
		await user.sees("task-progress", "1/9");

		await tapAll(user, "tab-health", "tab-today");
		await user.seesAll("task-row", ["Send the invoice", ...FIRST_FIVE.slice(2), "Call the bank"]);
		await user.tap("more-due");
		await user.seesAll("task-row", [...FIRST_FIVE, "Call the bank", "Print", "Fix", "Sort"]);
		await user.misses("more-due");
	}),

	journey("each event and reminder stands once, with what is due and what is next first", BUSY, async (user) => {
		await user.seesAll("event-row", [/Team meeting.*In (49|50) min/, "Lunch", "Yoga"]);
		await user.seesAll("due-reminder", ["Vitamin D", "Stretch", "Wind down"]);
		await user.seesAll("next-reminder", ["Stretch", "Wind down", "Bins"]);
	}),

	journey(
		"a dose stays where it is ticked, and later makes way for one that is due",
		{ now: stamp(TODAY, "09:10"), records: { reminders: [reminder("Early", "07:00"), reminder("Late", "09:00")] } },
		async (user) => {
			await user.tap("due-reminder-checkbox");
			await user.seesAll("due-reminder", [/Early.*Done/, "Late"]);
			await tapAll(user, "tab-health", "tab-today");
			await user.seesAll("due-reminder", ["Late", /Early.*Done/]);
			await user.tap("due-reminder-checkbox", 1);
			await user.seesAll("due-reminder", ["Late", /Early.*Medicine/]);
		},
	),

	journey("the day's average opens the journal", BUSY, async (user) => {
		await user.tap("today-mood-average");
		await user.sees("mood-view-calendar");
	}),

	journey(
		"with only a weight, the summary card has it beside the placeholder",
		{ records: { weightEntries: [{ date: TODAY, kg: 72.4 }] } },
		async (user) => {
			await user.sees("summary-card", /Log something to see your summary\..*72\.4 kg/);
		},
	),

	journey("a fast says what is left of it, and then when the eating window closes", BUSY, async (user) => {
		await user.sees("fast-left", /^3 h (49|50) min left$/);
		await user.tap("tab-fasting");
		await user.sees("fast-left", /^3 h (49|50) min left$/);
		await user.misses("eating-window");
		await user.returnAt(stamp(TODAY, "12:30"));
		await user.misses("fast-left");
		await user.tap("fast-toggle");
		await user.sees("eating-window", /Today, 8:30\sPM/);
		await user.returnAt(stamp(TODAY, "20:31"));
		await user.misses("eating-window");
	}),

	journey("a protocol of a day or more is named on Today, and has no eating window", {}, async (user) => {
		await tapAll(user, "tab-fasting", "open-protocols");
		await user.type("field-name", "Long one");
		await user.type("field-fastHours", "24");
		await tapAll(user, "save", "tab-today");
		await user.sees("quick-fast", "Long one");
		await tapAll(user, "quick-fast", "tab-fasting", "fast-toggle", "yes");
		await user.sees("fast-result");
		await user.misses("eating-window");
	}),
];
