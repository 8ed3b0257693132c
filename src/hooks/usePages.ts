import { useState } from "react";
import type { Query } from "@/database";
import { useQueries } from "./useQuery";

export type Pages<Item> = {
	/** Undefined until the first page has loaded. */
	items: Item[] | undefined;
	/** Undefined when there is no more to load. */
	loadMore: (() => void) | undefined;
};

/** A long list, loaded a page at a time. Every loaded page follows changes. */
export function usePages<Item>(
	pageQuery: (limit: number, offset: number) => Query<Item[]>,
	size: number,
	firstSize = size,
): Pages<Item> {
	const [count, setCount] = useState(1);
	const sizeOf = (page: number): number => (page === 0 ? firstSize : size);
	const offsetOf = (page: number): number => (page === 0 ? 0 : firstSize + (page - 1) * size);
	// One item more than a page tells whether another page follows.
	const pages = useQueries(Array.from({ length: count }, (_, page) => pageQuery(sizeOf(page) + 1, offsetOf(page))));
	return {
		items: pages[0] && pages.flatMap((items, page) => items?.slice(0, sizeOf(page)) ?? []),
		loadMore: (pages[count - 1]?.length ?? 0) > sizeOf(count - 1) ? () => setCount(count + 1) : undefined,
	};
}
