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
export function usePages<Item>(pageQuery: (limit: number, offset: number) => Query<Item[]>, size: number): Pages<Item> {
	const [count, setCount] = useState(1);
	// One item more than a page tells whether another page follows.
	const pages = useQueries(Array.from({ length: count }, (_, page) => pageQuery(size + 1, page * size)));
	return {
		items: pages[0] && pages.flatMap((page) => page?.slice(0, size) ?? []),
		loadMore: (pages[count - 1]?.length ?? 0) > size ? () => setCount(count + 1) : undefined,
	};
}
