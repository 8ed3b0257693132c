// Runs the app's own storage code until it is killed, and prints each write once it is reported as saved.
import fs from "node:fs";
import { commit, openDatabase, replacingDay } from "@/database";
import { keepMoodDraft, saveMood } from "@/screens/modules/Mood/database";
import { weightTable } from "@/screens/modules/Weight/database";
import { sqlite } from "../support/nodeSqlite";
import { mood, TODAY } from "../support/rows";

const [file, run] = process.argv.slice(2);
const report = (line) => fs.writeSync(1, `${line}\n`);

async function writeUntilKilled() {
	sqlite.file = file;
	sqlite.beforeStatement = (sql) => sql.includes("CREATE TABLE") && report("migrating");
	await openDatabase();
	report("writing");
	for (let count = 0; count < 20_000; count++) {
		const id = `${run}-${count}`;
		await keepMoodDraft(id, { id });
		await saveMood({ id, ...mood(TODAY, 3, id.padEnd(1900, ".")) });
		report(`moodEntries ${id}`);
		await commit(replacingDay(weightTable, { id, date: TODAY, kg: 70 }));
		report(`weightEntries ${id}`);
	}
}

writeUntilKilled();
