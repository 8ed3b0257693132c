import { announce, betweenWrites } from "@/database";
import { withConnection, type Connection } from "@/database/connection";
import { inBackground } from "@/utils/faults";
import type { OnProgress, Restored } from "../types";
import { merge, type Phone } from "./merge";

/** Merges a backup into the live database, and resolves once every screen has followed. */
export async function addBackup(backup: Connection, phone: Phone, onProgress: OnProgress): Promise<Restored> {
	try {
		const restored = await betweenWrites(() => withConnection((live) => merge(backup, live, phone, onProgress)));
		await announce(() => true);
		return restored;
	} finally {
		// The log has grown to the backup's size, also if the disk ran full, and would stay so.
		inBackground(withConnection(({ exec }) => exec("PRAGMA wal_checkpoint(TRUNCATE)")));
	}
}
