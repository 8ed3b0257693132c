import { journey, saveWith, tapAll } from "../support/journey";
import { repeating, weekly } from "../support/routineRows";
import { stamp, task, TODAY } from "../support/rows";

const threeOwed = { now: "2027-01-19T09:00:00-03:00", records: { tasks: [repeating("Rent", "2027-01-04", "weekly")] } };
const bins = { records: { tasks: [repeating("Bins", TODAY, "weekly")] } };

async function seesDays(user, days) {
	await tapAll(user, "tab-plan", "plan-calendar");
	for (const [day, rows] of Object.entries(days)) {
		await user.tap(`calendar-2027-01-${day.padStart(2, "0")}`);
		await user.seesAll("task-row", rows);
	}
}

export const tasksThatAreOwed = [
	journey("what is owed stays one row, and is paid from the oldest", threeOwed, async (user) => {
		await user.seesAll("task-row", ["Rent3 due since Jan 4 · Weekly"]);
		await tapAll(user, "task-checkbox", "settle-oldest");
		await user.seesAll("task-row", ["2 due since Jan 11"]);
		await user.sees("toast", "Still due: Mon, Jan 11");
		await user.tap("tab-plan");
		await tapAll(user, "task-checkbox", "settle-oldest");
		await user.seesAll("task-row", ["Overdue by 1 day"]);
		await tapAll(user, "task-checkbox", "filter-done");
		await user.seesAll("task-row", ["Yesterday", "Jan 11", "Jan 4"]);
	}),

	journey(
		"being up to date ticks the latest and lets the earlier ones go, until it is undone",
		threeOwed,
		async (user) => {
			await tapAll(user, "task-checkbox", "settle-latest", "undo");
			await user.seesAll("task-row", ["3 due since Jan 4"]);
			await tapAll(user, "task-checkbox", "settle-latest");
			await seesDays(user, { 4: ["Missed"], 11: ["Missed"], 18: [/Weekly$/], 25: [/Weekly$/] });
		},
	),

	journey(
		"last night's chore is ticked in Calendar, and switching Done off says where it went",
		{ now: "2027-01-07T00:10:00-03:00", records: { tasks: [repeating("Dishes", "2027-01-04", "daily")] } },
		async (user) => {
			await seesDays(user, { 4: ["Missed"], 5: [], 6: ["Missed"] });
			await tapAll(user, "task-checkbox", "plan-tasks");
			await user.seesAll("task-row", [/Daily$/]);
			await tapAll(user, "filter-done", "task-open");
			await user.toggle("field-done");
			await user.tap("save");
			await user.sees("toast", "Saved: Calendar · Yesterday");
			await seesDays(user, { 6: ["Missed"] });
		},
	),

	journey("a new date is for this one, or for the later ones too", bins, async (user) => {
		await user.tap("task-open");
		await saveWith(user, { dueDate: "2027-01-07" });
		await user.answer("scope-one");
		await seesDays(user, { 6: [], 7: ["Bins"], 13: ["Bins"] });
		await user.tap("task-open");
		await saveWith(user, { dueDate: "2027-01-15" });
		await user.answer("scope-later");
		await seesDays(user, { 7: ["Bins"], 13: [], 15: ["Bins"], 20: [], 22: ["Bins"] });
	}),

	journey("a later date is moved or skipped in Calendar, and no other changes", bins, async (user) => {
		await seesDays(user, { 20: ["Bins"] });
		await user.tap("task-open");
		await user.holds("field-dueDate", "2027-01-20");
		await saveWith(user, { dueDate: "2027-01-21" });
		await tapAll(user, "calendar-2027-01-27", "task-open", "delete", "yes");
		await user.sees("month-title");
		await user.misses("task-row");
		await user.tap("undo");
		await seesDays(user, { 6: ["Bins"], 13: ["Bins"], 20: [], 21: ["Bins"], 27: ["Bins"] });
	}),

	journey("a skipped date stays skipped", bins, async (user) => {
		await tapAll(user, "task-checkbox", "tab-plan", "filter-upcoming", "task-open", "delete", "scope-one", "tab-today");
		for (const progress of ["0/1", "1/1"]) {
			await user.tap("task-checkbox");
			await user.sees("task-progress", progress);
		}
		await user.tap("tab-plan");
		await user.seesAll("task-row", ["Jan 20"]);
	}),

	journey(
		"a day keeps its count when its tasks are moved on, or done again",
		{
			records: {
				tasks: [
					task("A", "2027-01-05", { doneAt: stamp("2027-01-05", "10:00") }),
					task("B", "2027-01-05"),
					task("C", "2027-01-05"),
				],
			},
		},
		async (user) => {
			await tapAll(user, "move-all-to-today", "task-checkbox");
			await user.sees("task-progress", "1/2");
			await seesDays(user, { 5: ["A", "BMoved to Wed, Jan 6", "CMoved"] });
			await user.tap("task-open");
			await saveWith(user, { dueDate: "2027-01-09" });
			await tapAll(user, "tab-health", "day-previous", "open-summary");
			await user.sees("summary-score", /^33/);
		},
	),

	journey(
		"after a launch in the wrong year the routine goes on from today, with all that was typed",
		{
			records: {
				tasks: [repeating("Bins", TODAY, "weekly"), repeating("Walk", TODAY, "daily")],
				weeklyGoals: [weekly("Run", "2027-01-04", 3, 2)],
			},
		},
		async (user) => {
			await user.returnAt("2037-01-07T09:00:00-03:00");
			await user.seesAll("task-row", ["Bins99+ due since", "Walk"]);
			await user.tap("task-open", "Walk");
			await saveWith(user, { title: "Long walk" });
			await user.tap("goal-row-plus");
			await user.sees("goal-row", "1/3");
			await user.returnAt("2027-01-06T15:00:00-03:00");
			await user.seesAll("task-row", [/BinsWeekly$/, /Long walkDaily$/]);
			await user.seesAll("goal-row", ["2/3"]);
			await user.returnAt("2027-01-13T09:00:00-03:00");
			await user.sees("task-progress", "0/2");
			await user.seesAll("goal-row", ["0/3"]);
		},
	),

	journey("a blank task form left open overnight is for the new day, and says where it went", {}, async (user) => {
		await tapAll(user, "add", "add-task");
		await user.holds("field-dueDate", TODAY);
		await user.returnAt("2027-01-07T08:00:00-03:00");
		await user.holds("field-dueDate", "2027-01-07");
		await saveWith(user, { title: "Call" });
		await user.sees("toast", "Saved: Today");
	}),
];
