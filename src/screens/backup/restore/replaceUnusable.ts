import { openApart, replaceDatabase, type Connection } from "@/database/connection";
import { eraseSpare, promoteSpare, spareFile } from "@/database/otherFiles";
import { prepareSchema } from "@/database/schema";
import type { Day } from "@/types/time";
import { reportFault } from "@/utils/faults";
import type { OnProgress, Restored } from "../types";
import { merge } from "./merge";

async function buildSpare(backup: Connection, today: Day, onProgress: OnProgress): Promise<Restored> {
	const spare = await openApart(spareFile());
	try {
		await prepareSchema(spare, false);
		return await merge(backup, spare, { today, changedSettings: [], tags: [] }, onProgress);
	} finally {
		await spare.close();
	}
}

/** Builds a whole database from the backup first, and only then sets the unusable one aside. A relaunch opens it. */
export async function replaceUnusable(backup: Connection, today: Day, onProgress: OnProgress): Promise<Restored> {
	await eraseSpare();
	const restored = await buildSpare(backup, today, onProgress).catch(async (error: unknown) => {
		await eraseSpare().catch(reportFault);
		throw error;
	});
	await replaceDatabase(promoteSpare);
	return restored;
}
