import { openApart } from "@/database/connection";
import { goalsOn } from "@/settings/goals";
import { ALL_RECORDS } from "@/screens/records";
import { CLASHES, draftOf, EMPTY_APP, fileOf, life, ROWS, withFile } from "../../../../tests/support/generatedLives";
import { fc } from "../../../../tests/support/property";
import { CATEGORIES, event, fast, mood, reminder, stamp, task, TODAY } from "../../../../tests/support/rows";
import { merge } from "./merge";
import { readBackup } from "./readBackup";

const select = (file, sql) => withFile(file, (database) => database.prepare(sql).all());
const TABLES = select(EMPTY_APP, "SELECT name FROM sqlite_schema WHERE type = 'table'").map(({ name }) => name);

/** Every table's rows, in the order that lists break their ties by. */
function contents(file) {
	const inOrder = (table) => `SELECT * FROM ${table} ORDER BY ${table === "pastGoals" ? "id" : "rowid"}`;
	const rows = withFile(file, (database) => TABLES.map((table) => [table, database.prepare(inOrder(table)).all()]));
	return JSON.parse(JSON.stringify(Object.fromEntries(rows)));
}

async function restore(backup, onto, phone) {
	const target = await openApart(onto);
	const ignore = () => {};
	const known = { today: TODAY, changedSettings: [], tags: [], ...phone };
	const result = await merge(await readBackup(backup.slice(), ignore), target, known, ignore);
	const file = await target.database.serializeAsync();
	await target.close();
	return { file, result, rows: contents(file) };
}

const holdsFor = (...parts) => fc.assert(fc.asyncProperty(...parts), { numRuns: 40 });

test("every table has a rule, and made-up rows with every column", () => {
	expect([...ALL_RECORDS.map(({ table }) => table.name), "settings", "pastGoals"].sort()).toEqual([...TABLES].sort());
	const lives = fc.sample(life, 10).map((rows) => contents(fileOf(rows)));
	for (const table of TABLES) {
		const columns = select(EMPTY_APP, `PRAGMA table_info(${table})`).map(({ name }) => name);
		expect([table, Object.keys(fc.sample(ROWS[table], 1)[0]).sort()]).toEqual([table, columns.sort()]);
		expect([table, lives.some((rows) => rows[table].length > 0)]).toEqual([table, true]);
	}
});

test("a backup restored to an empty app equals the original, in every table and in list order", () =>
	holdsFor(life, async (rows) => {
		const original = contents(fileOf(rows));
		for (const row of original.reminders) row.notificationIds = "[]";
		expect((await restore(fileOf(rows), EMPTY_APP)).rows).toEqual(original);
	}));

test("restoring twice equals once", () =>
	holdsFor(life, life, async (theirs, ours) => {
		const once = await restore(fileOf(theirs), fileOf(ours));
		const twice = await restore(fileOf(theirs), once.file);
		expect(twice.rows).toEqual(once.rows);
		expect(Object.values(twice.result.added).filter(Boolean)).toEqual([]);
	}));

test("no restore removes or changes a record, or doubles what there is only one of", () =>
	holdsFor(life, life, async (theirs, ours) => {
		const { settings: _, pastGoals: __, ...before } = contents(fileOf(ours));
		const { file, rows } = await restore(fileOf(theirs), fileOf(ours));
		// A built-in category is a default, not a record, until it is used or renamed.
		const isRecord = ({ id, isRenamed }) => isRenamed || before.reminders.some(({ categoryId }) => categoryId === id);
		before.reminderCategories = before.reminderCategories.filter(isRecord);
		for (const [table, kept] of Object.entries(before)) {
			expect(rows[table].filter(({ id }) => kept.some((row) => row.id === id))).toEqual(kept);
		}
		for (const clash of Object.values(CLASHES)) expect([clash, select(file, clash)]).toEqual([clash, []]);
		expect(select(file, "PRAGMA foreign_key_check")).toEqual([]);
	}));

test("every mood, drink and activity of the backup arrives, and every reminder but a second check-in", () =>
	holdsFor(life, life, async (theirs, ours) => {
		const offered = contents(fileOf(theirs));
		const { rows } = await restore(fileOf(theirs), fileOf(ours));
		const idsOf = (list) => list.filter(({ isCheckIn }) => !isCheckIn).map(({ id }) => id);
		for (const table of ["moodEntries", "waterEntries", "activityEntries", "reminders"]) {
			expect(rows[table].map(({ id }) => id)).toEqual(expect.arrayContaining(idsOf(offered[table])));
		}
	}));

test("each past day keeps its goals: the phone's where it has entries, and otherwise the backup's", () =>
	holdsFor(life, life, async (theirs, ours) => {
		const GOALS = { sleep: "sleepGoalH", water: "waterGoalMl", activity: "activityGoalMin", weight: "targetKg" };
		const goalsByDay = (rows) =>
			Object.fromEntries(
				Object.entries(GOALS).flatMap(([metric, goal]) =>
					rows[`${metric}Entries`]
						.filter(({ date }) => date < TODAY)
						.map(({ date }) => [
							`${date} ${goal}`,
							goalsOn({ ...rows.settings[0], pastGoals: rows.pastGoals }, date)[goal],
						]),
				),
			);
		const { rows } = await restore(fileOf(theirs), fileOf(ours));
		const before = { ...goalsByDay(contents(fileOf(theirs))), ...goalsByDay(contents(fileOf(ours))) };
		expect(before).toMatchObject(goalsByDay(rows));
	}));

