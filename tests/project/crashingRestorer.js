// Restores a backup with the app's own code, and kills itself before a statement of the merge, given by its text or as the nth write.
import fs from "node:fs";
import { openDatabase } from "@/database";
import { addBackup } from "@/screens/backup/restore/addBackup";
import { readBackup } from "@/screens/backup/restore/readBackup";
import { sqlite } from "../support/nodeSqlite";
import { stamp, TODAY } from "../support/rows";

const [file, backupFile, fatalStatement] = process.argv.slice(2);
let writes = 0;
const ignore = () => {};

async function restoreUntilKilled() {
	sqlite.file = file;
	await openDatabase();
	const { rows } = await readBackup(fs.readFileSync(backupFile), ignore);
	sqlite.beforeStatement = (sql) => {
		// A cache this small spills the open transaction into the file, as a long life's would.
		if (sql === "BEGIN") sqlite.database.exec("PRAGMA cache_size = 5");
		if (/INTO main|FROM main\.\w+ WHERE id IN .* RETURNING/.test(sql)) writes++;
		if ((Number.isNaN(Number(fatalStatement)) && sql.includes(fatalStatement)) || String(writes) === fatalStatement)
			process.kill(process.pid, "SIGKILL");
	};
	await addBackup(rows, { now: stamp(TODAY, "14:00"), switches: {} }, ignore);
}

restoreUntilKilled();
