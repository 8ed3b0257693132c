import { withConnection } from "@/database/connection";
import { refuseDamage } from "@/database/schema";
import { standingAlone } from "./utils/header";

/** The database as one file. Serializing passes over pages that it cannot read, so they are checked first. */
export function snapshot(): Promise<Uint8Array<ArrayBuffer>> {
	return withConnection(async (connection) => {
		await refuseDamage(connection, "quick_check(1)");
		return standingAlone((await connection.database.serializeAsync()) as Uint8Array<ArrayBuffer>);
	});
}
