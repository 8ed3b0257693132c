import { Fragment, type ReactNode } from "react";
import { type DayPageQuery } from "@/database";
import { useLoaded, usePages, useToday } from "@/hooks";
import { showNearDay } from "@/i18n";
import type { Day } from "@/types/time";
import Section from "../Section";
import ShowMore from "../ShowMore";

const PAGE = 20;

type Props<Entry> = { title: string; date: Day; query: DayPageQuery<Entry>; draw: (entry: Entry) => ReactNode };

function Pages<Entry extends { id: string }>({ title, date, query, draw }: Props<Entry>) {
	const today = useToday();
	const { items, loadMore } = usePages((limit, offset) => query(date, limit, offset), PAGE);
	return (
		<Section title={`${title} · ${showNearDay(date, today)}`}>
			{items?.map((entry) => (
				<Fragment key={entry.id}>{draw(entry)}</Fragment>
			))}
			{loadMore && <ShowMore onPress={loadMore} testID="more-entries" />}
		</Section>
	);
}

/** What is already logged on a day. When the day changes, the last one stays until the first page of the next is in. */
export default function DayEntries<Entry extends { id: string }>(props: Props<Entry>) {
	const [date] = useLoaded(props.date, (day) => props.query(day, PAGE + 1, 0));
	return <Pages key={date} {...props} date={date} />;
}
