import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { bundleForNode } from "../support/bundleForNode";
import { dump, scratchFolder, writeDatabase } from "../support/databaseFile";
import { TODAY } from "../support/rows";
import { sampleLife } from "../support/sampleLife";

const folder = scratchFolder();
const [restorer, backup, phone] = ["restorer.js", "backup.db", "phone.db"].map((name) => path.join(folder, name));

function contentsOf(file) {
	const database = new DatabaseSync(file);
	const contents = { verdict: database.prepare("PRAGMA integrity_check").get().integrity_check, ...dump(database) };
	database.close();
	return contents;
}

function restoreUntil(statement) {
	const file = path.join(fs.mkdtempSync(path.join(folder, "run")), "organizer.db");
	fs.copyFileSync(phone, file);
	const { signal } = spawnSync(process.execPath, ["--no-warnings", restorer, file, backup, statement], {
		stdio: "inherit",
		env: { ...process.env, TMPDIR: folder },
	});
	return { signal, contents: contentsOf(file) };
}

jest.useRealTimers();
beforeAll(async () => {
	await bundleForNode("tests/project/crashingRestorer.js", restorer);
	writeDatabase(backup, { ...sampleLife(TODAY, 100), settings: [{ id: "settings", waterGoalMl: 3000 }] });
	writeDatabase(phone, sampleLife(TODAY, 3, 2));
});
afterAll(() => fs.rmSync(folder, { recursive: true }));

test.each(["2", "3", "8", "13", "18", "23", "28", "COMMIT"])(
	"killed before %s, a restore has changed nothing",
	(statement) => expect(restoreUntil(statement)).toEqual({ signal: "SIGKILL", contents: contentsOf(phone) }),
);

test("killed just after its commit, a restore is whole", () => {
	const { contents } = restoreUntil("no statement");
	expect(contents.sleepEntries).toHaveLength(100);
	expect(restoreUntil("DETACH")).toEqual({ signal: "SIGKILL", contents });
});
