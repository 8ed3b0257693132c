import { useMemo, useState } from "react";
import type { Searchable, SearchableRow } from "@/database";
import { isBlank } from "@/utils/readNumber";
import { searchFor } from "@/utils/textSearch";
import { useLoaded, useQuery } from "./useQuery";

const FIRST_RESULTS = 10;
const MORE_RESULTS = 30;

/** `search` is what the items were found by, which can be a key behind what is typed. */
export type Results<Item> = { search: string; items: Item[]; moreCount: number; showMore: () => void };

/** A repeat is found once, by the first of its rows that matches. */
function matching(rows: SearchableRow[], search: string): number[] {
	if (isBlank(search)) return [];
	const { isIn } = searchFor(search);
	const found = new Map<string | number, number>();
	for (const [rowId, series, text] of rows)
		if (!found.has(series ?? rowId) && isIn(text)) found.set(series ?? rowId, rowId);
	return [...found.values()];
}

/** The texts are read once and then follow their table, so a key costs only the matching. Undefined until they are in. */
export function useSearch<Item>({ all, at }: Searchable<Item>, typed: string): Results<Item> | undefined {
	const json = useQuery(all);
	const rows = useMemo(() => JSON.parse(json ?? "[]") as SearchableRow[], [json]);
	const rowIds = useMemo(() => matching(rows, typed), [rows, typed]);
	const [unfolded, setUnfolded] = useState({ typed, count: FIRST_RESULTS });
	const count = unfolded.typed === typed ? unfolded.count : FIRST_RESULTS;

	const wanted = {
		search: json === undefined ? "" : typed,
		page: JSON.stringify(rowIds.slice(0, count)),
		total: rowIds.length,
	};
	const read = (subject: string): typeof wanted => JSON.parse(subject) as typeof wanted;
	const [shown, items] = useLoaded(JSON.stringify(wanted), (subject) => at(read(subject).page));
	const { search, total } = read(shown);

	return (
		items && {
			search,
			items,
			moreCount: total - items.length,
			showMore: () => setUnfolded({ typed, count: count + MORE_RESULTS }),
		}
	);
}
