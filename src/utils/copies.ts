import type { Instant } from "@/types/time";
import { groupedBy } from "./groupedBy";
import { NOTE_LIMIT, typedLength } from "./readText";

/** `changedAt` is when the user last changed it, or 0 if only the app has written it. */
export type Stamped<Item> = Item & { changedAt: Instant };

/** The phone's and the backup's. */
export type Sides<Item> = Record<"ours" | "theirs", Item[]>;

export type Copies<Item> = Sides<Stamped<Item>>;

/** Leads from ids in the backup to those that they have on the phone. */
export type Renames = ReadonlyMap<string, string>;

type Row = Stamped<{ id: string }>;

type Join<Item> = (ours: Item, theirs: Item) => Item;

/** On a tie the phone's is first. */
export const latestFirst = <Item extends Stamped<object>>(ours: Item, theirs: Item): [Item, Item] =>
	theirs.changedAt > ours.changedAt ? [theirs, ours] : [ours, theirs];

/** The later copy, under the phone's id. */
export const later = <Item extends Row>(ours: Item, theirs: Item): Item => ({
	...latestFirst(ours, theirs)[0],
	id: ours.id,
});

/** Each key's rows on both sides. Rows without a key are left out. */
export function sidesBy<Item>(sides: Sides<Item>, keyOf: (item: Item) => string | null): (key: string) => Sides<Item> {
	const [ours, theirs] = [groupedBy(sides.ours, keyOf), groupedBy(sides.theirs, keyOf)];
	return (key) => ({ ours: ours.get(key) ?? [], theirs: theirs.get(key) ?? [] });
}

export const onBothSides = <Item, Result>(
	{ ours, theirs }: Sides<Item>,
	change: (items: Item[]) => Result[],
): Sides<Result> => ({
	ours: change(ours),
	theirs: change(theirs),
});

/** One row for each id, and for each pair of `twins`. */
export function joinById<Item extends Row>(
	{ ours, theirs }: Sides<Item>,
	join: Join<Item> = later,
	twins?: Renames,
): Item[] {
	const rows = new Map(ours.map((row) => [row.id, row]));
	for (const row of theirs) {
		const id = twins?.get(row.id) ?? row.id;
		const own = rows.get(id);
		rows.set(id, own ? join(own, row) : row);
	}
	return [...rows.values()];
}

/** Joins the rows that have come to one place from different sides. Those that shared it on one side stay as they are. */
export function joinByPlace<Item extends Row>(
	rows: readonly Item[],
	sides: Sides<Item>,
	placeOf: (row: Item) => string | null,
	join: Join<Item>,
): Item[] {
	const stoodAt = sidesBy(sides, placeOf);
	const ourIds = new Set(sides.ours.map(({ id }) => id));

	return [...groupedBy(rows, placeOf)].flatMap(([place, group]) => {
		if (place === null) return group;
		const wereTogether = (side: Item[]): boolean => group.every(({ id }) => side.some((row) => row.id === id));
		if (Object.values(stoodAt(place)).some(wereTogether)) return group;

		return group.sort((a, b) => Number(ourIds.has(b.id)) - Number(ourIds.has(a.id))).reduce(join);
	});
}

/**
 * Takes the latest first, and passes over a copy whose id or one of whose places is taken. With `clashes`, a place is
 * taken only by a row of the other side for which that holds.
 */
export function latestThatFit<Item extends Row>(
	{ ours, theirs }: Sides<Item>,
	placesOf: (row: Item) => (string | number)[],
	clashes?: (a: Item, b: Item) => boolean,
): Item[] {
	const own = new Set(ours);
	const standing = new Map<string, Item>();
	const held = new Map<string | number, Item[]>();

	for (const row of [...ours, ...theirs].sort((a, b) => b.changedAt - a.changedAt)) {
		const places = placesOf(row);
		const isRival = (other: Item): boolean => !clashes || (own.has(other) !== own.has(row) && clashes(row, other));
		if (standing.has(row.id) || places.some((place) => held.get(place)?.some(isRival))) continue;

		standing.set(row.id, row);
		for (const place of places) held.set(place, [...(held.get(place) ?? []), row]);
	}
	return [...standing.values()];
}

/** Both texts, unless one holds the other. */
export function bothTexts(first: string | null, second: string | null): string | null {
	if (!first || second?.includes(first)) return second || first;
	return !second || first.includes(second) ? first : `${first}\n\n${second}`;
}

/** The notes of a record that was typed twice. If both do not fit, the phone's stay, since the file keeps the others. */
export function bothNotes(ours: string | null, theirs: string | null): string | null {
	const both = bothTexts(theirs, ours);
	return typedLength(both ?? "") > NOTE_LIMIT ? ours : both;
}
