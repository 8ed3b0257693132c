// Prints how many steps the preview's own SQLite takes for each statement on each database. Node's cannot count them.
const fs = require("node:fs");
const loadSqlite = require("../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.js");

const [ROW, DONE, VM_STEPS] = [100, 101, 4];
const { files, statements } = JSON.parse(fs.readFileSync(0, "utf8"));
const wasmBinary = fs.readFileSync(require.resolve("../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.wasm"));

async function main() {
	const instantiateWasm = (imports, done) =>
		WebAssembly.instantiate(wasmBinary, imports).then(({ instance }) => done(instance));
	const sqlite = await loadSqlite({ instantiateWasm });
	const { ccall, getValue, _sqlite3_malloc: allocate } = sqlite;
	const call = (name, ...args) =>
		ccall(
			`sqlite3_${name}`,
			"number",
			args.map((arg) => typeof arg),
			args,
		);
	const result = allocate(4);

	function open(file) {
		const bytes = fs.readFileSync(file);
		const memory = allocate(bytes.length * 2);
		sqlite.HEAPU8.set(bytes, memory);
		call("open_v2", ":memory:", result, 6, 0);
		const database = getValue(result, "*");
		call("deserialize", database, "main", memory, bytes.length, 0, bytes.length * 2, 0, 0);
		return database;
	}

	function stepsOf(database, sql) {
		call("prepare_v2", database, sql, -1, result, 0);
		const statement = getValue(result, "*");
		let code;
		while ((code = call("step", statement)) === ROW);
		if (code !== DONE) throw new Error(`Code ${code}: ${sql}`);
		const steps = call("stmt_status", statement, VM_STEPS, 0);
		call("finalize", statement);
		return steps;
	}

	const databases = files.map(open);
	console.log(JSON.stringify(statements.map((sql) => databases.map((database) => stepsOf(database, sql)))));
}

main();
