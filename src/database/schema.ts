import { NewerFormatError } from "./failures";
import { MIGRATIONS } from "./migrations";

export type Handle = {
	exec: (sql: string) => Promise<void>;
	rows: <Row>(sql: string) => Promise<Row[]>;
	transaction: (work: () => Promise<void>) => Promise<void>;
};

function stepsFrom(version: number): string {
	return `${MIGRATIONS.slice(version).join("")} PRAGMA user_version = ${MIGRATIONS.length};`;
}

/** Brings a database to today's format. One that is newer or damaged is refused before anything is written. */
export async function prepareSchema({ exec, rows, transaction }: Handle): Promise<void> {
	// There is only this connection, and an exclusive lock lets WAL work without shared memory, as in a browser.
	await exec("PRAGMA locking_mode = EXCLUSIVE");
	const [header] = await rows<{ user_version: number }>("PRAGMA user_version");
	const version = header?.user_version ?? 0;
	if (version > MIGRATIONS.length) throw new NewerFormatError(`The database has format ${version}`);

	// Reading every page takes too long for each launch, but a migration must not write to a damaged file.
	const isBehind = version < MIGRATIONS.length;
	if (isBehind) {
		const [check] = await rows<{ quick_check: string }>("PRAGMA quick_check(1)");
		if (check?.quick_check !== "ok") throw new Error(`The database is malformed: ${check?.quick_check}`);
	}

	await exec(`
		PRAGMA journal_mode = WAL;
		PRAGMA synchronous = FULL;
		PRAGMA foreign_keys = ON;
		PRAGMA secure_delete = ON;
		PRAGMA temp_store = MEMORY;
	`);
	if (isBehind) await transaction(() => exec(stepsFrom(version)));
}

/** Drops every table, so that a later one cannot be forgotten, and builds the format anew with its built-in rows. */
export async function rebuildSchema({ exec, rows, transaction }: Handle): Promise<void> {
	const tables = await rows<{ name: string }>(
		"SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid DESC",
	);
	const drops = tables.map(({ name }) => `DROP TABLE ${name};`).join("");
	await transaction(() => exec(drops + stepsFrom(0)));
}
