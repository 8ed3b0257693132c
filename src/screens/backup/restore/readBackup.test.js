import { MIGRATIONS } from "@/database/migrations";
import { dump } from "../../../../tests/support/databaseFile";
import { changed, EMPTY_APP, fileOf, life, withFile } from "../../../../tests/support/generatedLives";
import { sqlite } from "../../../../tests/support/nodeSqlite";
import { fc } from "../../../../tests/support/property";
import { mood, reminder, TODAY } from "../../../../tests/support/rows";
import { readBackup } from "./readBackup";

const BACKUP = fileOf({
	moodEntries: [{ id: "a", ...mood(TODAY, 4, "Kept") }],
	reminders: [{ id: "b", ...reminder("Pill", "08:00") }],
});

/** The file after SQL, in which `spy()` is a function that any expression may hold. */
const altered = (sql) =>
	changed(BACKUP, (database) => {
		database.function("spy", { deterministic: true, varargs: true }, () => 1);
		database.exec(`PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON; ${sql}`);
	});

function ruined(name) {
	const { rootpage } = withFile(BACKUP, (database) =>
		database.prepare("SELECT rootpage FROM sqlite_schema WHERE name = ?").get(name),
	);
	return BACKUP.slice().fill(0xab, (rootpage - 1) * 4096, rootpage * 4096);
}

async function read(bytes) {
	const { rows: copy } = await readBackup(bytes.slice(), () => {});
	const file = await copy.database.serializeAsync();
	await copy.close();
	return file;
}

const schemaOf = (database) =>
	database.prepare("SELECT name, sql FROM sqlite_schema WHERE type <> 'trigger' ORDER BY name").all();
const otherApp = (version) =>
	altered(`DROP TABLE settings; CREATE TABLE notes (text); PRAGMA user_version = ${version}`);

test.each([
	["an empty file", "empty", new Uint8Array()],
	["half a header", "cutOff", BACKUP.slice(0, 50)],
	["a file without its last byte", "cutOff", BACKUP.slice(0, -1)],
	["text", "foreign", new TextEncoder().encode("Date,Time,Mood\n".repeat(50))],
	["another app's database", "foreign", otherApp(0)],
	["another app's database of a high version", "foreign", otherApp(99)],
	["a newer format", "newer", altered(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)],
	["a ruined schema", "damaged", BACKUP.slice().fill(0xab, 100, 4096)],
	["a ruined table", "damaged", ruined("moodEntries")],
	["a ruined index", "damaged", ruined("moodEntriesByDay")],
	[
		"a view in a table's place",
		"foreign",
		altered("ALTER TABLE waterEntries RENAME TO real; CREATE VIEW waterEntries AS SELECT * FROM real"),
	],
	[
		"a generated column in a stored one's place",
		"foreign",
		altered("ALTER TABLE moodEntries RENAME note TO old; ALTER TABLE moodEntries ADD COLUMN note TEXT AS ('made up')"),
	],
])("%s is refused as %s", (_, reason, bytes) => expect(read(bytes)).rejects.toMatchObject({ reason }));

const loosened = (table, sql) =>
	`CREATE TABLE loose AS SELECT * FROM ${table}; ${sql}; DROP TABLE ${table}; ALTER TABLE loose RENAME TO ${table}`;

test.each([
	["UPDATE moodEntries SET score = 6", "moodEntries", [TODAY]],
	["UPDATE moodEntries SET date = 'now'", "moodEntries", ["now"]],
	["UPDATE moodEntries SET tagIds = '[{}]'", "moodEntries", [TODAY]],
	[loosened("moodEntries", "UPDATE loose SET score = 'high'"), "moodEntries", [TODAY]],
	["DELETE FROM reminderCategories", "reminders", ["Pill"]],
	["INSERT INTO moodDrafts (id, draft) VALUES ('c', '{')", "moodDrafts", []],
	["INSERT INTO moodDrafts (id, draft) VALUES ('c', '{}')", "moodDrafts", []],
	...["][", "12", "[[1]]", "[11]", "Monday"].map((days) => [
		`UPDATE reminders SET weekdays = '${days}'`,
		"reminders",
		["Pill"],
	]),
	["UPDATE reminders SET earlierTimes = '{\"2027-01-01\": 8}'", "reminders", ["Pill"]],
])("after %s, that row alone stays out and is named", async (sql, table, names) => {
	const { rows, unreadable } = await readBackup(altered(sql), () => {});
	const [left] = await rows.rows(
		"SELECT (SELECT count(*) FROM moodEntries) + (SELECT count(*) FROM reminders) AS count",
	);
	await rows.close();
	expect(unreadable).toEqual([{ kind: `backup.kinds.${table}`, count: 1, names }]);
	expect(left.count).toBe(table === "moodDrafts" ? 2 : 1);
});

test("nothing in the file's schema runs or comes along", async () => {
	const file = altered(`
		ALTER TABLE moodEntries ADD COLUMN checked INTEGER DEFAULT 1 CHECK (spy(checked));
		ALTER TABLE moodEntries ADD COLUMN generated INTEGER NOT NULL AS (spy(id));
		CREATE INDEX spying ON reminders (spy(title)) WHERE spy(id);
		CREATE TRIGGER spyOnAdding AFTER INSERT ON moodEntries BEGIN SELECT spy(); END;
		CREATE TRIGGER spyOnChanging AFTER UPDATE ON reminders BEGIN SELECT spy(); END;
		CREATE VIEW json_each AS SELECT spy();
		CREATE TABLE extra (value CHECK (spy(value))); INSERT INTO extra VALUES (1);
	`);
	const spy = jest.fn(() => 1);
	sqlite.onOpen = (database) => database.function("spy", { deterministic: true, varargs: true }, spy);
	const copy = await read(file).finally(() => (sqlite.onOpen = undefined));
	expect(spy).not.toHaveBeenCalled();
	expect(
		withFile(copy, (database) => database.prepare("SELECT 1 FROM sqlite_schema WHERE type = 'trigger'").all()),
	).toEqual([]);
	expect(withFile(copy, schemaOf)).toEqual(withFile(EMPTY_APP, schemaOf));
	expect(withFile(copy, dump)).toEqual(withFile(BACKUP, dump));
});

test("a file with any stretch overwritten is read or refused by name, and never fails otherwise", () => {
	const file = fileOf(fc.sample(life, 1)[0]);
	const place = fc.noBias(fc.nat(file.length - 1));
	return fc.assert(
		fc.asyncProperty(fc.oneof(place, fc.nat(200)), fc.nat(600), fc.nat(255), async (start, length, byte) => {
			const outcome = await read(file.slice().fill(byte, start, start + length)).then(
				() => "read",
				(error) => error.reason ?? error.message,
			);
			expect(outcome).toMatch(/^(read|damaged|foreign|cutOff|newer)$/);
		}),
	);
});
