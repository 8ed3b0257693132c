import type { MessageKey } from "@/i18n";
import type { Joining } from "./joining";
import { DAY, type Shape } from "./shapes";
import type { Table } from "./table";

/** What the rest of the app may know of one of a module's tables. */
export type TableRecords = {
	table: { name: string; fields: string[] };
	/** What its constraints do not check. A backup's row that fails any of it stays out. */
	shapes?: Partial<Record<string, Shape>>;
	/** Columns that mean something only on the phone that wrote them, with what a backup's rows get there. */
	localValues?: Partial<Record<string, string>>;
	/** Words a number of its rows, if the user knows them as records. */
	countedAs?: MessageKey;
	/** The switch in Settings that hides it. */
	trackedAs?: string;
	/** The column that names a row to the user. */
	namedBy?: string;
	/** True if two phones that never met can have the same ids in it. */
	hasCommonIds?: boolean;
	/** SQL for the day on which a row was written, as near as it tells. */
	writtenOn?: string;
	/** A SELECT of every day that it gives facts to. */
	days?: string;
	/** SELECTs, each bounded by an index, of the first and the last of those days. A plan has no last. */
	firstDay?: string;
	lastDay?: string;
	/** The same, for the day since which it has had rows, where that can be before its `firstDay`. */
	keptSince?: string;
	/** The setting that its rows are held against on their `date`. */
	goal?: string;
};

/** A module's tables, parents first, and how two copies of them join where the usual rule is not enough. */
export type ModuleRecords = { tables: TableRecords[]; join?: (joining: Joining) => Promise<void> };

/** For a table of the health log, which has an index on its `date`. */
export function entryRecords<Item>(
	table: Table<Item>,
	countedAs: MessageKey,
	{ shapes, ...more }: Pick<TableRecords, "shapes" | "goal" | "trackedAs">,
) {
	const select = (what: string): string => `SELECT ${what} FROM ${table.name}`;
	const days = { days: select("date"), firstDay: select("min(date)"), lastDay: select("max(date)") };
	return { table, countedAs, ...more, shapes: { date: DAY, ...shapes }, namedBy: "date", writtenOn: "date", ...days };
}

/** SQL for the day of a row's stamp, or null if it has none. */
export const CHANGED_ON = "date(nullif(changedAt, 0) / 1000, 'unixepoch')";
