import { withConnection, type SqlValue } from "./connection";
import { rebuildSchema } from "./schema";

/** One statement of a write, with the table that it changes. */
export type Change = { table: string; sql: string; params: SqlValue[] };

type Listener = (hasChanged: (table: string) => boolean) => Promise<void> | void;

const listeners = new Set<Listener>();

export function onCommit(listener: Listener): () => void {
	listeners.add(listener);
	return () => listeners.delete(listener);
}

// The write is on disk by now, so a listener's failure must not be reported as the write's.
async function announce(hasChanged: (table: string) => boolean): Promise<void> {
	await Promise.allSettled([...listeners].map((listener) => listener(hasChanged)));
}

/** Writes all the changes or none, and resolves once they are on disk and their readers have reloaded. */
export async function commit(...changes: Change[]): Promise<void> {
	await withConnection(({ rows, transaction }) => {
		const runAll = async (): Promise<void> => {
			for (const { sql, params } of changes) await rows(sql, params);
		};
		return changes.length === 1 ? runAll() : transaction(runAll);
	});
	await announce((table) => changes.some((change) => change.table === table));
}

const wipeListeners = new Set<() => Promise<void>>();

/** For traces outside the database. It is told after the listeners of `onCommit`. */
export function onWipe(listener: () => Promise<void>): () => void {
	wipeListeners.add(listener);
	return () => wipeListeners.delete(listener);
}

export async function wipeDatabase(): Promise<void> {
	await withConnection(rebuildSchema);
	await announce(() => true);
	await Promise.allSettled([...wipeListeners].map((listener) => listener()));
	// Deleted text stays in the write-ahead log until that is emptied.
	await withConnection(({ exec }) => exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);"));
}
