import type { Instant } from "@/types/time";
import type { Renames, Sides, Stamped } from "./copies";
import { foldText, isSameText } from "./readText";

export type NameRule<Item> = {
	/** All that it goes by, the shown name first. One that was removed has none. */
	namesOf: (item: Item) => string[];
	/** Whether it is one that the app comes with, and still has the app's name. */
	isAsBuilt: (item: Item) => boolean;
	/** The ids that the app comes with, and that records of that side alone are filed under. */
	held: Sides<string>;
	/** One of the user's own. */
	ownCopy: (item: Item, id: string) => Item;
};

export type JoinedNames<Item> = {
	rows: Item[];
	/** Where the backup's records are to be filed. */
	refiled: Renames;
	/** The stamps of the backup's renames that got another id. Older records that both sides have follow them there. */
	renamedAt: ReadonlyMap<string, Instant>;
};

/**
 * Joins tags or categories. Namesakes become one, and a later rename wins, but never over records that did not know of it:
 * each phone may have put one that the app comes with to its own use, and then the backup's stands apart.
 */
export function joinNames<Item extends Stamped<{ id: string }>>(
	{ ours, theirs }: Sides<Item>,
	rule: NameRule<Item>,
): JoinedNames<Item> {
	const { namesOf, isAsBuilt, held, ownCopy } = rule;
	const isNamesake = (a: Item, b: Item): boolean =>
		namesOf(a).some((name) => namesOf(b).some((other) => isSameText(name, other)));
	const isAlike = (a: Item, b: Item): boolean => isNamesake(a, b) || namesOf(a).length + namesOf(b).length === 0;
	const own = new Map(ours.map((row) => [row.id, row]));

	function isLater(row: Item): boolean {
		const ourRow = own.get(row.id);
		return ourRow !== undefined && !isAsBuilt(row) && (isAsBuilt(ourRow) || row.changedAt > ourRow.changedAt);
	}

	/** A rename cannot take a name that stays on the phone, and one that is given up may block another. */
	function renaming(renames: Item[]): Item[] {
		const staying = ours.filter(({ id }) => !renames.some((row) => row.id === id));
		const possible = renames.filter((row) => !staying.some((other) => isNamesake(row, other)));
		return possible.length < renames.length
			? renaming(possible)
			: ours.map((row) => renames.find(({ id }) => id === row.id) ?? row);
	}

	const rows = renaming(
		theirs.filter((row) => isLater(row) && (!held.ours.includes(row.id) || isAlike(row, own.get(row.id) ?? row))),
	);

	function homeOf(row: Item): Item {
		const sameId = rows.find(({ id }) => id === row.id);
		if (sameId && isAlike(row, sameId)) return sameId;

		const namesake = rows.find((other) => isNamesake(row, other));
		if (namesake || !sameId) return namesake ?? row;
		if (!isLater(row) && !held.theirs.includes(row.id)) return sameId;

		const id = `${row.id}/${foldText(namesOf(row)[0] ?? "")}`;
		return rows.find((other) => other.id === id) ?? ownCopy(row, id);
	}

	const refiled = new Map<string, string>();
	const renamedAt = new Map<string, Instant>();
	for (const row of theirs) {
		const home = homeOf(row);
		if (!rows.includes(home)) rows.push(home);
		if (home.id !== row.id) refiled.set(row.id, home.id);
		if (home.id !== row.id && isLater(row)) renamedAt.set(row.id, row.changedAt);
	}
	return { rows, refiled, renamedAt };
}

/** Where one of the phone's records belongs that is filed under `id`, if its copy in the backup is filed under `theirIds`. */
export function followRename(
	id: string,
	ours: Stamped<object>,
	theirIds: readonly string[],
	{ refiled, renamedAt }: JoinedNames<unknown>,
): string {
	return theirIds.includes(id) && ours.changedAt <= (renamedAt.get(id) ?? -1) ? (refiled.get(id) ?? id) : id;
}
