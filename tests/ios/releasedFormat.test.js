import fs from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { dump } from "../support/databaseFile";
import { device } from "../support/device";
import { EMPTY_APP, withFile } from "../support/generatedLives";
import { launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";

/** A fixture is what a release stored. It is never edited, and every later release keeps its tests. */
async function launchWith(format, options) {
	let stored;
	const user = await launch({
		...options,
		prepareFile(file) {
			const database = new DatabaseSync(file);
			database.exec(fs.readFileSync(path.join(__dirname, `../fixtures/format-${format}.sql`), "utf8"));
			stored = dump(database);
			database.close();
		},
	});
	return { user, stored };
}

async function opensWhole(format) {
	const { user, stored } = await launchWith(format);
	expect(Object.values(stored).every((rows) => rows.length > 0)).toBe(true);
	// `reach` is worked out from the others, for an index.
	expect(dump(sqlite.database)).toMatchObject({ ...stored, events: stored.events.map(({ reach, ...event }) => event) });
	return user;
}

test("a database of format 3 opens whole", async () => {
	const user = await opensWhole(3);
	await user.sees("today-mood-average", "3.5 · Good · 2 entries");
	await user.sees("water-total", "500/2500 ml");
	await user.seesAll("task-row", ["Pay rent", "Buy oat milk"]);
	await user.sees("task-progress", "1/2");
	await user.seesAll("event-row", ["Yoga", "Holiday"]);
	await user.sees("fast-card", "06:00:00");
	expect(device.notifier.pending().map(({ body }) => body)).toEqual(
		expect.arrayContaining(["Garden: Water the ferns"]),
	);

	await user.tap("tab-health");
	await user.seesAll("mood-row", ["Bad · 8:00 AM", "Café com pão ☕ it's <b>good</b>"]);
	for (const [metric, value] of Object.entries({ sleep: "7 h 30 min", activity: "10,500 steps", weight: "72.4 kg" })) {
		await user.sees(`card-${metric}`, value);
	}
	await user.tap("resume-draft");
	await user.holds("field-note", "Half a thought");
	await user.tap("save");

	await tapAll(user, "tab-plan", "plan-goals");
	await user.sees("week-title", "Jan 3 – Jan 9");
	await user.seesAll("goal-row", ["2/3 times"]);
	await user.tap("tab-reminders");
	await user.seesAll("reminder-row", ["Off", "Mon, Sun"]);
	await tapAll(user, "tab-fasting", "open-history");
	await user.seesAll("fast-row", ["Gentle · Ended early", "16:8 · Completed"]);
});

test("a day of format 3 keeps the score that release 1.0.0 gave it, also after the goals change", async () => {
	const { user } = await launchWith(3, { now: "2027-01-07T09:00:00-03:00" });
	async function seesYesterdayAsBefore() {
		await tapAll(user, "tab-health", "day-previous", "open-summary");
		// Sleep 450/450, water 500/2500, activity 40/45, mood (3.5 − 1)/4 and tasks 1/2 have a mean of 0.643.
		await user.sees("summary-score", /^64/);
		await user.sees("line-water", "20% of your 2500 ml goal");
		await tapAll(user, "back", "tab-today");
	}
	await seesYesterdayAsBefore();
	await user.tap("open-settings");
	await saveWith(user, { waterGoalMl: "500", sleepGoalH: "9", activityGoalMin: "20" });
	await user.restart();
	await user.sees("water-total", "0/500 ml");
	await seesYesterdayAsBefore();
});

test("a database of format 8 opens whole", async () => {
	const user = await opensWhole(8);
	await user.seesAll("task-row", [/Stretch.*5:00 PM.*Daily · Last one missed/]);
	await user.seesAll("event-row", [/Yoga outside.*6:00/]);
	await user.seesAll("goal-row", ["1/3 times"]);
	await user.sees("fast-card", "06:00:00");
	await user.seesAll("due-reminder", ["Snoozed until 2:05 PM", "Done 8:05 AM"]);
	expect(device.notifier.pending().map(({ body }) => body)).toEqual(
		expect.arrayContaining(["Pills: Vitamin D", "Garden: Water the ferns"]),
	);

	await user.tap("tab-health");
	await user.seesAll("mood-tag", ["Office", "Outdoors", "Música"]);
	await user.sees("card-weight", "160.3 lb");
	await tapAll(user, "resume-draft", "save");
	await user.seesAll("mood-row", ["Café com pão ☕", /Half a thought.*Family/]);
	await tapAll(user, "day-previous", "open-summary");
	// By that day's goals: sleep 450/540, water 1500/1500, activity 10/20, mood (3 − 1)/4 and tasks 0/1.
	await user.sees("summary-score", /^57/);

	await tapAll(user, "back", "tab-fasting", "open-history");
	await user.seesAll("fast-row", ["Gentle · Ended early"]);
	await tapAll(user, "back", "tab-today");
	await user.returnAt("2027-01-31T09:00:00-03:00");
	await user.seesAll("event-row", ["Pay day"]);
	await user.seesAll("goal-row", ["0/3 times"]);
});

test("deleting all data leaves every table of format 8 as a new app has it", async () => {
	const { user } = await launchWith(8);
	await tapAll(user, "open-settings", "delete-all");
	await user.type("field-confirmation", "DELETE");
	await user.tap("confirm");
	await user.sees("empty");
	expect(dump(sqlite.database)).toEqual(withFile(EMPTY_APP, dump));
	expect(device.notifier.pending()).toEqual([]);
});
