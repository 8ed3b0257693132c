import { announce, betweenWrites } from "@/database";
import { withConnection, type Connection } from "@/database/connection";
import { reportFault } from "@/utils/faults";
import type { OnProgress, Restored } from "../types";
import { merge, type Phone } from "./merge";

/** Merges a backup into the live database, and resolves once every screen has followed. */
export async function addBackup(backup: Connection, phone: Phone, onProgress: OnProgress): Promise<Restored> {
	async function mergeInto(live: Connection): Promise<Restored> {
		// A rollback journal is as safe, and writes each new page once, where the log would write and store it twice.
		await live.exec("PRAGMA main.journal_mode = TRUNCATE");
		return merge(backup, live, phone, onProgress).finally(() =>
			live.exec("PRAGMA main.journal_mode = WAL").catch(reportFault),
		);
	}
	const restored = await betweenWrites(() => withConnection(mergeInto));
	await announce(() => true);
	return restored;
}
