import fs from "node:fs";
import path from "node:path";
import { MIGRATIONS } from "@/database/migrations";
import { inSettings, restoreFrom } from "../support/backupFiles";
import { changed } from "../support/generatedLives";
import { tapAll } from "../support/journey";

const JUNK = [
	"",
	"now",
	"12",
	"-1",
	"1e300",
	"[[1]]",
	"[null]",
	"[11]",
	'{"a":{}}',
	'"text"',
	"{",
	"2027-13-45",
	"0000-01-01",
	"9999-12-31",
	"24:00",
	"2027-01-06 09:00 -03:00",
	"2027-01-06T24:00:00Z",
	"1 week 9",
	0,
	-1,
	2.5,
	8e15,
	null,
	new Uint8Array([255, 0]),
];

const fixture = fs.readFileSync(path.join(__dirname, "../fixtures/format-8.sql"), "utf8");

/** The fixture in tables without constraints, with a copy of a row for each piece of junk in each of its columns. */
function spoiled(format) {
	return changed(undefined, (database) => {
		database.exec(
			`${fixture} PRAGMA foreign_keys = OFF; ${MIGRATIONS.slice(8, format).join("")} PRAGMA user_version = ${format};`,
		);
		const all = (sql) => database.prepare(sql).all();

		for (const { name: table } of all("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
			const columns = all(`PRAGMA table_info(${table})`).map(({ name }) => name);
			const rows = all(`SELECT ${columns} FROM ${table}`);
			database.exec(`DROP TABLE ${table}; CREATE TABLE ${table} (${columns})`);
			const insert = database.prepare(`INSERT INTO ${table} VALUES (${columns.map(() => "?")})`);
			const copies = columns.flatMap((column) =>
				JUNK.flatMap((junk, index) =>
					rows
						.slice(index % rows.length)
						.slice(0, 1)
						.map((row) => ({ ...row, id: crypto.randomUUID(), [column]: junk })),
				),
			);
			for (const row of [...copies, ...rows]) insert.run(...Object.values(row));
		}
	});
}

test.each([8, MIGRATIONS.length])(
	"with junk in every column of a backup of format %s, every tab still opens",
	async (format) => {
		const user = await inSettings();
		await restoreFrom(user, spoiled(format));
		await user.sees("backup-outcome", /Restored.*can't be read/);
		await user.restart();
		await tapAll(
			user,
			"summary-card",
			"back",
			"tab-plan",
			"filter-done",
			"plan-calendar",
			"plan-goals",
			"tab-health",
			"open-mood-history",
		);
		await tapAll(
			user,
			"mood-view-notes",
			"mood-view-patterns",
			"back",
			"tab-fasting",
			"open-history",
			"back",
			"tab-reminders",
			"reminder-row",
		);
		await user.misses("failure");
	},
	300_000,
);
