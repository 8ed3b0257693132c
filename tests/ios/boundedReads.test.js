import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { scratchFolder, writeDatabase } from "../support/databaseFile";
import { launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { bindings, sqlite } from "../support/nodeSqlite";
import { TODAY } from "../support/rows";
import { sampleLife } from "../support/sampleLife";
import { fullTourRecords, tour } from "../support/tour";

/** The statements whose work grows by more than a fifth from two years of records to eight. Both end in the same days. */
function growing(statements) {
	const folder = scratchFolder();
	const files = [2, 8].map((years) => {
		const file = path.join(folder, `${years}.db`);
		writeDatabase(file, sampleLife(TODAY, years * 365));
		return file;
	});
	const input = JSON.stringify({ files, statements });
	const steps = JSON.parse(
		execFileSync(process.execPath, ["tests/project/countSteps.js"], { input, encoding: "utf8" }),
	);
	fs.rmSync(folder, { recursive: true });
	return statements.filter((_, index) => steps[index][1] > steps[index][0] * 1.2);
}

test("no statement behind a screen does more work as the years add up", async () => {
	const user = await launch({ records: fullTourRecords() });
	const statements = new Set();
	sqlite.beforeStatement = (sql, values) => {
		if (!/^\s*(SELECT|WITH|UPDATE|DELETE FROM)/.test(sql)) return;
		const explained = sqlite.database.prepare(`EXPLAIN QUERY PLAN ${sql}`);
		explained.all(...bindings(sql, values));
		statements.add(explained.expandedSQL.replace("EXPLAIN QUERY PLAN ", ""));
	};
	await user.restart();
	await tapAll(user, "tab-fasting", "open-history", "fast-row");
	await saveWith(user, { "start-time": "19:00" });
	await tapAll(user, "back", "tab-plan", "filter-upcoming", "filter-undated", "filter-done", "filter-today");
	await tapAll(user, "tab-today", "open-settings");
	await saveWith(user, { waterGoalMl: "2500" });
	await tour(user, () => {});

	// A search has to read every text. The benchmark times it.
	const seen = [...statements].filter((sql) => !/INDEXED BY moodNotes|json_array\(place, series/.test(sql));
	expect(seen.some((sql) => /endRank > julianday/.test(sql))).toBe(true);
	expect(seen.length).toBeGreaterThan(40);

	const wholeHistory = `SELECT count(score) FROM moodEntries WHERE date < '${TODAY}'`;
	const unindexedSort = `SELECT id FROM tasks WHERE dueDate < '${TODAY}' ORDER BY title LIMIT 5`;
	expect(growing([wholeHistory, unindexedSort, ...seen])).toEqual([wholeHistory, unindexedSort]);
});
