import { journey, saveWith, tapAll } from "../support/journey";
import { task, TODAY } from "../support/rows";

export const hurry = [
	journey("a double tap on Undo takes back one thing", {}, async (user) => {
		await tapAll(user, "water-add-250", "water-add-500");
		await user.sees("water-total", /^750/);
		await user.tapTwice("undo", 1, 340);
		await user.sees("water-total", /^250/);
	}),

	journey("one toast leaves another's Undo, and two at most are in sight", {}, async (user) => {
		await tapAll(user, "quick-mood-4", "water-add-250");
		await user.sees("water-total", /^250/);
		await user.tap("water-add-500");
		await user.seesAll("toast", ["250 ml", "500 ml"]);
		await user.tap("undo");
		await user.seesAll("toast", ["Good", "500 ml"]);
		await user.tap("undo");
		await user.misses("today-mood-average");
		await user.sees("water-total", /^500/);
	}),

	journey("an Undo from before an edit goes when the edit is saved", {}, async (user) => {
		await tapAll(user, "quick-mood-4", "tab-health", "mood-row");
		await user.sees("undo");
		await saveWith(user, { note: "Worth keeping" });
		await user.seesAll("mood-row", ["Worth keeping"]);
		await user.misses("undo");
	}),

	journey("a huge paste is refused at once, and what was typed stays", {}, async (user) => {
		await tapAll(user, "tab-health", "card-mood");
		await user.type("field-note", "Mine");
		await user.type("field-note", "word ".repeat(200_000));
		await user.sees("problem-note", "far more than fits");
		await user.holds("field-note", "Mine");
		await user.type("field-note", "Mine, still");
		await user.misses("problem-note");
	}),

	journey(
		"a message goes once another field has cured it",
		{ records: { tasks: [task("Call", TODAY, { dueTime: "09:00" })] } },
		async (user) => {
			await tapAll(user, "task-open", "clear-dueDate", "save");
			await user.sees("problem-dueTime", "needs a due date");
			await user.type("field-dueDate", TODAY);
			await user.misses("problem-dueTime");
			await tapAll(user, "back", "tab-health", "card-sleep");
			await saveWith(user, { bedtime: "06:30", wakeTime: "07:00" });
			await user.sees("problem-wakeTime", "30 min");
			await user.type("field-bedtime", "23:00");
			await user.misses("problem-wakeTime");
		},
	),

	journey("Settings takes back the figures that it shows, in any script", { locale: "ar-EG" }, async (user) => {
		await user.tap("open-settings");
		await saveWith(user, { sleepGoalH: "٧٫٥", targetKg: "٧٢" });
		await user.tap("open-settings");
		await user.holds("field-sleepGoalH", "7٫5");
		await saveWith(user, { waterGoalMl: "۲۵۰۰" });
		await user.sees("water-total", "2500");
	}),
];
