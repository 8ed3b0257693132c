// Restores a backup with the app's own code, and kills itself before the given statement of the merge.
import fs from "node:fs";
import { openDatabase } from "@/database";
import { addBackup } from "@/screens/backup/restore/addBackup";
import { readBackup } from "@/screens/backup/restore/readBackup";
import { sqlite } from "../support/nodeSqlite";
import { TODAY } from "../support/rows";

const [file, backupFile, fatalStatement] = process.argv.slice(2);
const ignore = () => {};

async function restoreUntilKilled() {
	sqlite.file = file;
	await openDatabase();
	const backup = await readBackup(fs.readFileSync(backupFile), ignore);
	sqlite.beforeStatement = (sql) => {
		// A cache this small spills the open transaction into the file, as a long life's would.
		if (sql === "BEGIN") sqlite.database.exec("PRAGMA cache_size = 5");
		if (sql.includes(fatalStatement)) process.kill(process.pid, "SIGKILL");
	};
	await addBackup(backup, { today: TODAY, changedSettings: [], tags: [] }, ignore);
}

restoreUntilKilled();
