import fs from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { commit, onCommit } from "@/database";
import { MIGRATIONS } from "@/database/migrations";
import { damageTable, dump } from "../support/databaseFile";
import { expectFaults } from "../support/faults";
import { launch, settle } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { event, fast, mood, stamp, TODAY } from "../support/rows";

const failReads = (pattern) => {
	expectFaults(/disk I\/O error/);
	sqlite.beforeStatement = (sql) => {
		if (/^\s*SELECT/.test(sql) && pattern.test(sql)) throw new Error("disk I/O error");
	};
};

test("a failed read keeps the open form, says so, and loads on Retry", async () => {
	const user = await launch({ records: { weightEntries: [{ date: "2027-01-02", kg: 70 }] } });
	await tapAll(user, "tab-health", "card-weight");
	await user.type("field-kg", "71");
	failReads(/weightEntries/);
	await user.type("field-date", "2027-01-02");
	await user.sees("read-failure", "couldn't be loaded");
	await user.holds("field-kg", "71");

	sqlite.beforeStatement = undefined;
	await user.tap("retry");
	await user.misses("read-failure");
	await user.seesAll("entry-row", ["70.0 kg"]);
});

test("a failed reload of the settings never shows the old goal in silence", async () => {
	const user = await launch();
	await user.tap("open-settings");
	sqlite.beforeStatement = (sql) => /^INSERT INTO settings/.test(sql) && failReads(/FROM settings/);
	await saveWith(user, { waterGoalMl: "3000" });
	await user.sees("read-failure", "out of date");
	sqlite.beforeStatement = undefined;
	await user.tap("retry");
	await user.sees("water-total", "3000");
});

test("a fault in a listener is reported, and the write still counts as saved", async () => {
	const user = await launch();
	const stop = onCommit(() => null.field);
	const report = jest.spyOn(console, "error").mockImplementation(() => {});
	await user.tap("quick-mood-4");
	stop();
	expect(report.mock.calls).toEqual([[expect.any(TypeError)]]);
	report.mockRestore();
	await user.seesAll("toast", ["Saved"]);
});

test("a write that reads first sees every write before it", async () => {
	await launch();
	sqlite.delayMs = 5;
	const raise = () =>
		commit(async () => {
			const { goal } = sqlite.database.prepare("SELECT activityGoalMin AS goal FROM settings").get();
			return { table: "settings", sql: "UPDATE settings SET activityGoalMin = ?", params: [goal + 1] };
		});
	await settle(() => [1, 2, 3].forEach(raise), 500);
	expect(dump(sqlite.database).settings).toMatchObject([{ activityGoalMin: 33 }]);
});

test("commits are synced in full, and foreign keys hold", async () => {
	await launch();
	const pragma = (name) => Object.values(sqlite.database.prepare(`PRAGMA ${name}`).get())[0];
	expect(["journal_mode", "synchronous", "fullfsync", "foreign_keys", "secure_delete"].map(pragma)).toEqual([
		"wal",
		2,
		1,
		1,
		1,
	]);
});

describe("damage that a later screen meets", () => {
	async function meetDamage() {
		expectFaults(/malformed|in database main/);
		const user = await launch({
			records: {
				moodEntries: [mood(TODAY, 4, "Marmalade")],
			},
			prepareFile: (file) => damageTable(file, "moodTags"),
		});
		await user.sees("today-mood-average");
		await user.tap("tab-health");
		await user.sees("failure", "damaged");
		return user;
	}

	test("stands through Retry and the next launch, and nothing is written", async () => {
		const user = await meetDamage();
		const writes = [];
		sqlite.beforeStatement = (sql) => /INSERT|UPDATE|DELETE|journal_mode/.test(sql) && writes.push(sql);
		await user.tap("retry");
		await user.sees("failure", "damaged");
		await user.restart();
		await user.sees("failure", "damaged");
		expect(writes).toEqual([]);
	});

	test("can be left by deleting all data", async () => {
		const user = await meetDamage();
		await user.tap("delete-all");
		await user.type("field-confirmation", "delete");
		await user.tap("confirm");
		await user.sees("empty", "Nothing planned today");
		expect(fs.readFileSync(sqlite.file).includes("Marmalade")).toBe(false);
		expect(await AsyncStorage.getAllKeys()).toEqual([]);
	});
});

test("when the file cannot be deleted, Delete all data says so and every record is still there", async () => {
	expectFaults(/disk I\/O error/);
	const user = await launch({ records: { moodEntries: [mood(TODAY, 4)] } });
	await tapAll(user, "open-settings", "delete-all");
	sqlite.beforeStatement = (sql) => {
		if (sql === "DELETE the file") throw new Error("disk I/O error");
	};
	await user.type("field-confirmation", "delete");
	await user.tap("confirm");
	await user.sees("toast", "Couldn't save");
	await tapAll(user, "back", "back", "quick-mood-2");
	await user.sees("today-mood-average", "2 entries");
});

describe("a later migration", () => {
	const records = {
		fasts: [fast(stamp(TODAY, "08:00"), null)],
		events: [event("Call", stamp(TODAY, "15:00"), stamp(TODAY, "16:00"))],
	};
	const launchWithStep = (sql) =>
		launch({ records, prepareFile: () => MIGRATIONS.push(sql) }).finally(() => MIGRATIONS.pop());

	test("may rebuild a parent table, and its children stay", async () => {
		await launchWithStep(`
			CREATE TABLE marks (id TEXT PRIMARY KEY, protocolId TEXT REFERENCES fastProtocols ON DELETE CASCADE);
			INSERT INTO marks SELECT 'a', protocolId FROM fasts;
			CREATE TABLE rebuilt (id TEXT PRIMARY KEY, name TEXT, fastHours REAL, builtIn INTEGER, hidden INTEGER, changedAt INTEGER);
			INSERT INTO rebuilt SELECT * FROM fastProtocols;
			DROP TABLE fastProtocols;
			ALTER TABLE rebuilt RENAME TO fastProtocols;`);
		expect(dump(sqlite.database)).toMatchObject({ marks: [{ id: "a" }], fasts: [{ status: "active" }] });
	});

	test("that would orphan a row changes nothing", async () => {
		expectFaults(/lost its parent/);
		const user = await launchWithStep("DELETE FROM events; UPDATE fasts SET protocolId = 'none';");
		await user.sees("failure", "Nothing was deleted");
		expect(dump(sqlite.database).events).toHaveLength(1);
	});
});
