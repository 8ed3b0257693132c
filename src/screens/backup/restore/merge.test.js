import { openApart } from "@/database/connection";
import { goalsOn } from "@/settings/goals";
import { CLASHES, EMPTY_APP, fileOf, life, ROWS, withFile } from "../../../../tests/support/generatedLives";
import { fc, longRuns } from "../../../../tests/support/property";
import { stamp, TODAY } from "../../../../tests/support/rows";
import { merge } from "./merge";
import { readBackup } from "./readBackup";
import { RESTORED_TABLES } from "./restoredTables";

const select = (file, sql) => withFile(file, (database) => database.prepare(sql).all());
const TABLES = select(EMPTY_APP, "SELECT name FROM sqlite_schema WHERE type = 'table'").map(({ name }) => name);
const columnsOf = (table) =>
	select(EMPTY_APP, `PRAGMA table_info(${table})`)
		.map(({ name }) => name)
		.sort();

/** Every table's rows, in the order that lists break their ties by. */
function contents(file) {
	const inOrder = (table) => `SELECT * FROM ${table} ORDER BY ${table === "pastGoals" ? "id" : "rowid"}`;
	const rows = withFile(file, (database) => TABLES.map((table) => [table, database.prepare(inOrder(table)).all()]));
	return JSON.parse(JSON.stringify(Object.fromEntries(rows)));
}

async function restore(bytes, onto) {
	const target = await openApart(onto);
	const ignore = () => {};
	const backup = await readBackup(bytes.slice(), ignore);
	const switches = new Proxy({}, { get: () => true });
	const report = await merge(backup.rows, target, { now: stamp(TODAY, "21:00"), switches }, ignore);
	const file = await target.database.serializeAsync();
	await Promise.all([target.close(), backup.rows.close()]);
	return { file, report, rows: contents(file) };
}

const holdsFor = (...parts) => fc.assert(fc.asyncProperty(...parts), longRuns(40));

jest.setTimeout(600_000);

test("every table is restored with every column, and has made-up rows", () => {
	expect(RESTORED_TABLES.map(({ table }) => table.name).sort()).toEqual([...TABLES].sort());
	for (const { table } of RESTORED_TABLES)
		expect([table.fields[0], [...table.fields, "changedAt"].sort()]).toEqual(["id", columnsOf(table.name)]);

	const lives = fc.sample(life, 10).map((rows) => contents(fileOf(rows)));
	for (const table of TABLES) {
		expect([table, Object.keys(fc.sample(ROWS[table], 1)[0]).sort()]).toEqual([table, columnsOf(table)]);
		expect([table, lives.some((rows) => rows[table].length > 0)]).toEqual([table, true]);
	}
});

test("a backup restored to an empty app equals the original, in every table and in list order", () =>
	holdsFor(life, async ({ taskSkips, moodDrafts, ...rows }) => {
		const original = contents(fileOf(rows));
		for (const row of original.reminders) row.notificationIds = "[]";
		original.settings[0].changedAt = 0;
		expect((await restore(fileOf(rows), EMPTY_APP)).rows).toEqual(original);
	}));

test("whatever two databases hold, a restore goes through, keeps every entry and doubles nothing that there is one of", () =>
	holdsFor(life, life, async (theirs, ours) => {
		const { file, rows } = await restore(fileOf(theirs), fileOf(ours));
		const idsOf = (list) => list.map(({ id }) => id);

		for (const side of [theirs, ours].map((each) => contents(fileOf(each)))) {
			for (const table of ["moodEntries", "waterEntries", "activityEntries"]) {
				expect(idsOf(rows[table])).toEqual(expect.arrayContaining(idsOf(side[table])));
			}
		}
		const { reminders, ...clashes } = CLASHES;
		for (const clash of Object.values(clashes)) expect([clash, select(file, clash)]).toEqual([clash, []]);
		expect(select(file, "PRAGMA foreign_key_check")).toEqual([]);
	}));

test("a past day that only one side has entries for keeps the goals that it had there", () =>
	holdsFor(life, life, async (theirs, ours) => {
		const GOALS = { sleep: "sleepGoalH", water: "waterGoalMl", activity: "activityGoalMin", weight: "targetKg" };
		const goalsByDay = (rows) =>
			Object.entries(GOALS).flatMap(([metric, goal]) =>
				rows[`${metric}Entries`]
					.filter(({ date }) => date < TODAY)
					.map(
						({ date }) => `${date} ${goal} ${goalsOn({ ...rows.settings[0], pastGoals: rows.pastGoals }, date)[goal]}`,
					),
			);
		const { rows } = await restore(fileOf(theirs), fileOf(ours));
		expect([theirs, ours].flatMap((side) => goalsByDay(contents(fileOf(side))))).toEqual(
			expect.arrayContaining(goalsByDay(rows)),
		);
	}));
