import type { ComponentType } from "react";
import type { Query, Table } from "@/database";
import { useQuery } from "@/hooks";
import type { EntryParams } from "@/types/routes";
import type { Day } from "@/types/time";
import withRecord, { type EditorProps } from "./withRecord";

/** `recent` is what a new entry starts from, newest first. */
export type EntryProps<Entry, Params = EntryParams> = EditorProps<Params, Entry> & { recent: Entry[] };

/** `withRecord` for a health form. A new one is drawn once the recent entries are in, so its fields never change under a finger. */
export default function withEntry<Entry, Params extends EntryParams>(
	table: Table<Entry>,
	recentUpTo: (date: Day) => Query<Entry[]>,
	Form: ComponentType<EntryProps<Entry, Params>>,
) {
	function NewEntry(props: EditorProps<Params, Entry>) {
		const recent = useQuery(recentUpTo(props.date));
		return recent && <Form {...props} recent={recent} />;
	}

	return withRecord<Entry, Params>(table, (props) =>
		props.saved ? <Form {...props} recent={[]} /> : <NewEntry {...props} />,
	);
}
