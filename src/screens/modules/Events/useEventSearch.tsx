import type { ReactElement } from "react";
import { Excerpt } from "@/components";
import { searchable } from "@/database";
import { useSearch, useToday, useZone, type Results } from "@/hooks";
import { matchBeside } from "@/utils/textSearch";
import EventRow from "./components/EventRow";
import { eventTable } from "./database";
import { occurrenceOf } from "./utils/occurrences";
import { nearestDay } from "./utils/schedule";

// Repeats that go on come first, and then the others from the latest back.
const EVENTS = searchable(eventTable, {
	series: "coalesce(seriesId, id)",
	texts: ["title", "notes"],
	order: "reach DESC, start DESC",
});

/** The rows of the events whose title or notes match. */
export function useEventSearch(typed: string): Results<ReactElement> | undefined {
	const results = useSearch(EVENTS, typed);
	const today = useToday();
	const zone = useZone();
	if (!results) return undefined;

	const { search } = results;
	const items = results.items.map((event) => {
		const text = matchBeside(event.title, [event.notes], search);
		return (
			<EventRow key={event.id} occurrence={occurrenceOf(event, nearestDay(event, today), zone)}>
				{text !== undefined && <Excerpt text={text} search={search} />}
			</EventRow>
		);
	});
	return { ...results, items };
}
