// Node 22 cannot serialize a database, so what would be in memory is in a scratch file.
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { DatabaseSync } = require("node:sqlite");

const pathsOf = new WeakMap();
let folder;
let count = 0;

function scratchFile(bytes = "") {
	folder ??= fs.mkdtempSync(path.join(os.tmpdir(), "routine-test-"));
	const file = path.join(folder, `${++count}.db`);
	fs.writeFileSync(file, bytes);
	return file;
}

function openFile(file, options = {}) {
	const database = new DatabaseSync(file, options);
	pathsOf.set(database, file);
	return database;
}

/** Nothing has to outlive a test, so nothing waits for the disk. */
const unsynced = (schema) => `PRAGMA ${schema}.journal_mode = MEMORY; PRAGMA ${schema}.synchronous = OFF;`;

function openScratch(bytes, options) {
	// As in memory, where a database that is marked for a write-ahead log cannot be read.
	if (bytes?.[18] === 2) throw new Error("unable to open database file");
	const database = openFile(scratchFile(bytes), options);
	database.exec(unsynced("main"));
	return database;
}

function bytesOf(database) {
	database.exec("PRAGMA main.wal_checkpoint");
	return new Uint8Array(fs.readFileSync(pathsOf.get(database)));
}

/** Puts a copy of `source` in the place of an attached database. */
function copyInto(target, schema, source) {
	target.exec(`DETACH ${schema}; ATTACH '${scratchFile(bytesOf(source))}' AS ${schema}; ${unsynced(schema)}`);
}

function removeScratch() {
	if (folder) fs.rmSync(folder, { recursive: true });
	folder = undefined;
}

module.exports = { bytesOf, copyInto, openFile, openScratch, removeScratch };
