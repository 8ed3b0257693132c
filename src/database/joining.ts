import type { MessageKey } from "@/i18n";
import type { Instant, Timestamp } from "@/types/time";
import { latestThatFit, type Copies, type Renames, type Sides, type Stamped } from "@/utils/copies";
import type { TwinRule } from "@/utils/twins";
import type { SqlValue } from "./handle";
import type { Table } from "./table";

/** `own` and `other` name the schemas of the side that is being read, as `row`, and of the other side. */
export type Scope = {
	own: string;
	other: string;
	/** Holds for a row that the other side does not have as it is, but has its id, its twin, or another such row in its `place`. */
	contested: (place?: string) => string;
};

export type Outcome = "added" | "updated" | "joined" | "leftOut";

/** Something that a restore would set ringing or repeating. `wasEnded` if the phone is known to have stopped it. */
export type Start = {
	id: string;
	kind: "reminder" | "task" | "event" | "goal";
	title: string;
	detail: string;
	changedAt: Instant;
	wasEnded?: boolean;
};

type Identified = { id: string };

/**
 * What a module is given to join its records with a backup's. Rows that it does not settle follow the usual rule: what
 * the phone lacks comes in, and of two with one id the later stays.
 */
export type Joining = {
	now: Timestamp;
	/** `readList` on either side. */
	list: <Item>(
		item: string,
		from: (scope: Pick<Scope, "own" | "other">) => string,
		...params: SqlValue[]
	) => Promise<Sides<Item>>;
	/** The rows that `where` picks on either side, with their copies on the other. All of them without it. */
	read: <Item>(table: Table<Item>, where?: (scope: Scope) => string, ...params: SqlValue[]) => Promise<Copies<Item>>;
	/** Says what is to stand on the phone in place of the rows that were read. */
	settle: <Item extends Identified>(
		table: Table<Item>,
		read: Copies<Item>,
		rows: readonly Stamped<Item>[],
	) => Promise<void>;
	/** Changes the backup's rows before they are read. `ids` leads from a column's values to their replacements. */
	repoint: (table: { name: string }, column: string, ids: Renames) => Promise<void>;
	/** Finds what was typed again, as `pairTwins` does, and counts the new pairs as `kind`. */
	pair: <Item>(kind: MessageKey, sides: Sides<Item>, rule: TwinRule<Item>) => Renames;
	/** Lists it in the question, and gives its switch. */
	mayStart: (start: Start) => boolean;
	count: (outcome: Outcome, kind: MessageKey, count: number) => void;
};

/** For records of which there is one for a day or a time: the latest stand, and the backup's others are left out. */
export async function settleLatest<Item extends Identified>(
	{ settle, count }: Joining,
	{ table, countedAs }: { table: Table<Item>; countedAs: MessageKey },
	read: Copies<Item>,
	rows: readonly Stamped<Item>[],
): Promise<void> {
	const standing = new Set(rows.map(({ id }) => id));
	count("leftOut", countedAs, read.theirs.filter(({ id }) => !standing.has(id)).length);
	await settle(table, read, rows);
}

/** For a table whose `fields` are unique together. */
export async function joinOnePer<Item extends Identified>(
	joining: Joining,
	records: { table: Table<Item>; countedAs: MessageKey },
	...fields: (keyof Item & string)[]
): Promise<void> {
	const read = await joining.read(records.table, ({ contested }) => contested(fields.join(" || ' ' || ")));
	await settleLatest(
		joining,
		records,
		read,
		latestThatFit(read, (row) => [fields.map((field) => row[field]).join(" ")]),
	);
}
