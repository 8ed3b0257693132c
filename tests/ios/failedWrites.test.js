import { stepsOf } from "../support/busyMorning";
import { dump } from "../support/databaseFile";
import { FAILED, testFailedWrites } from "../support/failedWrites";
import { expectFaults } from "../support/faults";
import { launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { task, TODAY } from "../support/rows";

/** Each kind of write: the taps that lead to it, what is typed, and the taps that write. */
const WRITES = {
	"a quick mood": [[], {}, ["quick-mood-3"]],
	"undoing a quick mood": [["quick-mood-3"], {}, ["undo"]],
	"quick water": [[], {}, ["water-add-250"]],
	"a tick": [[], {}, ["task-checkbox"]],
	"a mood": [["tab-health", "card-mood", "field-score-2"], { note: "Keep me" }, ["save"]],
	"a corrected mood": [["tab-health", "mood-row"], { note: "Keep me" }, ["save"]],
	"deleting a mood": [["tab-health", "mood-row"], {}, ["delete"]],
	"restoring a mood": [["tab-health", "mood-row", "delete"], {}, ["undo"]],
	"replacing sleep": [["tab-health", "card-sleep"], { bedtime: "22:00" }, ["save", "yes"]],
	activity: [["tab-health", "card-activity"], { minutes: "12" }, ["save"]],
	"replacing weight": [["tab-health", "day-previous", "card-weight"], { kg: "70,1" }, ["save"]],
	water: [["open-water"], { ml: "330" }, ["save"]],
	"deleting water": [["open-water", "entry-row"], {}, ["delete"]],
	"a task": [["tab-plan", "new-in-plan"], { title: "Keep me" }, ["save"]],
	"a task's steps": [["task-open"], { step: "Keep me" }, ["save"]],
	"ticking a step": [
		["open-steps"],
		{},
		["step-checkbox"],
		{ tasks: [task("Shop", TODAY, { steps: stepsOf("Eggs") })] },
	],
	"deleting a task": [["task-open"], {}, ["delete", "yes"]],
	"an event": [["event-row"], { title: "Keep me" }, ["save"]],
	"deleting an event": [["event-row"], {}, ["delete", "yes"]],
	"a goal": [["tab-plan", "plan-goals", "goal-row", "goal-plus"], { title: "Keep me" }, ["save"]],
	"deleting a goal": [["tab-plan", "plan-goals", "goal-row"], {}, ["delete", "yes"]],
	"ending a fast": [["tab-fasting"], {}, ["fast-toggle", "yes"]],
	"starting a fast": [["tab-fasting", "fast-toggle", "yes"], {}, ["fast-toggle"]],
	"a corrected fast": [["tab-fasting", "fast-start"], { "start-time": "02:00" }, ["save"]],
	"deleting a fast": [["tab-fasting", "fast-start"], {}, ["delete", "yes"]],
	"a protocol": [["tab-fasting", "open-protocols"], { name: "Keep me", fastHours: "13" }, ["save"]],
	"a reminder in a new category": [["next-reminder", "field-categoryId-new"], { categoryName: "Keep me" }, ["save"]],
	"deleting a reminder": [["next-reminder"], {}, ["delete", "yes"]],
	settings: [["open-settings"], { waterGoalMl: "1800" }, ["save"]],
};

testFailedWrites(WRITES);

test("on a full disk the note is kept, and saves on a new connection once there is room", async () => {
	const user = await launch();
	expectFaults(/disk is full/);
	const note = "😀".repeat(2000);
	await tapAll(user, "tab-health", "card-mood", "field-score-4");
	const first = sqlite.database;
	first.exec("VACUUM");
	sqlite.onOpen = (database) => database.exec("PRAGMA max_page_count = 1");
	sqlite.onOpen(first);
	const before = dump(first);
	await saveWith(user, { note });
	await user.tap("save");
	await user.sees("toast", FAILED);
	await user.holds("field-note", note);
	expect(dump(sqlite.database)).toEqual(before);
	expect(first.isOpen).toBe(false);

	sqlite.onOpen = undefined;
	sqlite.database.exec("PRAGMA max_page_count = 100000");
	await user.tap("save");
	await user.restart();
	expect(dump(sqlite.database)).toMatchObject({ moodEntries: [{ note }], moodDrafts: [] });
});

test("a failure that leaves SQLite inside a transaction loses no later save", async () => {
	const user = await launch();
	expectFaults(/disk is full/);
	sqlite.beforeStatement = () => {
		sqlite.beforeStatement = undefined;
		sqlite.database.exec("BEGIN");
		throw new Error("database or disk is full");
	};
	await tapAll(user, "quick-mood-1", "quick-mood-5");
	await user.restart();
	await user.sees("today-mood-average", "5.0 · Great · 1 entry");
});
