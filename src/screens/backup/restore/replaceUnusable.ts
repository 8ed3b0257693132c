import { openApart, replaceDatabase, type Connection } from "@/database/connection";
import { eraseSpare, promoteSpare, spareFile } from "@/database/otherFiles";
import { prepareSchema } from "@/database/schema";
import { reportFault } from "@/utils/faults";
import type { OnProgress, Report } from "../types";
import { merge, tryMerge } from "./merge";
import type { Choices } from "./plan";

async function onNewDatabase(
	file: string | undefined,
	work: (database: Connection) => Promise<Report>,
): Promise<Report> {
	const database = await openApart(file);
	try {
		await prepareSchema(database, false);
		return await work(database);
	} finally {
		await database.close();
	}
}

export const tryOnNew = (backup: Connection, choices: Choices): Promise<Report> =>
	onNewDatabase(undefined, (empty) => tryMerge(backup, empty, choices));

/** Builds a whole database from the backup first, and only then sets the unusable one aside. A relaunch opens it. */
export async function replaceUnusable(backup: Connection, choices: Choices, onProgress: OnProgress): Promise<Report> {
	await eraseSpare();
	const restored = await onNewDatabase(spareFile(), (spare) => merge(backup, spare, choices, onProgress)).catch(
		async (error: unknown) => {
			await eraseSpare().catch(reportFault);
			throw error;
		},
	);
	await replaceDatabase(promoteSpare);
	return restored;
}
