import fs from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { MIGRATIONS } from "@/database/migrations";
import { useOutcomes } from "@/hooks/queryCache";
import { dump, writeDatabase } from "../support/databaseFile";
import { device } from "../support/device";
import { launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { bindings, sqlite } from "../support/nodeSqlite";
import { fast, mood, reminder, sleep, stamp, task, TODAY, water } from "../support/rows";
import { tour, tourRecords } from "../support/tour";

const withSql = (sql) => (file) => {
	const database = new DatabaseSync(file);
	database.exec(sql);
	database.close();
};

function overwrite(file, position, length) {
	const bytes = fs.readFileSync(file);
	fs.writeFileSync(file, bytes.fill(0xab, position, position + length));
}

function damageTable(file, table) {
	const database = new DatabaseSync(file);
	const { rootpage } = database.prepare("SELECT rootpage FROM sqlite_schema WHERE name = ?").get(table);
	database.close();
	overwrite(file, (rootpage - 1) * 4096, 4096);
}

describe("a database that cannot be used is explained and left untouched", () => {
	beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
	afterEach(() => console.error.mockRestore());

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
		fs.rmdirSync(sqlite.file);
		await user.tap("retry");
		await user.sees("empty", "Nothing planned today");
	});

	test("the error boundary catches a failed read, and Retry brings the data back", async () => {
		const user = await launch({ records: { moodEntries: [mood(TODAY, 4)] } });
		sqlite.beforeStatement = () => {
			throw new Error("disk I/O error");
		};
		await user.tap("tab-plan");
		await user.sees("failure", "Something went wrong");
		sqlite.beforeStatement = undefined;
		await tapAll(user, "retry", "tab-today");
		await user.sees("today-mood-average", "4.0");
	});
});

test.each([...MIGRATIONS.keys()].slice(1))("format %i is migrated with its entries", async (version) => {
	const entry = `INSERT INTO moodEntries VALUES ('a', '${TODAY}', '${stamp(TODAY, "09:00")}', 5, 'Kept')`;
	const user = await launch({
		prepareFile: withSql(`${MIGRATIONS.slice(0, version).join("")} ${entry}; PRAGMA user_version = ${version}`),
	});
	await user.tap("tab-health");
	await user.seesAll("mood-row", ["Kept"]);
	expect(sqlite.database.prepare("PRAGMA user_version").get().user_version).toBe(MIGRATIONS.length);
});

test.each([
	["moodEntries", [mood(TODAY, 6)]],
	["moodEntries", [mood(TODAY, 3, "a".repeat(2001))]],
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
	expect(JSON.stringify(useOutcomes.getState())).not.toContain(secret);
	const fresh = new DatabaseSync(":memory:");
	fresh.exec(MIGRATIONS.join(""));
	expect(dump(sqlite.database)).toEqual(dump(fresh));
});

test("no query behind a screen scans a table that grows with the years", async () => {
	const user = await launch({ records: tourRecords() });
	const statements = new Map();
	sqlite.beforeStatement = (sql, values) => /^\s*(SELECT|UPDATE|DELETE)/.test(sql) && statements.set(sql, values);
	await user.restart();
	await tour(user, () => {});
	await tapAll(user, "back", "yes", "tab-plan", "plan-tasks", "filter-upcoming", "filter-undated", "filter-done");

	// Small tables, an index of only what is pending, and indexes that are read in order up to a LIMIT.
	const BOUNDED =
		/^SCAN (moodDrafts|fastProtocols|reminderCategories|CONSTANT|\(subquery)|scheduledReminders|oneActiveFast/;
	const isPaged = (sql, step) => /LIMIT/.test(sql) && /INDEX (doneTasks|moodEntriesByDay)$/.test(step);
	const scans = [...statements].flatMap(([sql, values]) =>
		sqlite.database
			.prepare(`EXPLAIN QUERY PLAN ${sql}`)
			.all(...bindings(sql, values))
			.filter(({ detail }) => /^SCAN/.test(detail) && !BOUNDED.test(detail) && !isPaged(sql, detail))
			.map(({ detail }) => `${detail}: ${sql}`),
	);
	expect(statements.size).toBeGreaterThan(28);
	expect(scans).toEqual([]);
});

describe("Settings tells the truth about backups", () => {
	test.each([
		["confirmed", async (folder) => folder === "/Documents/SQLite", "is left out of iCloud backup"],
		["not confirmed", async () => false, "a backup may hold it"],
		["failed", () => Promise.reject(new Error("No permission")), "a backup may hold it"],
		["missing", undefined, "a backup may hold it"],
	])("with the exclusion %s", async (_, excludeFolder, text) => {
		const user = await launch({ backup: excludeFolder ? { excludeFolder } : null });
		await user.tap("open-settings");
		await user.sees("backup-status", text);
	});
});
