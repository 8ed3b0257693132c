import { journey, saveWith, tapAll } from "../support/journey";
import { stamp, task, TODAY } from "../support/rows";

const NAMES = ["One", "Two", "Three", "Four"];
const four = NAMES.map((name, index) => task(name, TODAY, { createdAt: stamp(TODAY, `0${index}:00`) }));

export const tasksInAHurry = [
	journey("a double tap in Plan ticks one task, and Undo takes it back", { records: { tasks: four } }, async (user) => {
		await user.tap("tab-plan");
		await user.tapTwice("task-checkbox", 0, 300);
		await user.seesAll("task-row", ["Two", "Three", "Four"]);
		await user.seesAll("toast", ["Done: One"]);
		await user.tap("undo");
		await user.seesAll("task-row", NAMES);
	}),

	journey("four deletions can all be undone", { records: { tasks: four } }, async (user) => {
		await user.tap("tab-plan");
		await user.sees("filter-today", "Today 4");
		for (const [index, name] of NAMES.entries()) {
			await user.swipeAway("task-row", name);
			await user.seesAll("task-row", NAMES.slice(index + 1));
		}
		await user.seesAll("toast", ["Three", "Four"]);
		for (const left of [3, 2, 1, 0]) {
			await user.tap("undo", Math.min(left, 1));
			await user.seesAll("task-row", NAMES.slice(left));
		}
	}),

	journey(
		"Done lists as things happened, and a finished task given a new date is open again and says where",
		{
			records: {
				tasks: [
					task("In Tokyo", "2027-01-04", { doneAt: "2027-01-05T08:00:00.000+09:00" }),
					task("Back home", "2027-01-04", { doneAt: stamp("2027-01-04", "22:00") }),
				],
			},
		},
		async (user) => {
			await tapAll(user, "tab-plan", "filter-done");
			await user.seesAll("task-row", ["Back home", "In Tokyo"]);
			await tapAll(user, "task-checkbox", "undo");
			await user.seesAll("task-row", ["Back home", "In Tokyo"]);
			await user.tap("task-open", "In Tokyo");
			await saveWith(user, { dueDate: "2027-01-07" });
			await user.seesAll("toast", ["Saved: Upcoming · Tomorrow"]);
			await user.tap("task-open");
			await user.type("field-dueDate", "2027-01-03");
			await user.toggle("field-done");
			await user.tap("save");
			await user.seesAll("task-row", [/Back home.*Jan 3/]);
			await user.tap("filter-upcoming");
			await user.seesAll("task-row", ["In Tokyo"]);
		},
	),

	journey("the quick-add bar adds to the list in sight, and keeps its text", {}, async (user) => {
		await user.tap("tab-plan");
		await user.type("quick-task", " Milk ");
		await user.tap("quick-task-add");
		await user.holds("quick-task", "");
		await user.type("quick-task", "a".repeat(121));
		await user.tap("quick-task-add");
		await user.sees("problem-quick-task", "up to 120");
		await user.type("quick-task", "Bread");
		await user.seesAll("task-row", ["Milk"]);
		await tapAll(user, "plan-goals", "plan-tasks", "filter-upcoming", "quick-task-add");
		await user.seesAll("task-row", ["BreadTomorrow"]);
	}),

	journey(
		"overdue tasks fold into a line on Today, and move to today singly or all at once",
		{ records: { tasks: [task("A", "2027-01-02"), task("B", "2027-01-04"), task("C", "2027-01-05"), four[0]] } },
		async (user) => {
			await user.sees("overdue", "3 overdue");
			await user.seesAll("task-row", ["One"]);
			await user.tap("move-all-to-today");
			await user.sees("task-progress", "0/4");
			await user.misses("overdue");
			await tapAll(user, "undo", "overdue");
			await user.seesAll("task-row", ["AOverdue by 4 days", "BOverdue by 2 days", "COverdue by 1 day", "One"]);
			await user.tap("move-to-today");
			await user.sees("overdue", "2 overdue");
			await user.sees("task-progress", "0/2");
			await tapAll(user, "tab-plan", "move-all-to-today");
			await user.sees("toast", "Moved to today");
			await user.misses("move-to-today");
		},
	),
];
