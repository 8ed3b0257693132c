import type { Renames, Sides } from "./copies";
import { groupedBy } from "./groupedBy";
import { foldText } from "./readText";

export type TwinRule<Item> = {
	idOf: (item: Item) => string;
	/** Equal for two that the user would take for the same. Null if it can have no twin. */
	likenessOf: (item: Item) => string | null;
	/** Asked of two that are alike. */
	fits?: (ours: Item, theirs: Item) => boolean;
};

/**
 * Pairs what only the backup has with what only the phone has, one to one: first those that `knownTwinsOf` names, however
 * they were edited since, and then those that are alike.
 */
export function pairTwins<Item>(
	sides: Sides<Item>,
	{ idOf, likenessOf, fits }: TwinRule<Item>,
	knownTwinsOf: (id: string) => string[],
): Renames {
	const [ourIds, theirIds] = [new Set(sides.ours.map(idOf)), new Set(sides.theirs.map(idOf))];
	const arriving = sides.theirs.filter((item) => !ourIds.has(idOf(item)));
	const free = new Set([...ourIds].filter((id) => !theirIds.has(id)));
	const twins = new Map<string, string>();

	function pair(item: Item, candidates: string[]): void {
		const twin = candidates.find((id) => free.has(id));
		if (twin === undefined || twins.has(idOf(item))) return;
		twins.set(idOf(item), twin);
		free.delete(twin);
	}

	for (const item of arriving) pair(item, knownTwinsOf(idOf(item)));
	const alike = groupedBy(
		sides.ours.filter((item) => free.has(idOf(item))),
		likenessOf,
	);
	alike.delete(null);
	for (const item of alike.size > 0 ? arriving : []) {
		pair(item, (alike.get(likenessOf(item)) ?? []).filter((own) => fits?.(own, item) ?? true).map(idOf));
	}
	return twins;
}

/** A title in any case, with a schedule. */
export const likeness = (title: string, ...schedule: unknown[]): string =>
	JSON.stringify([foldText(title), ...schedule]);
