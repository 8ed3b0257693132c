import { spawn } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { MIGRATIONS } from "@/database/migrations";
import { bundleForNode } from "../support/bundleForNode";
import { scratchFolder, writeDatabase } from "../support/databaseFile";
import { fc } from "../support/property";
import { TODAY } from "../support/rows";
import { sampleLife } from "../support/sampleLife";

const KILLS = Number(process.env.KILLS ?? 8);
const folder = scratchFolder();
const writer = path.join(folder, "writer.js");

jest.useRealTimers();
beforeAll(() => bundleForNode("tests/project/crashingWriter.js", writer));
afterAll(() => fs.rmSync(folder, { recursive: true }));

/** Kills the writer some microseconds after it prints `cue`, unless it kills itself first, and gives all that it printed. */
function killAfter(args, cue, microseconds) {
	const child = spawn(process.execPath, ["--no-warnings", writer, ...args], { stdio: ["ignore", "pipe", "inherit"] });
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

const SCHEMA = "SELECT sql FROM sqlite_schema ORDER BY name";

test(`killed ${KILLS} times in migrations and writes, the database reopens whole with every saved write`, async () => {
	const delays = fc.sample(fc.noBias(fc.integer({ min: 0, max: 20_000 })), KILLS);
	const life = sampleLife(TODAY, 200);
	const current = path.join(fs.mkdtempSync(path.join(folder, "current")), "organizer.db");
	writeDatabase(current, {});
	const schemas = { [MIGRATIONS.length]: inspect(current, (column) => column(SCHEMA)) };
	let file;
	let saved;

	for (const [run, delay] of delays.entries()) {
		// Each file is killed as it migrates from the released format and then as it writes: first on the very brink of a
		// commit, then at any moment.
		const [isMigrating, isOnBrink] = [run % 4 < 2, run % 2 === 0];
		if (run % 4 === 0) {
			file = path.join(fs.mkdtempSync(path.join(folder, "run")), "organizer.db");
			saved = [];
			writeDatabase(file, life, 3);
			schemas[3] = inspect(file, (column) => column(SCHEMA));
		}

		const cue = isOnBrink ? "never" : isMigrating ? "migrating" : "saved";
		const { signal, lines } = await killAfter([file, run, isOnBrink ? (isMigrating ? 0 : 5) : -1], cue, delay);
		saved.push(...lines.filter((line) => line.startsWith("saved")).map((line) => line.split(" ")[1]));
		expect(signal).toBe("SIGKILL");

		inspect(file, (column) => {
			expect(column("PRAGMA integrity_check")).toEqual(["ok"]);
			expect(column(SCHEMA)).toEqual(schemas[column("PRAGMA user_version")[0]]);
			expect(column("SELECT count(*) FROM tasks")).toEqual([life.tasks.length]);

			// Each write is ten moods and the day's weight: all of it is there or none, and every saved one is.
			const moodIds = column("SELECT id FROM moodEntries WHERE length(note) = 1900 ORDER BY rowid");
			const writes = [...new Set(moodIds.map((id) => id.slice(0, -2)))];
			expect(moodIds).toHaveLength(writes.length * 10);
			expect(writes).toEqual(expect.arrayContaining(saved));
			expect(column(`SELECT id FROM weightEntries WHERE date = '${TODAY}'`)).toEqual([
				writes.at(-1) ?? expect.any(String),
			]);
		});
	}
}, 900_000);
