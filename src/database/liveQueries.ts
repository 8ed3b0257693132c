import { create } from "zustand";
import { reportFault } from "@/utils/faults";
import { createQueue } from "@/utils/queue";
import { keepEqualParts } from "@/utils/keepEqualParts";
import type { HasChanged } from "./changes";
import { untilReadable } from "./connection";
import type { Query } from "./query";

/** After a failed read, `value` is still the last one that this same query gave. */
type QueryResult = { value: unknown; failure?: { error: unknown } };

/** What the mounted screens show, by query key: the settings, today's data, the active fast. SQLite is the truth. */
export const useQueryResults = create<Partial<Record<string, QueryResult>>>(() => ({}));

const followed = new Map<string, { query: Query<unknown>; readers: number }>();
const inOrder = createQueue();
let isSettling = false;

async function resultOf({ key, load }: Query<unknown>): Promise<[string, QueryResult]> {
	const before = useQueryResults.getState()[key];
	try {
		const value = keepEqualParts(before?.value, await load());
		return [key, before && !before.failure && value === before.value ? before : { value }];
	} catch (error) {
		reportFault(error);
		return [key, { value: before?.value, failure: { error } }];
	}
}

// Results land together, so a screen draws once and never shows half of a change.
function reload(isWanted: (query: Query<unknown>) => boolean): Promise<void> {
	return inOrder(async () => {
		await untilReadable();
		const wanted = [...followed.values()].map(({ query }) => query).filter(isWanted);
		const loaded = await Promise.all(wanted.map(resultOf));
		if (loaded.length > 0) useQueryResults.setState(Object.fromEntries(loaded.filter(([key]) => followed.has(key))));
	});
}

export function reloadChanged(hasChanged: HasChanged): Promise<void> {
	return reload(({ tables }) => tables.some(hasChanged));
}

export function reloadFailed(): Promise<void> {
	return reload(({ key }) => useQueryResults.getState()[key]?.failure !== undefined);
}

export function useHasFailedRead(): boolean {
	return useQueryResults((results) => Object.values(results).some((result) => result?.failure));
}

// Waits for the current render, so that a query that is dropped and followed again keeps its result.
function settleSoon(): void {
	if (isSettling) return;
	isSettling = true;
	void Promise.resolve().then(() => {
		isSettling = false;
		for (const [key, { readers }] of followed) if (readers === 0) followed.delete(key);
		const kept = Object.entries(useQueryResults.getState()).filter(([key]) => followed.has(key));
		useQueryResults.setState(Object.fromEntries(kept), true);
		return reload(({ key }) => !useQueryResults.getState()[key]);
	});
}

/** Keeps a query's result loaded and current until the returned function is called. */
export function follow(query: Query<unknown>): () => void {
	const entry = followed.get(query.key) ?? { query, readers: 0 };
	followed.set(query.key, entry);
	entry.readers++;
	settleSoon();
	return () => {
		entry.readers--;
		settleSoon();
	};
}

/** Loads a query that the app cannot do without, and follows it from then on. */
export async function pin(query: Query<unknown>): Promise<void> {
	followed.set(query.key, { query, readers: Infinity });
	// Whatever else is waiting to load lands with it.
	await reload(({ key }) => key === query.key || !useQueryResults.getState()[key]);
	const { failure } = useQueryResults.getState()[query.key] ?? {};
	if (!failure) return;
	// The caller explains this one, so it must not also raise the notice of a failed read.
	followed.delete(query.key);
	settleSoon();
	throw failure.error;
}
