import { betweenWrites, eraseDatabase } from "@/database";
import { eraseSetAside, eraseTemporaryCopies } from "@/database/otherFiles";
import { withDeadline } from "@/utils/deadline";
import { reportFault } from "@/utils/faults";
import { forgetChoices, remember } from "./preferences";

/** Traces outside the database. */
export type Leftover = "choices" | "notifications" | "files";

const cleaners = new Map<Leftover, () => Promise<void>>([
	["choices", forgetChoices],
	["files", eraseTemporaryCopies],
]);

/** A cleaner may also run at a later launch, so it must do no harm to records made since. */
export function onWipe(leftover: Leftover, clean: () => Promise<void>): () => void {
	cleaners.set(leftover, clean);
	return () => cleaners.delete(leftover);
}

/** Gives what is still left. Until that is nothing, each launch tries again. */
export async function clearLeftovers(): Promise<Leftover[]> {
	const left: Leftover[] = [];
	await Promise.all(
		[...cleaners].map(([leftover, clean]) =>
			withDeadline(clean()).catch((error: unknown) => {
				reportFault(error);
				left.push(leftover);
			}),
		),
	);
	if (left.length === 0) await remember("isWiping", null);
	return left;
}

/** "Delete all data", which the relaunch after it finishes. If it fails, the records are all still there. */
export async function wipeRecords(): Promise<void> {
	await remember("isWiping", "yes");
	await betweenWrites(() => eraseSetAside().then(eraseDatabase)).catch(async (error: unknown) => {
		await remember("isWiping", null);
		throw error;
	});
}
