import { journey, saveWith, tapAll } from "../support/journey";
import { repeating } from "../support/routineRows";
import { TODAY } from "../support/rows";

export const tasksThatRepeat = [
	journey("monthly from 31 January gives 28 February, then 31 March, and Undo goes back", {}, async (user) => {
		await tapAll(user, "tab-plan", "filter-upcoming", "new-in-plan", "open-repeat", "field-repeat-monthly");
		await saveWith(user, { title: "Rent", dueDate: "2027-01-31" });
		await user.tap("task-checkbox");
		await user.seesAll("task-row", [/Feb 28 · Monthly/]);
		await user.tap("task-open");
		await saveWith(user, { title: "New rent" });
		await user.seesAll("task-row", ["New rent"]);
		await user.tap("task-checkbox");
		await user.seesAll("task-row", ["Mar 31"]);
		await user.tap("undo", 1);
		await user.seesAll("task-row", ["Feb 28"]);
		await tapAll(user, "filter-done", "task-checkbox", "filter-upcoming");
		await user.seesAll("task-row", [/New rent.*Jan 31/]);
	}),

	journey(
		"a repeat never piles up: through midnight, a month away and a clock set back",
		{ now: "2027-01-06T23:58:00-03:00", records: { tasks: [repeating("Stretch", TODAY, "daily")] } },
		async (user) => {
			await user.sees("task-progress", "0/1");
			await user.wait(180_000);
			await user.seesAll("task-row", ["StretchDaily · Last one missed"]);
			await user.returnAt("2027-02-08T08:00:00-03:00");
			await user.sees("subtitle", "February 8");
			await user.restart();
			await user.seesAll("task-row", ["StretchDaily · Last one missed"]);
			await user.returnAt("2027-01-07T08:00:00-03:00");
			await user.sees("subtitle", "January 7");
			await user.seesAll("task-row", ["StretchDaily · Last one missed"]);
			await user.tap("task-checkbox");
			await user.sees("task-progress", "1/1");
			await tapAll(user, "tab-plan", "filter-upcoming");
			await user.seesAll("task-row", [/Tomorrow · Daily(?! ·)/]);
		},
	),

	journey(
		"deleting a repeat asks whether to skip or stop, and either can be undone",
		{ now: "2027-01-08T09:00:00-03:00", records: { tasks: [repeating("Stand-up", "2027-01-08", "weekdays")] } },
		async (user) => {
			await tapAll(user, "task-open", "delete");
			await user.isAsked("“Stand-up” repeats");
			await user.answer("scope-one");
			await tapAll(user, "tab-plan", "filter-upcoming");
			await user.seesAll("task-row", ["Mon, Jan 11"]);
			await user.tap("undo");
			await user.misses("task-row");
			await user.tap("filter-today");
			await user.sees("task-row", "Stand-up");
			await user.swipeAway("task-row", "Stand-up");
			await user.answer("scope-all");
			await user.sees("toast", "Deleted: Stand-up");
			await user.sees("filter-upcoming", /Upcoming$/);
			await user.tap("undo");
			await user.seesAll("task-row", ["Stand-upWeekdays"]);
		},
	),

	journey(
		"a weekly task moved to today keeps its weekday, also over daylight saving and in another zone",
		{
			now: "2027-03-24T09:00:00Z",
			zone: "Europe/Lisbon",
			records: { tasks: [repeating("Bins", "2027-03-22", "weekly", { dueTime: "07:00" })] },
		},
		async (user) => {
			await user.tap("move-to-today");
			await user.sees("task-progress", "0/1");
			await user.tap("task-checkbox");
			await user.sees("task-progress", "1/1");
			await user.tap("task-open");
			await user.sees("task-next", "Next: Mon, Mar 29");
			await user.tap("task-next");
			await user.holds("field-dueDate", "2027-03-29");
			await user.back();
			await user.returnAt("2027-03-28T20:00:00Z");
			await user.misses("task-row");
			await user.travel("Asia/Tokyo");
			await user.seesAll("task-row", [/7:00\sAM · Weekly/]);
		},
	),

	journey(
		"an edit saved the next morning goes to the open occurrence",
		{ records: { tasks: [repeating("Walk", TODAY, "daily")] } },
		async (user) => {
			await user.tap("task-open");
			await user.type("field-title", "Long walk");
			await user.returnAt("2027-01-07T08:00:00-03:00");
			await user.tap("save");
			await user.seesAll("task-row", ["Long walkDaily · Last one missed"]);
		},
	),
];
