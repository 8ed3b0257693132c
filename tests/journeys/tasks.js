import { journey, saveWith, tapAll } from "../support/journey";
import { dayFrom, stamp, task, TODAY } from "../support/rows";

const tasks = [
	task("Low", TODAY, { priority: "low", dueTime: "08:00" }),
	task("Untimed later", TODAY, { createdAt: stamp("2027-01-02", "08:00") }),
	task("Untimed", TODAY),
	task("Timed", TODAY, { dueTime: "18:00" }),
	task("High", TODAY, { priority: "high" }),
	task("Left over", "2027-01-02", { priority: "low" }),
	task("Done before", "2027-01-02", { doneAt: stamp("2027-01-02", "10:00") }),
	task("Later", "2027-02-01", { priority: "high" }),
	task("Sooner", "2027-01-07"),
	task("Some day", null),
];
const IN_ORDER = ["Left over", "High", "Timed", "Untimed", "Untimed later", "Low"];

export const plan = [
	journey("acceptance 2: a ticked task counts 1/1 and moves to Done", {}, async (user) => {
		await tapAll(user, "add", "add-task", "field-priority-high");
		await user.holds("field-dueDate", TODAY);
		await saveWith(user, { title: "Pay rent" });
		await user.sees("task-progress", "0/1");
		await user.tap("task-checkbox");
		await user.sees("task-progress", "1/1");
		await user.seesAll("task-row", ["Pay rent"]);
		await user.tap("tab-plan");
		await user.sees("empty");
		await user.tap("filter-done");
		await user.seesAll("task-row", [/Pay rent.*Today · High priority/]);
		await tapAll(user, "task-checkbox", "filter-today");
		await user.seesAll("task-row", ["Pay rent"]);
	}),

	journey("acceptance 4: four taps on a goal of three show 100% and 4", {}, async (user) => {
		await tapAll(user, "add", "add-goal");
		await saveWith(user, { title: "Run", target: "101" });
		await user.sees("problem-target", "from 1 to 100");
		await saveWith(user, { target: "3", unit: "times" });
		await tapAll(
			user,
			"tab-plan",
			"plan-goals",
			"goal-row",
			"goal-minus",
			"goal-plus",
			"goal-plus",
			"goal-plus",
			"goal-plus",
			"save",
		);
		await user.seesAll("goal-row", ["4/3 times (100%)"]);
		await user.tap("week-next");
		await user.misses("goal-row");
	}),

	journey(
		"tasks stand by priority, time and creation, under the overdue, which do not count",
		{ records: { tasks } },
		async (user) => {
			await user.seesAll("task-row", IN_ORDER);
			await user.sees("task-progress", "0/5");
			await user.tap("tab-plan");
			await user.sees("filter-today", "Today 6");
			await user.seesAll("task-row", IN_ORDER);
			await user.tap("filter-upcoming");
			await user.seesAll("task-row", ["Sooner", "Later"]);
			await user.tap("filter-undated");
			await user.seesAll("task-row", ["Some day"]);
		},
	),

	journey("an overdue task ticked on Today stays there for the day", { records: { tasks } }, async (user) => {
		await user.tap("task-checkbox");
		await user.tap("tab-plan");
		await user.sees("filter-done", "Done 2");
		await user.tap("tab-today");
		await user.seesAll("task-row", IN_ORDER);
		await user.sees("task-progress", "0/5");
	}),

	journey(
		"a swipe deletes at once, and each Undo restores its task in its place",
		{ records: { tasks } },
		async (user) => {
			await user.tap("tab-plan");
			await user.sees("filter-today", "Today 6");
			await user.swipeAway("task-row", "Timed");
			await user.seesAll("toast", ["Deleted: Timed"]);
			await user.swipeAway("task-row", "High");
			await user.seesAll("task-row", ["Left over", "Untimed", "Untimed later", "Low"]);
			await user.tap("undo");
			await user.seesAll("undo", ["Undo"]);
			await user.tap("undo");
			await user.seesAll("task-row", IN_ORDER);
		},
	),

	journey("the task editor names what is missing, and deletes only when confirmed", {}, async (user) => {
		await tapAll(user, "tab-plan", "filter-undated", "new-in-plan");
		await saveWith(user, { title: "   ", dueTime: "09:00" });
		await user.sees("problem-title", "Title: this can't be empty.");
		await user.sees("problem-dueTime", "A time needs a due date.");
		await user.tap("clear-dueTime");
		await saveWith(user, { title: "Fix %{title} <b>" });
		await user.seesAll("task-row", ["Fix %{title} <b>"]);
		await tapAll(user, "task-open", "delete");
		await user.answer("cancel");
		await user.tap("delete");
		await user.answer("confirm");
		await user.sees("empty", "No tasks without a date");
	}),

	journey(
		"long lists load in pages",
		{
			records: {
				tasks: Array.from({ length: 120 }, (_, index) =>
					task(`Task ${index}.`, dayFrom(TODAY, index < 112 ? index - 112 : 0)),
				),
			},
		},
		async (user) => {
			await user.sees("task-progress", "0/8");
			await user.sees("overdue", "99+ overdue");
			await tapAll(user, "overdue", "more-overdue");
			await user.seesAll(
				"task-row",
				[...Array(10).keys(), 112, 113, 114, 115, 116].map((index) => `Task ${index}.`),
			);
			await user.tap("tab-plan");
			await user.sees("filter-today", "Today 99+");
			await user.scrollsTo("task-row", "Task 65.");
		},
	),
];
