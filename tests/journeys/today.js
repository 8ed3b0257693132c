import { journey, saveWith, tapAll } from "../support/journey";
import { activity, dayFrom, sleep, TODAY } from "../support/rows";

export const today = [
	journey("acceptance 1: a fresh install shows the empty state and no error", {}, async (user) => {
		await user.sees("empty", /Nothing planned today.*Add a task.*Log water/);
		await user.sees("summary-card", "Log something to see your summary.");
		await user.sees("quick-mood-3");
		await user.sees("water-total", "0/2000");
		await user.misses("toast");
		await user.tap("empty-log-water");
		await user.sees("field-ml");
	}),

	journey("every tap on +250 counts, and a double tap on + leaves the chooser open", {}, async (user) => {
		await user.tapTwice("water-add-250", 0, 100);
		await user.sees("water-total", /^500\//);
		await user.tapTwice("add", 0, 300);
		await user.tap("add-task");
		await user.sees("field-title");
	}),

	journey(
		"the compact row's forms start from the usual night and the last entries, and it shows what is logged",
		{
			records: {
				sleepEntries: [sleep(dayFrom(TODAY, -9), 480), sleep(dayFrom(TODAY, -2), 425), sleep(dayFrom(TODAY, -1), 240)],
				activityEntries: [activity(dayFrom(TODAY, -3), 10), { ...activity(dayFrom(TODAY, -3), 35, 4200), type: "run" }],
				weightEntries: [{ date: dayFrom(TODAY, -20), kg: 72.4 }],
			},
		},
		async (user) => {
			await user.hears("quick-sleep", "Sleep, Log, Not logged");
			await tapAll(user, "quick-sleep", "save", "quick-weight", "save", "quick-activity", "save");
			await user.sees("quick-sleep", "7 h 05");
			await user.hears("quick-sleep", "Sleep, 7 h 5 min");
			await user.sees("quick-weight", "72.4 kg");
			await user.hears("quick-activity", "Activity, 35 min, Goal reached");

			await user.tap("quick-activity");
			await user.seesAll("entry-row", ["Run · 35 min4200 steps"]);
			await user.type("field-minutes", "2");
			await user.holds("field-steps", "");
			await user.type("field-steps", "4200");
			await saveWith(user, { minutes: "25" });
			await user.tap("tab-health");
			await user.sees("card-activity", /1 h.*8400 steps/);
		},
	),

	journey("the selected tab is remembered", {}, async (user) => {
		await user.tap("tab-plan");
		await user.restart();
		await user.sees("plan-tasks");
	}),
];
