import fs from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQueryResults } from "@/database";
import { MIGRATIONS } from "@/database/migrations";
import { damageTable, dump, overwrite, writeDatabase } from "../support/databaseFile";
import { device } from "../support/device";
import { expectFaults } from "../support/faults";
import { launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { fast, mood, reminder, sleep, stamp, task, TODAY, water } from "../support/rows";
import { tourRecords } from "../support/tour";

const withSql = (sql) => (file) => {
	const database = new DatabaseSync(file);
	database.exec(sql);
	database.close();
};

describe("a database that cannot be used is explained and left untouched", () => {
	beforeEach(() => expectFaults(/malformed|not a database|format 99|unable to open|disk I.O|in database main/));

	test.each([
		["from a newer version", withSql("PRAGMA user_version = 99"), "newer version"],
		["with a ruined header", (file) => overwrite(file, 0, 100), "damaged"],
		["cut short", (file) => fs.truncateSync(file, 5 * 4096), "damaged"],
		["with a ruined page", (file) => damageTable(file, "moodEntries"), "damaged"],
		[
			"damaged and due a migration",
			(file) => [withSql("PRAGMA user_version = 1")(file), damageTable(file, "sleepEntries")],
			"damaged",
		],
	])("%s", async (_, spoil, explanation) => {
		let before;
		const user = await launch({
			records: tourRecords(),
			prepareFile(file) {
				withSql("PRAGMA journal_mode = WAL")(file);
				spoil(file);
				before = fs.readFileSync(file);
			},
		});
		await user.sees("failure", explanation);
		await user.tap("retry");
		await user.sees("failure", explanation);
		sqlite.database.close();
		expect(fs.readFileSync(sqlite.file).equals(before)).toBe(true);
	});

	test("Retry opens it once the cause is gone", async () => {
		const user = await launch({ prepareFile: (file) => fs.mkdirSync(file) });
		await user.sees("failure", "couldn't be opened");
		await user.misses("read-failure");
		fs.rmdirSync(sqlite.file);
		await user.tap("retry");
		await user.sees("empty", "Nothing planned today");
	});
});

test.each([...MIGRATIONS.keys()].slice(1))("format %i is migrated with its entries", async (version) => {
	const entry = `INSERT INTO moodEntries (id, date, at, score, note) VALUES ('a', '${TODAY}', '${stamp(TODAY, "09:00")}', 5, 'Kept')`;
	const user = await launch({
		prepareFile: withSql(`${MIGRATIONS.slice(0, version).join("")} ${entry}; PRAGMA user_version = ${version}`),
	});
	await user.tap("tab-health");
	await user.seesAll("mood-row", ["Kept"]);
	expect(sqlite.database.prepare("PRAGMA user_version").get().user_version).toBe(MIGRATIONS.length);
});

test.each([
	["moodEntries", [mood(TODAY, 6)]],
	["moodEntries", [mood(TODAY, 3, "a".repeat(20_001))]],
	["moodEntries", [{ ...mood(TODAY, 3), date: "6/1/2027" }]],
	["sleepEntries", [sleep(TODAY, 961)]],
	["waterEntries", [water(TODAY, 49)]],
	["weightEntries", [{ date: TODAY, kg: 400.1 }]],
	["tasks", [task("Timed", null, { dueTime: "09:00" })]],
	["weeklyGoals", [{ title: "Run", weekStart: TODAY, target: 3, progress: 0 }]],
	["fasts", [fast(stamp(TODAY, "09:00"), stamp(TODAY, "08:00"))]],
	["fasts", [fast(stamp(TODAY, "08:00"), null), fast(stamp(TODAY, "09:00"), null)]],
	["reminders", [reminder("Pill", "09:00", { repeat: "custom" })]],
	["reminders", [reminder("Pill", "09:00", { repeat: "custom", weekdays: "[0]" })]],
	["reminders", [reminder("Pill", "09:00", { categoryId: "none" })]],
])("the database itself refuses a bad row in %s (%#)", (table, rows) => {
	expect(() => writeDatabase(":memory:", { [table]: rows })).toThrow(/constraint failed/);
});

test("deleting all data leaves no trace in the files, the stores, AsyncStorage or the notifications", async () => {
	const secret = "Marmalade-secret";
	const user = await launch({
		records: { moodEntries: [mood(TODAY, 2, `${secret} stored `.repeat(80))], reminders: [reminder(secret, "14:01")] },
	});
	await user.wait(60_000);
	await user.isNotified(`Medicine: ${secret}`);
	await tapAll(user, "tab-health", "card-mood", "field-score-4");
	await saveWith(user, { note: `${secret} saved` });
	await user.tap("card-mood");
	await user.type("field-note", `${secret} drafted`);
	await user.restart();
	await tapAll(user, "mood-row", "field-score-1", "save");
	await tapAll(
		user,
		"tab-fasting",
		"protocol-00000000-0000-4000-8000-000000001212",
		"fast-toggle",
		"tab-today",
		"open-settings",
		"delete-all",
	);

	const folder = path.dirname(sqlite.file);
	const ownFiles = () => fs.readdirSync(folder).filter((name) => name.startsWith(path.basename(sqlite.file)));
	const filesWithSecret = () => ownFiles().filter((name) => fs.readFileSync(path.join(folder, name)).includes(secret));
	expect(filesWithSecret()).toHaveLength(2);
	expect(device.notifier.pending()).toHaveLength(2);

	await user.type("field-confirmation", "DELETE");
	await user.tap("confirm");
	expect(filesWithSecret()).toEqual([]);
	expect([device.notifier.pending(), device.notifier.delivered, await AsyncStorage.getAllKeys()]).toEqual([[], [], []]);
	expect(JSON.stringify(useQueryResults.getState())).not.toContain(secret);
	const fresh = new DatabaseSync(":memory:");
	fresh.exec(MIGRATIONS.join(""));
	expect(dump(sqlite.database)).toEqual(dump(fresh));
});

describe("Settings tells the truth about backups", () => {
	test.each([
		["confirmed", async (folder) => folder === "/Documents/SQLite", "is left out of iCloud backup"],
		["not confirmed", async () => false, "a backup may hold it"],
		["failed", () => Promise.reject(new Error("No permission")), "a backup may hold it"],
		["missing", undefined, "a backup may hold it"],
	])("with the exclusion %s", async (_, excludeFolder, text) => {
		expectFaults(/No permission/);
		const user = await launch({ backup: excludeFolder ? { excludeFolder } : null });
		await user.tap("open-settings");
		await user.sees("backup-status", text);
	});
});
