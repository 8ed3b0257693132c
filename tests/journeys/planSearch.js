import { stepsOf } from "../support/busyMorning";
import { journey, saveWith, tapAll } from "../support/journey";
import { repeating } from "../support/routineRows";
import { dayFrom, event, stamp, task, TODAY } from "../support/rows";

const series = { seriesId: "5e5e5e5e-cafe", anchor: "2027-01-01" };
const at = (title, day, more) => event(title, stamp(day, "18:00"), stamp(day, "19:00"), more);

const records = {
	tasks: [
		task("Buy CAFÉ", "2025-03-01", { doneAt: stamp("2025-03-01", "10:00") }),
		task("Shopping", null, { steps: stepsOf("Rice", "Café moído") }),
		task("Call Ana", "2027-02-01", { notes: "About the cafe's lease" }),
		task("100% done_", TODAY),
		...[-2, -1].map((ago) =>
			repeating("Cafe rota", dayFrom(TODAY, ago), "daily", { ...series, doneAt: stamp(TODAY, "08:00") }),
		),
		repeating("Cafe rota", TODAY, "daily", series),
	],
	events: [
		at("Café with Rui", "2024-05-02"),
		at("Choir", "2026-12-01", { id: "choir", repeat: "weekly", lastDay: "2026-12-20", notes: "Café after" }),
		at("Choir", "2026-12-22", { seriesId: "choir", repeat: "weekly", notes: "Café after", skipped: '["2027-01-12"]' }),
		at("Old class", "2026-03-03", { repeat: "weekly", lastDay: "2026-03-31", skipped: '["2026-03-31"]' }),
	],
};

export const planSearch = [
	journey(
		"finds tasks and events by title, notes and steps, past ones too, and a repeat once",
		{ records },
		async (user) => {
			await tapAll(user, "tab-plan", "open-plan-search");
			await user.type("plan-search", " cafe");
			await user.seesAll("task-row", [
				/Cafe rota.*Today/,
				/Call Ana.*cafe's lease/,
				/Shopping.*Café moído/,
				/Buy CAFÉ.*2025/,
			]);
			await user.seesAll("event-row", [/Choir.*Jan 19.*Weekly.*Café after/, /Café with Rui.*May 2, 2024/]);

			for (const [typed, tasks] of [
				["%", ["100%"]],
				["_", ["done_"]],
				["text", []],
				["shopping rice", []],
			]) {
				await user.type("plan-search", typed);
				await user.seesAll("task-row", tasks);
			}
			await user.sees("empty", "Nothing found");
		},
	),

	journey("a result opens, and follows what is saved", { records }, async (user) => {
		await tapAll(user, "tab-plan", "open-plan-search");
		await user.type("plan-search", "old class");
		await user.sees("event-row", "Mar 24, 2026");
		await user.tap("event-row");
		await user.holds("field-start-date", "2026-03-24");
		await user.back();
		await user.type("plan-search", "ana");
		await user.seesAll("task-row", ["Call Ana"]);
		await user.tap("task-open");
		await saveWith(user, { title: "Call Bia" });
		await user.sees("empty", "Nothing found");
	}),

	journey(
		"many results come a page at a time",
		{ records: { tasks: Array.from({ length: 12 }, (_, index) => task(`Box ${index}`, null)) } },
		async (user) => {
			await tapAll(user, "tab-plan", "open-plan-search");
			await user.type("plan-search", "box");
			await user.sees("more-tasks", "(2)");
			await user.tap("more-tasks");
			await user.seesAll("task-row", Array(12).fill("Box"));
		},
	),
];
