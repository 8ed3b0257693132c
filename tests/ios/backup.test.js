import fs from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { screen } from "@testing-library/react-native";
import { useDamage } from "@/database";
import { fileWith, inSettings } from "../support/backupFiles";
import { damageTable, dump, overwrite } from "../support/databaseFile";
import { device } from "../support/device";
import { expectFaults } from "../support/faults";
import { changed, withFile } from "../support/generatedLives";
import { launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { files, FOLDER, INBOX } from "../support/nodeFiles";
import { sqlite, sqliteFolder } from "../support/nodeSqlite";
import { repeating, weekly } from "../support/routineRows";
import { CATEGORIES, event, fast, mood, reminder, sleep, stamp, task, TODAY, water } from "../support/rows";
import { sampleLife } from "../support/sampleLife";

const SAVED = `${FOLDER}/routine-backup-${TODAY}.sqlite`;

const textOf = (name) => Buffer.from(files.stored.get(`${FOLDER}/${name}`)).toString();

describe("saving", () => {
	test("writes the whole database to the picked folder, reads it back, and overwrites no earlier backup", async () => {
		const user = await launch({ records: sampleLife(TODAY, 3) });
		await tapAll(user, "quick-mood-4", "open-settings");
		await user.sees("save-backup", "Whoever has the file can read it.None saved yet");
		await user.tap("save-backup");
		expect(files.calls).toEqual(["pickDirectoryAsync", `create ${SAVED}`, `write ${SAVED}`, `digest ${SAVED}`]);
		expect(withFile(files.stored.get(SAVED), dump)).toEqual(dump(sqlite.database));
		await user.sees("backup-outcome", `Backup saved as routine-backup-${TODAY}.sqlite`);

		files.stored.set(`${FOLDER}/.routine-backup-${TODAY}-2.sqlite.icloud`, new Uint8Array());
		await user.tap("save-backup");
		await user.sees("backup-outcome", `routine-backup-${TODAY}-3.sqlite`);
		await user.restart();
		await user.tap("open-settings");
		await user.sees("last-backup", "Last backup: Today");
	});

	const refuse = () => {
		throw new Error("Você não tem permissão");
	};
	test.each([
		["is cancelled", { cancels: true }, undefined],
		["reads back differently", { onWrite: (bytes) => bytes.fill(7, -1) }, "didn't come out whole"],
		["meets a full disk", { onWrite: refuse, freeSpace: 4096 }, "isn't enough free space"],
		["is refused", { onWrite: refuse }, "choose another folder"],
	])("that %s leaves no file and is not called saved", async (_, phone, message) => {
		expectFaults(/permissão/);
		const user = await inSettings();
		Object.assign(files, phone);
		await user.tap("save-backup");
		await user.seesAll("backup-outcome", message ? [message] : []);
		await user.sees("last-backup", "None saved yet");
		expect(files.stored.size).toBe(0);
	});

	test("a database with damage that no screen has met is not passed off as a backup", async () => {
		expectFaults(/in database main|malformed/);
		const user = await inSettings({ records: {}, prepareFile: (file) => damageTable(file, "fastsByProtocol") });
		await user.tap("save-backup");
		await user.sees("failure", "damaged");
		expect(files.stored.size).toBe(0);
	});

	test("from Today's card, the card goes for 30 days", async () => {
		const user = await launch({ records: { moodEntries: [mood("2026-12-01", 3)] } });
		await user.tap("backup-prompt-save");
		await user.sees("toast", "Backup saved");
		await user.returnAt("2027-02-04T23:00:00-03:00");
		await user.misses("backup-prompt");
		await user.returnAt("2027-02-05T08:00:00-03:00");
		await user.sees("backup-prompt");
	});
});

describe("restoring", () => {
	const OLD_PHONE = {
		settings: [{ id: "settings", waterGoalMl: 3000, units: "imperial" }],
		moodEntries: [mood("2025-03-01", 2, "Years ago"), mood(TODAY, 5)],
		sleepEntries: [sleep(TODAY, 300)],
		reminders: [reminder("Pill", "20:00", { notificationIds: '["old"]' })],
	};

	test("shows the dates and what would change, asks, and every screen and notification follows", async () => {
		const user = await inSettings({ records: { sleepEntries: [sleep(TODAY, 480)], moodEntries: [mood(TODAY, 3)] } });
		await user.tap("restore-backup");
		await user.misses("backup-outcome");

		const before = dump(sqlite.database);
		files.picked = { name: "renamed", bytes: fileWith(OLD_PHONE) };
		files.calls = [];
		await user.tap("restore-backup");
		expect(files.calls).toEqual(["getDocumentAsync */*", `bytes ${INBOX}/renamed`, `delete ${INBOX}/renamed`]);
		await user.isAsked("Mar 1, 2025 – Jan 6, 2027");
		await user.sees("restore-added", "2 moods, 1 reminder");
		await user.sees("restore-updated", "2 settings");
		await user.sees("restore-leftOut", "1 night");
		await user.answer("cancel");
		expect(dump(sqlite.database)).toEqual(before);

		await tapAll(user, "restore-backup", "yes");
		await user.sees(
			"backup-outcome",
			"Added 2 moods, 1 reminder. Updated 2 settings. Left out, as this phone's is newer: 1 night.",
		);
		expect(files.stored.size).toBe(0);
		expect(device.notifier.pending().map(({ body }) => body)).toEqual(["Medicine: Pill"]);
		expect(sqlite.database.prepare("PRAGMA foreign_keys").get().foreign_keys).toBe(1);
		await user.back();
		await user.sees("today-mood-average", "4.0");
		await user.sees("water-total", "101.4 fl oz");
		await user.tap("tab-health");
		await user.sees("card-sleep", "8 h");
	});

	test("under unsaved settings, loses nothing typed and puts back nothing stale", async () => {
		const user = await inSettings();
		await user.type("field-targetKg", "70");
		await tapAll(user, "field-units-imperial", "field-units-metric", "save-backup");
		files.picked = { bytes: fileWith(OLD_PHONE) };
		await tapAll(user, "restore-backup", "yes");
		await user.holds("field-targetKg", "154.3");
		await user.tap("save");
		expect(dump(sqlite.database).settings).toMatchObject([{ waterGoalMl: 3000, units: "imperial", targetKg: 70 }]);

		await tapAll(user, "open-settings", "field-units-metric", "save", "open-settings", "restore-backup", "yes");
		await user.sees("backup-outcome", "already had all");
		await user.holds("field-waterGoalMl", "3000");
	});

	test("categories that are shown under one name become one, whichever side has the built-in one", async () => {
		const [, health, work] = CATEGORIES;
		const own = (id, name) => ({
			reminderCategories: [{ id, name, color: "#8E4EC6" }],
			reminders: [health, work, id].map((categoryId) => reminder(categoryId, "08:00", { categoryId })),
		});
		const without = (id) => (file) => {
			const database = new DatabaseSync(file);
			database.exec(
				`DELETE FROM reminders WHERE categoryId = '${id}'; DELETE FROM reminderCategories WHERE id = '${id}'`,
			);
			database.close();
		};
		const user = await inSettings({ locale: "pt-BR", records: own("ours", "saúde"), prepareFile: without(health) });
		files.picked = { bytes: fileWith(own("theirs", "TRABALHO"), without(work)) };
		await tapAll(user, "restore-backup", "yes");
		await user.sees("backup-outcome", "2 lembretes");
		await tapAll(user, "back", "tab-reminders", "open-categories");
		await user.seesAll("category-row", [/./, "Trabalho", "Pessoal", "saúde"]);
	});

	test("a phone that has lived on for weeks is left just as it is, twice over", async () => {
		const user = await inSettings({
			records: {
				moodTags: [{ id: "own", name: "Music" }],
				moodEntries: [{ ...mood(TODAY, 4), tagIds: '["own"]' }],
				tasks: [repeating("Stretch", TODAY, "daily")],
				weeklyGoals: [weekly("Run", "2027-01-04", 3, 1)],
				events: [event("Yoga", stamp(TODAY, "18:00"), stamp(TODAY, "19:00"), { repeat: "daily" })],
				fasts: [fast(stamp("2027-01-05", "20:00"), null)],
				reminders: [reminder("Pill", "08:00")],
			},
		});
		await tapAll(user, "save-backup", "back", "task-checkbox", "goal-row-plus", "due-reminder-checkbox");
		await tapAll(user, "tab-fasting", "fast-toggle", "tab-health", "mood-row", "edit-tags");
		await user.tap("tag-row", "Music");
		await saveWith(user, { name: "Band" });
		await tapAll(user, "back", "back", "tab-reminders", "open-categories", "category-row");
		await saveWith(user, { name: "Pills" });
		await user.returnAt("2027-01-27T09:00:00-03:00");
		await tapAll(user, "back", "tab-fasting", "fast-toggle", "tab-today", "task-open", "delete", "scope-all");
		await tapAll(user, "event-row", "delete", "scope-one", "open-settings");
		await saveWith(user, { waterGoalMl: "3000" });
		await user.tap("open-settings");

		const lived = dump(sqlite.database);
		for (let round = 0; round < 2; round++) {
			files.picked = { bytes: files.stored.get(SAVED).slice() };
			await tapAll(user, "restore-backup", "yes");
			await user.sees("backup-outcome", /already had all.*Not started: Stretch/);
			expect(dump(sqlite.database)).toEqual(lived);
		}
	});

	test("a bare database of format 3 restores whole", async () => {
		const fixture = fs.readFileSync(path.join(__dirname, "../fixtures/format-3.sql"), "utf8");
		const old = changed(undefined, (database) => database.exec(fixture));
		const { reminders, ...stored } = withFile(old, dump);
		// As the app left it, marked for a write-ahead log.
		files.picked = { bytes: old.fill(2, 18, 20) };
		await tapAll(await inSettings(), "restore-backup", "yes");
		expect(dump(sqlite.database)).toMatchObject({ ...stored, reminders: reminders.map(({ title }) => ({ title })) });
	});

	test("a file that cannot be used names its cause, changes nothing and leaves no copy", async () => {
		const user = await inSettings({ records: { moodEntries: [mood(TODAY, 3)] } });
		const before = dump(sqlite.database);
		for (const [picked, cause] of [
			[{ bytes: new Uint8Array(1), size: 230_000_001 }, "up to 230 MB"],
			[{ bytes: new Uint8Array() }, "is empty"],
			[{ bytes: fileWith(OLD_PHONE, (file) => damageTable(file, "reminders")) }, "is damaged"],
		]) {
			files.picked = picked;
			await user.tap("restore-backup");
			await user.sees("backup-outcome", new RegExp(`Nothing was changed.*${cause}`));
		}
		expect([dump(sqlite.database), useDamage.getState().damage, files.stored.size]).toEqual([before, undefined, 0]);
	});

	test("on a disk that runs full it changes nothing, and goes through once there is room", async () => {
		const user = await inSettings({ records: { moodEntries: [mood(TODAY, 3)] } });
		const before = dump(sqlite.database);
		const { page_count: pages } = sqlite.database.prepare("PRAGMA page_count").get();
		sqlite.database.exec(`PRAGMA max_page_count = ${pages + 40}`);
		files.picked = { bytes: fileWith({ ...sampleLife(TODAY, 120), settings: OLD_PHONE.settings }) };
		await tapAll(user, "restore-backup", "yes");
		await user.sees("backup-outcome", "Nothing was changed. There isn't enough free space");
		expect(dump(sqlite.database)).toEqual(before);

		sqlite.database.exec("PRAGMA max_page_count = 100000");
		await tapAll(user, "restore-backup", "yes");
		await user.sees("backup-outcome", "120 nights");
	});

	test("over a damaged database sets it aside, whole or not at all, until all data is deleted", async () => {
		expectFaults(/not a database/);
		const user = await launch({ records: sampleLife(TODAY, 2), prepareFile: (file) => overwrite(file, 0, 100) });
		const damaged = fs.readFileSync(sqlite.file);
		files.picked = { bytes: fileWith({ ...sampleLife(TODAY, 120), waterEntries: [water(TODAY, 750)] }) };
		sqlite.onOpen = (database, name) => name === "spare.db" && database.exec("PRAGMA max_page_count = 80");
		await tapAll(user, "restore-backup", "yes");
		await user.sees("backup-outcome", "isn't enough free space");
		expect(sqliteFolder.names()).toEqual(["organizer.db"]);

		sqlite.onOpen = undefined;
		await user.tap("restore-backup");
		await user.isAsked("set aside, not erased");
		await user.answer("confirm");
		await user.sees("toast", "120 nights");
		await user.restart();
		await user.sees("water-total", "750/2000");
		expect(fs.readFileSync(sqliteFolder.realPath("damaged-1.db")).equals(damaged)).toBe(true);

		files.stored.set(`${INBOX}/left by a kill`, damaged);
		await tapAll(user, "open-settings", "save-backup", "delete-all");
		await user.type("field-confirmation", "DELETE");
		await user.tap("confirm");
		expect(sqliteFolder.names().filter((name) => !name.startsWith("organizer.db"))).toEqual([]);
		expect([...files.stored.keys()]).toEqual([SAVED]);
	});
});

describe("a launch that fails again on Retry", () => {
	const records = { moodEntries: [mood(TODAY, 4, "Marmalade")] };
	const spoiling = (sql) => (file) => {
		const database = new DatabaseSync(file);
		database.exec(sql);
		database.close();
	};
	const FAILURES = {
		"a newer format": { prepareFile: spoiling("PRAGMA user_version = 999") },
		"an upgrade that cannot finish": { format: 8, prepareFile: spoiling("CREATE TABLE taskSkips (id)") },
	};

	describe.each(Object.entries(FAILURES))("with %s", (_, options) => {
		beforeEach(() => expectFaults(/format 999|already exists/));

		test("can still save a backup, and delete all", async () => {
			const user = await launch({ records, ...options });
			await tapAll(user, "retry", "save-backup", "delete-all");
			expect(withFile(files.stored.get(SAVED), dump)).toMatchObject(records);
			await user.type("field-confirmation", "DELETE");
			await user.tap("confirm");
			await user.sees("empty", "Nothing planned today");
		});

		test("can restore a backup", async () => {
			const user = await launch({ records, ...options });
			files.picked = { bytes: fileWith({ waterEntries: [water(TODAY, 750)] }) };
			await tapAll(user, "retry", "restore-backup", "yes");
			await user.sees("water-total", "750/2000");
		});
	});
});

describe("the export", () => {
	const records = {
		pastGoals: [{ id: TODAY, waterGoalMl: 1000, sleepGoalH: 8, activityGoalMin: 30 }],
		moodEntries: [
			{ ...mood(TODAY, 4, '=SUM(A1)\n"Café"', "13:05"), tagIds: '["work","family"]' },
			mood(TODAY, 3, null, "08:00"),
		],
		sleepEntries: [sleep(TODAY, 450)],
		waterEntries: [water("2020-02-29", 500), water(TODAY, 500)],
		weightEntries: [{ date: TODAY, kg: 72.4 }],
		tasks: [task("Pay rent", TODAY), task("Renew", "2030-01-01")],
		fasts: [fast(stamp("2027-01-04", "20:00"), stamp("2027-01-05", "12:15"))],
	};

	test("holds every mood, and each day with the score that its summary shows", async () => {
		const user = await launch({ records });
		await user.sees("summary-card", "45");
		await tapAll(user, "open-settings", "export-csv");
		await user.sees("backup-outcome", `routine-moods-${TODAY}.csv and routine-days-${TODAY}.csv`);
		expect(textOf(`routine-moods-${TODAY}.csv`).split("\r\n")).toEqual([
			"\uFEFFDate,Time,Mood (1–5),Feeling,Tags,Note",
			"2027-01-06,08:00,3,Okay,,",
			`2027-01-06,13:05,4,Good,"Work, Family","'=SUM(A1)\n""Café"""`,
			"",
		]);
		expect(textOf(`routine-days-${TODAY}.csv`).split("\r\n").slice(1)).toEqual([
			"2020-02-29,50,,,,,500,,,,,,",
			"2027-01-05,,,,,,,,,,,,16.25",
			"2027-01-06,45,3.5,2,7.5,4,500,,,72.4,0,1,",
			"",
		]);
	});

	test("gives a mood that counts for the day before that day and its real time", async () => {
		const moodEntries = [{ ...mood(TODAY, 4, null, "01:10"), date: "2027-01-05" }];
		await (await inSettings({ records: { moodEntries } })).tap("export-csv");
		expect(textOf(`routine-moods-${TODAY}.csv`)).toContain("2027-01-05,01:10,4");
	});

	test("reads as little for two days a century apart as for two in a row", async () => {
		async function readsFor(firstDay) {
			const user = await inSettings({ records: { tasks: [task("Old", firstDay)], moodEntries: [mood(TODAY, 4)] } });
			let reads = 0;
			sqlite.beforeStatement = () => void reads++;
			await user.tap("export-csv");
			expect([...files.stored.values()].map((bytes) => Buffer.from(bytes).toString()).at(-1)).toContain(firstDay);
			await screen.unmount();
			return reads;
		}
		expect(await readsFor("1900-01-01")).toBe(await readsFor("2027-01-05"));
	});

	test("follows the region's decimal comma", async () => {
		await (await inSettings({ records, locale: "pt-BR" })).tap("export-csv");
		expect(textOf(`routine-dias-${TODAY}.csv`)).toMatch(/^\uFEFFData;Pontuação;[^]*06;45;3,5;2;7,5;4;500;;;72,4;0;1;/);
	});
});
