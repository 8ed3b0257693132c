import { dump } from "../support/databaseFile";
import { launch, one, settle } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { SIXTEEN_EIGHT } from "../support/rows";
import { tourRecords } from "../support/tour";

const FAILED = "Couldn't save, try again";
const IS_WRITE = /^\s*(INSERT|UPDATE|DELETE|DROP)/;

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
	"deleting all data": [["open-settings", "delete-all"], { confirmation: "DELETE" }, ["confirm"]],
};

/** Fails a write at its last moment: a lone statement as it runs, and a transaction as it commits. */
function failWrites() {
	sqlite.beforeStatement = (sql) => {
		if (sql === "COMMIT" || (IS_WRITE.test(sql) && !sqlite.database.isTransaction)) throw new Error("disk I/O error");
	};
}

test.each(Object.entries(WRITES))(
	"a failure shows the toast, keeps the form and changes nothing: %s",
	async (name, [way, fields, write]) => {
		const user = await launch({ records: tourRecords() });
		await tapAll(user, ...way);
		for (const [field, value] of Object.entries(fields)) await user.type(`field-${field}`, value);
		const before = dump(sqlite.database);

		failWrites();
		await tapAll(user, ...write);
		expect(one("toast", FAILED)).toBeDefined();
		for (const [field, value] of Object.entries(fields)) await user.holds(`field-${field}`, value);
		expect(dump(sqlite.database)).toEqual(before);

		sqlite.beforeStatement = undefined;
		await tapAll(user, ...write);
		expect(dump(sqlite.database)).not.toEqual(before);
	},
);

test("on a full disk the note is kept, and saves once there is room", async () => {
	const user = await launch();
	const note = "😀".repeat(2000);
	await tapAll(user, "tab-health", "card-mood", "field-score-4");
	sqlite.database.exec("PRAGMA max_page_count = 1");
	const before = dump(sqlite.database);
	await saveWith(user, { note });
	await user.sees("toast", FAILED);
	await user.holds("field-note", note);
	expect(dump(sqlite.database)).toEqual(before);

	sqlite.database.exec("PRAGMA max_page_count = 100000");
	await user.tap("save");
	expect(dump(sqlite.database)).toMatchObject({ moodEntries: [{ note }], moodDrafts: [] });
});

test("a double tap on Save or Start writes once", async () => {
	const user = await launch();
	const twice = (id) => settle(() => [1, 2].forEach(() => one(id).props.onClick({ nativeEvent: {} })));
	await tapAll(user, "tab-health", "card-mood", "field-score-4");
	const writes = [];
	sqlite.beforeStatement = (sql) => writes.push(...(/^INSERT INTO (\w+)/.exec(sql)?.slice(1) ?? []));
	await twice("save");
	await user.tap("tab-fasting");
	await twice("fast-toggle");
	expect(writes).toEqual(["moodEntries", "fasts"]);
	expect(dump(sqlite.database).fasts).toMatchObject([{ protocolId: SIXTEEN_EIGHT }]);
	await user.misses("toast");
});
