import { Fragment, type ReactNode } from "react";
import type { Query } from "@/database";
import { useQuery, useToday } from "@/hooks";
import { showNearDay } from "@/i18n";
import type { Day } from "@/types/time";
import Section from "../Section";

type Props<Entry> = {
	title: string;
	date: Day;
	query: (date: Day) => Query<Entry[]>;
	draw: (entry: Entry) => ReactNode;
};

/** What is already logged on a day. */
export default function DayEntries<Entry extends { id: string }>({ title, date, query, draw }: Props<Entry>) {
	const today = useToday();
	const entries = useQuery(query(date));
	if (!entries?.length) return null;
	return (
		<Section title={`${title} · ${showNearDay(date, today)}`}>
			{entries.map((entry) => (
				<Fragment key={entry.id}>{draw(entry)}</Fragment>
			))}
		</Section>
	);
}
