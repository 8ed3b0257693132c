// Stands in for expo-sqlite's native module with real SQLite, under the library's real JavaScript.
const fs = require("node:fs");
const { DatabaseSync } = require("node:sqlite");

const sqlite = {
	/** The file that the app opens. */
	file: ":memory:",
	/** The app's open connection. */
	database: undefined,
	/** Called with each statement before it runs. It may throw. */
	beforeStatement: undefined,
	/** How long each statement takes, for a slow phone. */
	delayMs: 0,
};

class NativeDatabase {
	async initAsync() {
		sqlite.database = this.database = new DatabaseSync(sqlite.file, { enableForeignKeyConstraints: false });
	}
	async execAsync(sql) {
		sqlite.beforeStatement?.(sql, []);
		this.database.exec(sql);
	}
	async prepareAsync(native, sql) {
		native.statement = this.database.prepare(sql);
	}
	async closeAsync() {
		if (this.database.isOpen) this.database.close();
	}
}

// As on iOS, a NUL ends a string.
const asOnIos = (value) => (typeof value === "string" ? value.split("\0")[0] : value);

class NativeStatement {
	async runAsync(_database, params) {
		const sql = this.statement.sourceSQL;
		const values = Object.values(params).map(asOnIos);
		if (sqlite.delayMs) await new Promise((resolve) => setTimeout(resolve, sqlite.delayMs));
		sqlite.beforeStatement?.(sql, values);
		const rows = this.statement.all(...bindings(sql, values));
		this.columns = Object.keys(rows[0] ?? {});
		[this.first = [], ...this.rest] = rows.map(Object.values);
		return { firstRowValues: this.first };
	}
	async getAllAsync() {
		return this.rest;
	}
	async getColumnNamesAsync() {
		return this.columns;
	}
}

/** node:sqlite takes numbered parameters by name, and refuses those that a statement does not use. */
function bindings(sql, values) {
	const numbered = sql.match(/\?\d/g);
	return numbered ? [Object.fromEntries(numbered.map((name) => [name, values[name[1] - 1]]))] : values;
}

module.exports = {
	__esModule: true,
	default: {
		NativeDatabase,
		NativeStatement,
		defaultDatabaseDirectory: "/Documents/SQLite",
		async ensureDatabasePathExistsAsync() {},
		async deleteDatabaseAsync() {
			sqlite.beforeStatement?.("DELETE the file", []);
			for (const ending of ["", "-wal", "-shm", "-journal"]) fs.rmSync(sqlite.file + ending, { force: true });
		},
	},
	sqlite,
	bindings,
};
