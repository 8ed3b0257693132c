import type { Instant } from "@/types/time";

/** Merges runs that each go on in time: the soonest `limit` of all their items, and in any case each run's first. */
export function soonestFirst<Item extends { at: Instant }>(
	firsts: readonly Item[],
	following: (item: Item) => Item[],
	limit: number,
): Item[] {
	const bySoonest = (a: Item, b: Item): number => a.at - b.at;
	const waiting = [...firsts];
	const soonest: Item[] = [];
	while (soonest.length < limit) {
		const next = waiting.sort(bySoonest).shift();
		if (!next) break;
		soonest.push(next);
		waiting.push(...following(next));
	}
	return [...new Set([...soonest, ...firsts])].sort(bySoonest);
}
