import fs from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { dump } from "../support/databaseFile";
import { device } from "../support/device";
import { launch } from "../support/iosUser";
import { tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";

// The fixture is what release 1.0.0 stored. It is never edited, and every later release keeps this test.
test("a database of format 3 opens whole", async () => {
	let stored;
	const user = await launch({
		prepareFile(file) {
			const database = new DatabaseSync(file);
			database.exec(fs.readFileSync(path.join(__dirname, "../fixtures/format-3.sql"), "utf8"));
			stored = dump(database);
			database.close();
		},
	});
	expect(Object.values(stored).every((rows) => rows.length > 0)).toBe(true);
	expect(dump(sqlite.database)).toMatchObject(stored);

	await user.sees("today-mood-average", "3.5 · Good · 2 entries");
	await user.sees("water-total", "500/2500 ml");
	await user.seesAll("task-row", ["Pay rent", "Buy oat milk"]);
	await user.sees("task-progress", "1/2");
	await user.seesAll("event-row", ["Holiday", "Yoga"]);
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
