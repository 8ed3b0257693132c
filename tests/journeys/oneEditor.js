import { journey, saveWith, tapAll } from "../support/journey";
import { reminder, task, TODAY } from "../support/rows";

const MINUTE = 60_000;
const checkIn = { records: { reminders: [reminder("How was your day?", "14:02", { isCheckIn: 1 })] } };

async function reopenFromCheckIn(user) {
	await tapAll(user, "quick-mood-4", "add-note");
	await user.type("field-note", "A few words");
	await user.wait(2 * MINUTE);
	await user.respond("open");
	await user.holds("field-note", "");
	await user.type("field-note", "For the check-in");
	await user.tap("mood-row");
	await user.holds("field-note", "A few words");
}

export const oneEditor = [
	journey(
		"a mood that is opened again has one editor with its text, and closes no other form",
		checkIn,
		async (user) => {
			await reopenFromCheckIn(user);
			await saveWith(user, { note: "A few words, and then many more" });
			await user.holds("field-note", "For the check-in");
			await tapAll(user, "back", "yes", "tab-health");
			await user.seesAll("mood-row", ["and then many more"]);
			await user.misses("resume-draft");
		},
	),

	journey("no earlier editor is left to undo a delete", checkIn, async (user) => {
		await reopenFromCheckIn(user);
		await user.tap("delete");
		await user.holds("field-note", "For the check-in");
		await tapAll(user, "back", "yes", "tab-health");
		await user.sees("card-mood", "Not logged");
		await user.misses("resume-draft");
	}),

	journey(
		"a task's alert brings its open editor to the front",
		{ records: { ...checkIn.records, tasks: [task("Call", TODAY, { dueTime: "14:04", alert: 0 })] } },
		async (user) => {
			await user.tap("task-open");
			await user.type("field-notes", "Ask about the roof");
			await user.wait(2 * MINUTE);
			await user.respond("open");
			await user.sees("field-score-3");
			await user.wait(2 * MINUTE);
			await user.respond("open");
			await user.holds("field-notes", "Ask about the roof");
			await user.tap("save");
			await user.sees("field-score-3");
			await tapAll(user, "back", "task-open");
			await user.holds("field-notes", "Ask about the roof");
		},
	),
];