const withIds = (life) =>
	fileOf(
		Object.fromEntries(
			Object.entries(life).map(([table, rows]) => [table, rows.map((row) => ({ id: crypto.randomUUID(), ...row }))]),
		),
	);
const restoreRows = (theirs, ours, phone) => restore(withIds(theirs), withIds(ours), phone);

test("each setting comes from the backup unless it was changed on this phone, even back to its default", async () => {
	const theirs = { id: "settings", waterGoalMl: 3000, sleepGoalH: 7, units: "imperial" };
	const { rows, result } = await restoreRows(
		{ settings: [theirs] },
		{ settings: [{ id: "settings", sleepGoalH: 9 }] },
		{ changedSettings: ["units"] },
	);
	expect(rows.settings).toMatchObject([{ waterGoalMl: 3000, sleepGoalH: 9, units: "metric" }]);
	expect(result.settings).toBe("mixed");
});

test("categories and tags of one name become one, and the backup's rows follow", async () => {
	const tagged = (note, ...ids) => ({ ...mood(TODAY, 3, note), tagIds: JSON.stringify(ids) });
	const { rows } = await restoreRows(
		{
			reminderCategories: [{ id: "old", name: "REUNIÃO", color: "red" }],
			reminders: [reminder("Call", "09:00", { categoryId: "old" })],
			moodTags: [
				{ id: "old", name: "CAFÉ" },
				{ id: "work", name: null },
				{ id: "job", name: "work" },
			],
			moodEntries: [tagged("old", "old", "job", "rest")],
			moodDrafts: [{ draft: draftOf({ note: "old", tagIds: ["old"] }) }],
		},
		{
			reminderCategories: [{ id: "new", name: "Reunião", color: "blue" }],
			moodTags: [{ id: "new", name: "Café" }],
			moodEntries: [tagged(null, "work")],
		},
		{
			tags: [
				{ id: "work", name: "Work" },
				{ id: "new", name: "Café" },
			],
		},
	);
	expect(rows.reminderCategories.map(({ id }) => id)).toEqual([...CATEGORIES, "new"]);
	expect(rows.reminders).toMatchObject([{ categoryId: "new" }]);
	expect(rows.moodTags).toEqual([{ id: "new", name: "Café" }]);
	expect(rows.moodEntries[1]).toMatchObject(tagged("old", "new", "work", "rest"));
	expect(JSON.parse(rows.moodDrafts[0].draft)).toMatchObject({ note: "old", tagIds: ["new"] });
});

test("a fast that only touches the phone's is added, and one that overlaps is counted as kept", async () => {
	const between = (from, to) => fast(stamp(TODAY, from), to && stamp(TODAY, to));
	const { result } = await restoreRows(
		{ fasts: [between("01:00", "04:00"), between("05:00", "07:00"), between("08:00", "09:00")] },
		{ fasts: [between("04:00", "06:00"), between("09:00", null)] },
	);
	expect([result.added.fasts, result.kept.fasts]).toEqual([2, 1]);
});

test("a draft does not offer an old edit over the phone's entry", async () => {
	const moodEntries = [{ id: "a", ...mood(TODAY, 3) }];
	const { rows } = await restoreRows({ moodEntries, moodDrafts: [{ id: "a", draft: draftOf() }] }, { moodEntries });
	expect(rows.moodDrafts).toEqual([]);
});

test("a repeat that went on and was stopped on the phone is not opened again in its past", async () => {
	const occurrence = (day, more) =>
		task("Bins", day, { repeat: "daily", seriesId: "bins", anchor: day, standsFor: day, ...more });
	const { result } = await restoreRows(
		{ tasks: [occurrence("2027-01-02")] },
		{ tasks: [occurrence("2027-01-04", { doneAt: stamp("2027-01-04", "09:00") })] },
	);
	expect(result.added.tasks).toBe(0);
});

describe("a repeating event shows no day twice", () => {
	const yoga = (day, more) => event("Yoga", stamp(day, "18:00"), stamp(day, "19:00"), { repeat: "daily", ...more });
	const whole = yoga("2027-01-01", { id: "yoga" });
	const [early, late] = [{ ...whole, lastDay: "2027-01-04" }, yoga("2027-01-05", { seriesId: "yoga" })];
	const [gapped, moved] = [
		{ ...whole, skipped: '["2027-01-05"]' },
		{ ...late, repeat: "none" },
	];
	test.each([
		["split in the backup", [early, late], [whole], 0],
		["one day changed in the backup", [gapped, moved], [whole], 0],
		["split on the phone, and its first part deleted", [whole], [late], 0],
		["split in both, and its later part deleted on the phone", [early, late], [early], 1],
	])("%s", async (_, theirs, ours, added) => {
		expect((await restoreRows({ events: theirs }, { events: ours })).result.added.events).toBe(added);
	});
});
