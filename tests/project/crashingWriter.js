// Runs the app's own storage code until it is killed, and prints each write once it is reported as saved.
import fs from "node:fs";
import { commit, openDatabase } from "@/database";
import { moodTable } from "@/screens/modules/Mood/database";
import { weightTable } from "@/screens/modules/Weight/database";
import { sqlite } from "../support/nodeSqlite";
import { mood, TODAY } from "../support/rows";

const [file, run, commitsToLive] = process.argv.slice(2);
const report = (line) => fs.writeSync(1, `${line}\n`);

async function writeUntilKilled() {
	let commits = 0;
	sqlite.file = file;
	sqlite.beforeStatement = (sql) => {
		// So small a cache spills a transaction to the disk before its commit, as a large one does on a phone.
		if (sql === "BEGIN") sqlite.database.exec("PRAGMA cache_size = 1");
		if (sql === "COMMIT" && commits++ === Number(commitsToLive)) process.kill(process.pid, "SIGKILL");
		if (/CREATE (TABLE|INDEX)/.test(sql)) report("migrating");
	};
	await openDatabase();
	for (let count = 0; count < 20_000; count++) {
		const id = `${run}-${count}`;
		const moods = Array.from({ length: 10 }, (_, part) => ({
			id: `${id}-${part}`,
			tagIds: [],
			isTimeKnown: true,
			...mood(TODAY, 3, ".".repeat(1900)),
		}));
		await commit([
			weightTable.change("DELETE FROM weightEntries WHERE date = ?", TODAY),
			weightTable.put({ id, date: TODAY, kg: 70, units: "metric" }),
			...moods.map((entry) => moodTable.put(entry)),
		]);
		report(`saved ${id}`);
	}
}

writeUntilKilled();
