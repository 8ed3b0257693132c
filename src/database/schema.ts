import { DamagedError, NewerFormatError, OrphanError } from "./failures";
import { inTransaction, type Handle } from "./handle";
import { MIGRATIONS } from "./migrations";
import { CHANGE_STAMPS, stampEarlierRows } from "./migrations/changeStamps";
import { EVENT_WALL_TIMES, readEventsInTheirZones } from "./migrations/eventWallTimes";

/** `check` is a quick_check or an integrity_check. */
export async function refuseDamage({ rows }: Handle, check: string): Promise<void> {
	const [row = {}] = await rows<Record<string, string>>(`PRAGMA ${check}`);
	const [verdict] = Object.values(row);
	if (verdict !== "ok") throw new DamagedError(verdict);
}

export async function refuseOrphans({ rows }: Handle): Promise<void> {
	const [orphan] = await rows<{ table: string }>("PRAGMA main.foreign_key_check");
	if (orphan) throw new OrphanError(`A row of ${orphan.table} has lost its parent`);
}

/** SQLite's procedure for changing tables. With foreign keys on, rebuilding a parent would fail or delete its children. */
export async function migrate(handle: Handle, version: number): Promise<void> {
	const { exec } = handle;
	const steps = MIGRATIONS.slice(version);
	await exec("PRAGMA foreign_keys = OFF");
	await inTransaction(handle, async () => {
		await exec(`${steps.join("")} PRAGMA user_version = ${MIGRATIONS.length};`);
		if (steps.includes(EVENT_WALL_TIMES)) await readEventsInTheirZones(handle);
		if (steps.includes(CHANGE_STAMPS)) await stampEarlierRows(handle);
		await refuseOrphans(handle);
	});
}

/** There is only this connection, and an exclusive lock lets WAL work without shared memory, as in a browser. */
export const lockFile = ({ exec }: Handle): Promise<void> => exec("PRAGMA locking_mode = EXCLUSIVE");

/**
 * Brings a database to today's format. One that is newer or damaged is refused before anything is written.
 * Reading every page takes too long for each launch, so it is done before a migration and when `isSuspect`.
 */
export async function prepareSchema(handle: Handle, isSuspect: boolean): Promise<void> {
	const { exec, rows } = handle;
	await lockFile(handle);
	const [header] = await rows<{ user_version: number }>("PRAGMA user_version");
	const version = header?.user_version ?? 0;
	if (version > MIGRATIONS.length) throw new NewerFormatError(`The database has format ${version}`);

	const isBehind = version < MIGRATIONS.length;
	if (isSuspect || isBehind) await refuseDamage(handle, isSuspect ? "integrity_check(1)" : "quick_check(1)");

	// Large pages, which only a new file takes, speed up a backup and a restore. 250 of them keep the log to 4 MB.
	// Without fullfsync, iOS's sync can still be undone by a power cut.
	await exec(`
		PRAGMA page_size = 16384;
		PRAGMA journal_mode = WAL;
		PRAGMA wal_autocheckpoint = 250;
		PRAGMA synchronous = FULL;
		PRAGMA fullfsync = ON;
		PRAGMA secure_delete = ON;
		PRAGMA temp_store = MEMORY;
		PRAGMA foreign_keys = ON;
	`);
	if (isBehind) await migrate(handle, version).then(() => exec("PRAGMA foreign_keys = ON"));
}
