import { Fragment, type ReactNode } from "react";
import { type DayPageQuery } from "@/database";
import { useLoaded, usePages, useToday } from "@/hooks";
import { showNearDay } from "@/i18n";
import type { Day } from "@/types/time";
import SectionTitle from "../SectionTitle";
import ShowMore from "../ShowMore";
import Stack from "../Stack";

const PAGE = 30;

type List<Entry> = { query: DayPageQuery<Entry>; firstPage: number; moreTestID: string };

type Props<Entry> = List<Entry> & { date: Day; title?: string; draw: (entry: Entry) => ReactNode };

/** The last day whose first rows have loaded, for stepping to `date` without a blank frame. */
export function useListedDay<Entry>(date: Day, { query, firstPage }: List<Entry>): Day {
	return useLoaded(date, (day) => query(day, firstPage + 1, 0))[0];
}

/** One day's entries, a page at a time, or nothing for a day without any. Key it by its day. */
export function DayPages<Entry extends { id: string }>(props: Props<Entry>) {
	const { title, date, query, firstPage, moreTestID, draw } = props;
	const { items, loadMore } = usePages((limit, offset) => query(date, limit, offset), PAGE, firstPage);
	if (!items?.length) return null;
	return (
		<Stack gap="rows">
			{title !== undefined && <SectionTitle title={title} />}
			{items.map((entry) => (
				<Fragment key={entry.id}>{draw(entry)}</Fragment>
			))}
			{loadMore && <ShowMore onPress={loadMore} testID={moreTestID} />}
		</Stack>
	);
}

/** A day's entries under a title that names the day. On a step, the last day stays until the next is in. */
export default function DayEntries<Entry extends { id: string }>(props: Props<Entry> & { title: string }) {
	const date = useListedDay(props.date, props);
	const title = `${props.title} · ${showNearDay(date, useToday())}`;
	return <DayPages key={date} {...props} date={date} title={title} />;
}
