import type { ComponentType } from "react";
import type { Query, Table } from "@/database";
import { useQuery } from "@/hooks";
import type { EntryParams } from "@/types/routes";
import type { Day } from "@/types/time";
import withRecord, { type EditorProps } from "./withRecord";

/** `last` is what a new entry starts from: the last one up to its day. */
export type EntryProps<Entry> = EditorProps<EntryParams, Entry> & { last?: Entry };

/** `withRecord` for a health form. A new one is drawn once the last entry is in, so its fields never change under a finger. */
export default function withEntry<Entry>(
	table: Table<Entry>,
	lastUpTo: (date: Day) => Query<Entry | null>,
	Form: ComponentType<EntryProps<Entry>>,
) {
	function NewEntry({ date }: { date: Day }) {
		const last = useQuery(lastUpTo(date));
		return last !== undefined && <Form date={date} saved={undefined} last={last ?? undefined} />;
	}

	return withRecord<Entry, EntryParams>(table, (props) =>
		props.saved ? <Form {...props} /> : <NewEntry date={props.date} />,
	);
}
