import type { Sides, Stamped } from "@/utils/copies";

type Differences<Item> = {
	written: Item[];
	/** The phone's ids that give way to another row. */
	dropped: string[];
	/** The backup's ids that come in just as they are. */
	untouched: Set<string>;
	counts: Record<"added" | "updated" | "leftOut", number>;
};

/** What it takes for the `standing` rows to be on the phone. A row that takes another's place counts as an update of it. */
export function differences<Item extends Stamped<{ id: string }>>(
	{ ours, theirs }: Sides<Item>,
	standing: readonly Item[],
	contentsOf: (row: Item) => string,
	uncounted: ReadonlySet<string>,
): Differences<Item> {
	const byId = (rows: Item[]) => new Map(rows.map((row) => [row.id, row]));
	const [own, offered] = [byId(ours), byId(theirs)];
	const isAlike = (a: Item, b: Item): boolean => a === b || contentsOf(a) === contentsOf(b);
	const written: Item[] = [];
	const untouched = new Set<string>();
	const counts = { added: 0, updated: 0, leftOut: 0 };

	for (const row of standing) {
		const [before, copy] = [own.get(row.id), offered.get(row.id)];
		const source = before ?? copy;
		const isUnchanged = source !== undefined && isAlike(source, row);
		own.delete(row.id);

		if (!isUnchanged || source.changedAt !== row.changedAt) written.push(row);
		else if (!before) untouched.add(row.id);

		if (!before) counts.added++;
		else if (!isUnchanged) counts.updated += Number(!uncounted.has(row.id));
		else if (copy && copy.changedAt < row.changedAt && !isAlike(copy, row)) counts.leftOut++;
	}

	const replaced = { added: Math.max(counts.added - own.size, 0), updated: counts.updated + own.size };
	return { written, dropped: [...own.keys()], untouched, counts: { ...counts, ...replaced } };
}
