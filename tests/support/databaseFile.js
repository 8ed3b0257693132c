import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { MIGRATIONS } from "../../src/database/migrations";

export function scratchFolder() {
	return fs.mkdtempSync(path.join(os.tmpdir(), "routine-test-"));
}

/** Writes a database in a format, today's by default. `records` maps a table's name to its rows; ids are made where missing. */
export function writeDatabase(file, records, version = MIGRATIONS.length) {
	const database = new DatabaseSync(file);
	database.exec(`BEGIN; ${MIGRATIONS.slice(0, version).join("")} PRAGMA user_version = ${version};`);
	for (const [table, rows] of Object.entries(records)) {
		const columns = database
			.prepare("SELECT name FROM pragma_table_info(?)")
			.all(table)
			.map(({ name }) => name);
		// An earlier format lacks the later tables and columns.
		const isKept = (field) => version === MIGRATIONS.length || columns.includes(field);
		const inserts = new Map();
		for (const given of isKept("id") ? rows : []) {
			const row = { id: randomUUID(), ...given };
			const fields = Object.keys(row).filter(isKept);
			const sql = `${table === "settings" ? "REPLACE" : "INSERT"} INTO ${table} (${fields}) VALUES (${fields.map(() => "?")})`;
			if (!inserts.has(sql)) inserts.set(sql, database.prepare(sql));
			inserts.get(sql).run(...fields.map((field) => row[field]));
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

export function overwrite(file, position, length) {
	const bytes = fs.readFileSync(file);
	fs.writeFileSync(file, bytes.fill(0xab, position, position + length));
}

export function damageTable(file, table) {
	const database = new DatabaseSync(file);
	const { rootpage } = database.prepare("SELECT rootpage FROM sqlite_schema WHERE name = ?").get(table);
	database.close();
	overwrite(file, (rootpage - 1) * 4096, 4096);
}
