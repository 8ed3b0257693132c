import { spawn } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { build } from "esbuild";
import { MIGRATIONS } from "@/database/migrations";
import { scratchFolder } from "../support/databaseFile";
import { fc } from "../support/property";

const KILLS = Number(process.env.KILLS ?? 8);
const folder = scratchFolder();
const writer = path.join(folder, "writer.js");

/** Only the native modules are replaced: the library's JavaScript and the app's code are the real ones. */
const nativeStandIns = {
	name: "native stand-ins",
	setup({ onResolve, onLoad }) {
		onResolve({ filter: /\/ExpoSQLite$/ }, () => ({ path: path.resolve("tests/support/nodeSqlite.js") }));
		onResolve({ filter: /^(react-native|expo|expo-asset|expo-crypto)$|SQLiteDevToolsClient$/ }, () => ({
			path: "none",
			namespace: "empty",
		}));
		onLoad({ filter: /./, namespace: "empty" }, () => ({
			contents: "module.exports = { registerDatabaseForDevToolsAsync() {} }",
		}));
	},
};

jest.useRealTimers();
beforeAll(() =>
	build({
		entryPoints: ["tests/project/crashingWriter.js"],
		outfile: writer,
		bundle: true,
		platform: "node",
		plugins: [nativeStandIns],
		logLevel: "error",
	}),
);
afterAll(() => fs.rmSync(folder, { recursive: true }));

/** Kills the writer some microseconds after it prints `cue`, and gives all that it printed. */
function killAfter(file, run, cue, microseconds) {
	const child = spawn(process.execPath, ["--no-warnings", writer, file, run], { stdio: ["ignore", "pipe", "inherit"] });
	let output = "";
	child.stdout.on("data", (chunk) => {
		output += chunk;
		if (child.killed || !output.includes(cue)) return;
		Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, microseconds / 1000);
		child.kill("SIGKILL");
	});
	return new Promise((resolve) =>
		child.on("close", (_, signal) => resolve({ signal, lines: output.trim().split("\n") })),
	);
}

/** Reads a copy, so that the app itself is the one to recover the killed file. */
function inspect(file, read) {
	const copy = path.join(folder, "copy");
	fs.rmSync(copy, { recursive: true, force: true });
	fs.cpSync(path.dirname(file), copy, { recursive: true });
	const database = new DatabaseSync(path.join(copy, path.basename(file)));
	const result = read((sql) =>
		database
			.prepare(sql)
			.all()
			.map((row) => Object.values(row)[0]),
	);
	database.close();
	return result;
}

test(`killed ${KILLS} times in migrations and writes, the database reopens whole with every saved write`, async () => {
	const delays = fc.sample(fc.noBias(fc.integer({ min: 0, max: 4000 })), KILLS);
	let file;
	let saved;
	for (const [run, delay] of delays.entries()) {
		// Each file is killed once while it migrates, from empty or from an earlier format, then three times as it writes.
		const isMigrating = run % 4 === 0;
		const startVersion = (run / 4) % MIGRATIONS.length;
		if (isMigrating) {
			file = path.join(fs.mkdtempSync(path.join(folder, "run")), "organizer.db");
			saved = [];
			const database = new DatabaseSync(file);
			database.exec(`${MIGRATIONS.slice(0, startVersion).join("")} PRAGMA user_version = ${startVersion}`);
			database.close();
		}

		const { signal, lines } = await killAfter(
			file,
			String(run),
			isMigrating ? "migrating" : "weightEntries",
			isMigrating ? delay : delay * 20,
		);
		saved.push(...lines.filter((line) => line.startsWith("moodEntries")).map((line) => line.split(" ")[1]));
		expect(signal).toBe("SIGKILL");

		inspect(file, (column) => {
			expect(column("PRAGMA integrity_check")).toEqual(["ok"]);
			const [version] = column("PRAGMA user_version");
			expect([isMigrating && startVersion, MIGRATIONS.length]).toContain(version);
			expect(column("SELECT name FROM sqlite_schema WHERE type = 'table'")).toHaveLength(
				MIGRATIONS.slice(0, version).join("").split("CREATE TABLE").length - 1,
			);
			if (isMigrating) return;

			expect(column("SELECT id FROM moodEntries WHERE length(note) = 1900")).toEqual(expect.arrayContaining(saved));
			// A mood and its draft, or a weight and the one it replaces, change together or not at all.
			expect(column("SELECT id FROM moodEntries WHERE id IN (SELECT id FROM moodDrafts)")).toEqual([]);
			const last = Number(lines.findLast((line) => line.startsWith("weightEntries")).split("-")[1]);
			expect([[`${run}-${last}`], [`${run}-${last + 1}`]]).toContainEqual(column("SELECT id FROM weightEntries"));
		});
	}
}, 900_000);
