import type { SqlValue } from "./handle";

/** A read that screens can follow: it runs again whenever one of its tables changes. */
export type Query<Result> = { key: string; tables: readonly string[]; load: () => Promise<Result> };

let queryCount = 0;

export function defineQuery<Args extends SqlValue[], Result>(
	tables: readonly { name: string }[],
	load: (...args: Args) => Promise<Result>,
): (...args: Args) => Query<Result> {
	const number = ++queryCount;
	const names = tables.map(({ name }) => name);
	return (...args) => ({ key: `${number}:${JSON.stringify(args)}`, tables: names, load: () => load(...args) });
}
