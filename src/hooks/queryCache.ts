import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { onCommit, type Query } from "@/database";
import { createQueue } from "@/utils/queue";

type Outcome = { value: unknown } | { error: unknown };

/** What the mounted screens show, by query key: today's data, the active fast and the rest. SQLite is the truth. */
export const useOutcomes = create<Partial<Record<string, Outcome>>>(() => ({}));

const followed = new Map<string, { query: Query<unknown>; readers: number }>();
const inOrder = createQueue();
let isSettling = false;

/** Keeps the objects that a reload did not change, so that only what changed draws again. */
function reusing(before: unknown, after: unknown): unknown {
	if (!Array.isArray(before) || !Array.isArray(after)) return shallow(before, after) ? before : after;
	const known = new Map(before.map((item: { id?: string }) => [item.id, item]));
	const items = after.map((item: { id?: string }) => reusing(known.get(item.id), item));
	return shallow(before, items) ? before : items;
}

async function outcomeOf(query: Query<unknown>): Promise<[string, Outcome]> {
	try {
		const loaded = await query.load();
		const before = useOutcomes.getState()[query.key];
		if (!before || "error" in before) return [query.key, { value: loaded }];
		const value = reusing(before.value, loaded);
		return [query.key, value === before.value ? before : { value }];
	} catch (error) {
		return [query.key, { error }];
	}
}

// Results land together, so a screen draws once and never shows half of a change.
function reload(isWanted: (query: Query<unknown>) => boolean): Promise<void> {
	return inOrder(async () => {
		const wanted = [...followed.values()].map(({ query }) => query).filter(isWanted);
		const loaded = await Promise.all(wanted.map(outcomeOf));
		if (loaded.length > 0) useOutcomes.setState(Object.fromEntries(loaded.filter(([key]) => followed.has(key))));
	});
}

// Waits for the current render, so that a query that is dropped and followed again keeps its result.
function settleSoon(): void {
	if (isSettling) return;
	isSettling = true;
	void Promise.resolve().then(() => {
		isSettling = false;
		for (const [key, { readers }] of followed) if (readers === 0) followed.delete(key);
		const kept = Object.entries(useOutcomes.getState()).filter(([key]) => followed.has(key));
		useOutcomes.setState(Object.fromEntries(kept), true);
		return reload(({ key }) => !useOutcomes.getState()[key]);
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

onCommit((hasChanged) => reload(({ tables }) => tables.some(hasChanged)));
