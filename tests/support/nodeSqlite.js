// Stands in for expo-sqlite's native module with real SQLite, under the library's real JavaScript.
const fs = require("node:fs");
const path = require("node:path");
const { setImmediate } = require("node:timers");
const { bytesOf, copyInto, openFile, openScratch } = require("./scratchDatabases");

const sqlite = {
	/** The file that the app opens. */
	file: ":memory:",
	/** The app's open connection. */
	database: undefined,
	/** Called with each statement before it runs. It may throw. */
	beforeStatement: undefined,
	/** Called with each database and its name as it is opened. */
	onOpen: undefined,
	/** How long each call takes on the test's clock. */
	callMs: 0,
	/** How much longer each statement takes, for a slow phone. */
	delayMs: 0,
	/** Goes up as each call starts and as it is carried out, so a test can wait until the database is at rest. */
	activity: 0,
};

/** On iOS every call crosses to another thread. One that answered at once would hide races. */
async function crossing() {
	sqlite.activity++;
	await new Promise((resolve) => (sqlite.callMs ? setTimeout(resolve, sqlite.callMs) : setImmediate(resolve)));
	sqlite.activity++;
}

const FOLDER = "/Documents/SQLite";
const LIVE = "organizer.db";

/** Where a file of the database's folder really is: all their names start with the live one's. */
const realPath = (name) => sqlite.file + (name.startsWith(LIVE) ? name.slice(LIVE.length) : `+${name}`);

function folderNames() {
	const start = path.basename(sqlite.file);
	return fs
		.readdirSync(path.dirname(sqlite.file))
		.filter((name) => name.startsWith(start))
		.map((name) => name.slice(start.length))
		.map((rest) => (rest.startsWith("+") ? rest.slice(1) : LIVE + rest));
}

class NativeDatabase {
	constructor(file, _options, bytes) {
		Object.assign(this, { name: path.basename(file), bytes });
	}
	async initAsync() {
		await crossing();
		// As on a phone. Node's own defaults would turn keys on, and quietly refuse unsafe pragmas.
		const options = { enableForeignKeyConstraints: false, defensive: false };
		this.database =
			this.name === ":memory:" ? openScratch(this.bytes, options) : openFile(realPath(this.name), options);
		if (this.name === LIVE) sqlite.database = this.database;
		sqlite.onOpen?.(this.database, this.name);
	}
	async serializeAsync() {
		await crossing();
		return bytesOf(this.database);
	}
	async execAsync(sql) {
		await crossing();
		sqlite.beforeStatement?.(sql, []);
		this.database.exec(sql);
	}
	async prepareAsync(native, sql) {
		await crossing();
		native.statement = this.database.prepare(sql);
	}
	async closeAsync() {
		await crossing();
		if (this.database.isOpen !== false) this.database.close();
	}
}

// As on iOS, a NUL ends a string.
const asOnIos = (value) => (typeof value === "string" ? value.split("\0")[0] : value);

class NativeStatement {
	async runAsync(_database, params) {
		await crossing();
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
		await crossing();
		return this.rest;
	}
	async getColumnNamesAsync() {
		await crossing();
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
		defaultDatabaseDirectory: FOLDER,
		async ensureDatabasePathExistsAsync() {},
		async backupDatabaseAsync(target, schema, source) {
			await crossing();
			copyInto(target.database, schema, source.database);
		},
		async deleteDatabaseAsync(file) {
			await crossing();
			const real = realPath(path.basename(file));
			if (!fs.existsSync(real)) throw new Error(`Database ${file} not found`);
			sqlite.beforeStatement?.("DELETE the file", []);
			for (const ending of ["", "-wal", "-shm", "-journal"]) fs.rmSync(real + ending, { force: true });
		},
	},
	sqlite,
	bindings,
	sqliteFolder: { path: FOLDER, realPath, names: folderNames },
};
