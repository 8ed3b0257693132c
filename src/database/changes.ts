import { reportFault } from "@/utils/faults";
import { createQueue } from "@/utils/queue";
import { withConnection } from "./connection";
import { inTransaction, type SqlValue } from "./handle";

/** One statement of a write, with the table that it changes. */
export type Change = { table: string; sql: string; params: SqlValue[] };

type Changes = Change | readonly Change[];

export type HasChanged = (table: string) => boolean;

type Listener = (hasChanged: HasChanged) => Promise<void> | void;

const listeners = new Set<Listener>();

export function onCommit(listener: Listener): () => void {
	listeners.add(listener);
	return () => listeners.delete(listener);
}

/** The write is on disk by now, so a listener's failure is never the write's. */
export async function announce(hasChanged: HasChanged): Promise<void> {
	// One after another, so that the screens, which listen first, never wait for the others' reads.
	for (const listener of [...listeners]) await (async () => listener(hasChanged))().catch(reportFault);
}

/** Runs a job with no other write between its start and its end. */
export const betweenWrites = createQueue();

function write(changes: readonly Change[], onProgress: Options["onProgress"]): Promise<void> {
	return withConnection((connection) => {
		const runAll = async (): Promise<void> => {
			for (const [index, { sql, params }] of changes.entries()) {
				await connection.rows(sql, params);
				onProgress?.((index + 1) / changes.length);
			}
		};
		return changes.length > 1 ? inTransaction(connection, runAll) : runAll();
	});
}

/** What a planner gives when its caller needs to know what it found or decided. */
type Planned<Result> = { changes: Changes; result: Result };

type Options = { quiet?: boolean; onProgress?: (fraction: number) => void };

/**
 * Writes all the changes or none, and resolves once they are on disk and their readers have reloaded.
 * Changes that depend on what is stored are given by a planner: no other write comes between its reads and them.
 * A `quiet` write tells no listener.
 */
export function commit<Result>(planner: () => Promise<Planned<Result>>, options?: Options): Promise<Result>;
export function commit(plan: Changes | (() => Promise<Changes>), options?: Options): Promise<void>;
export async function commit(
	plan: Changes | (() => Promise<Changes | Planned<unknown>>),
	{ quiet, onProgress }: Options = {},
): Promise<unknown> {
	let tried: readonly Change[] = [];
	try {
		return await betweenWrites(async () => {
			const planned = typeof plan === "function" ? await plan() : plan;
			const { changes, result } = "changes" in planned ? planned : { changes: planned, result: undefined };
			tried = [changes].flat();
			if (tried.length > 0) await write(tried, onProgress);
			return result;
		});
	} finally {
		// A write can fail after its commit, so the screens read what is there either way.
		if (!quiet && tried.length > 0) await announce((table) => tried.some((change) => change.table === table));
	}
}
