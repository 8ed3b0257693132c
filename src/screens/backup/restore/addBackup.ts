import { announce, betweenWrites } from "@/database";
import { withConnection, type Connection } from "@/database/connection";
import { reportFault } from "@/utils/faults";
import type { OnProgress, Report } from "../types";
import { merge, tryMerge } from "./merge";
import type { Choices } from "./plan";

export const tryBackup = (backup: Connection, choices: Choices): Promise<Report> =>
	withConnection((live) => tryMerge(backup, live, choices));

/** Merges a backup into the live database, and resolves once every screen has followed. */
export async function addBackup(backup: Connection, choices: Choices, onProgress: OnProgress): Promise<Report> {
	async function mergeInto(live: Connection): Promise<Report> {
		// A rollback journal is as safe, and writes each new page once, where the log would write and store it twice.
		await live.exec("PRAGMA main.journal_mode = TRUNCATE");
		return merge(backup, live, choices, onProgress).finally(() =>
			live.exec("PRAGMA main.journal_mode = WAL").catch(reportFault),
		);
	}
	const restored = await betweenWrites(() => withConnection(mergeInto));
	await announce(() => true);
	return restored;
}
