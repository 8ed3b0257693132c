import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { MIGRATIONS } from "../../src/database/migrations";

export function scratchFolder() {
	return fs.mkdtempSync(path.join(os.tmpdir(), "routine-test-"));
}

/** Writes a database in today's format. `records` maps a table's name to its rows; ids are made where missing. */
export function writeDatabase(file, records) {
	const database = new DatabaseSync(file);
	database.exec(`BEGIN; ${MIGRATIONS.join("")} PRAGMA user_version = ${MIGRATIONS.length};`);
	for (const [table, rows] of Object.entries(records)) {
		for (const given of rows) {
			const row = { id: randomUUID(), ...given };
			const fields = Object.keys(row);
			database
				.prepare(
					`${table === "settings" ? "REPLACE" : "INSERT"} INTO ${table} (${fields}) VALUES (${fields.map(() => "?")})`,
				)
				.run(...Object.values(row));
		}
	}
	database.exec("COMMIT");
	database.close();
}

/** Every row of every table. */
export function dump(database) {
	const tables = database.prepare("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name").all();
	return JSON.parse(
		JSON.stringify(
			Object.fromEntries(tables.map(({ name }) => [name, database.prepare(`SELECT * FROM ${name} ORDER BY id`).all()])),
		),
	);
}
