import type { MessageKey } from "@/i18n";

/**
 * How a table of `backup` joins the phone's, in `main`. Whatever its rule, a row stays out if the phone has its id or
 * another of its unique keys, or if its parent stayed out. All rules are applied before the first row is added.
 */
export type JoinRule = {
	/** Run first. */
	before?: string;
	/** A row, `theirs`, for which this holds stays out too. */
	unless?: string;
	/** Run for each new row, ?1, whose name is that of a row of the phone's, ?2. */
	ifNamesake?: string[];
	/** Picks the rows whose names count. */
	named?: string;
};

/** What the rest of the app may know of one of a module's tables. */
export type TableRecords = {
	table: { name: string };
	join?: JoinRule;
	/** Words a number of its rows, if the user knows them as records. */
	countedAs?: MessageKey;
	/** SQL for the day on which a row was written, as near as it tells. */
	writtenOn?: string;
	/** SELECTs, each bounded by an index, of the first and the last day that it gives facts to. A plan has no last. */
	firstDay?: string;
	lastDay?: string;
	/** The setting that its rows are held against on their `date`. */
	goal?: string;
};

/** For a table of the health log, which has an index on its `date`. */
export function entryRecords(table: { name: string }, countedAs: MessageKey, goal?: string): TableRecords {
	const edge = (aggregate: string): string => `SELECT ${aggregate}(date) FROM ${table.name}`;
	return { table, countedAs, goal, writtenOn: "date", firstDay: edge("min"), lastDay: edge("max") };
}
