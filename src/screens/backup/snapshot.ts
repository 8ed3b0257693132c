import { openApart, withLiveFile } from "@/database/connection";
import { refuseDamage } from "@/database/schema";
import { markWithoutLog } from "./utils/header";

/** The database as one file. Serializing passes over pages that it cannot read, so the copy is checked. */
export function snapshot(): Promise<Uint8Array<ArrayBuffer>> {
	return withLiveFile(async ({ database }) => {
		const bytes = markWithoutLog((await database.serializeAsync()) as Uint8Array<ArrayBuffer>);
		const copy = await openApart(bytes);
		try {
			await copy.exec("PRAGMA ignore_check_constraints = ON");
			await refuseDamage(copy, "quick_check(1)");
		} finally {
			await copy.close();
		}
		return bytes;
	});
}
