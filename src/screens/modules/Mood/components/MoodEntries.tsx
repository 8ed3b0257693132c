import { memo, type ReactNode } from "react";
import { SectionTitle, ShowMore, Stack } from "@/components";
import { useLoaded, usePages, useToday } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import type { Day } from "@/types/time";
import { moodPageOn } from "../database";
import type { MoodEntry } from "../types";
import MoodRow from "./MoodRow";

const FIRST_PAGE = 10;
const PAGE = 30;

type Props = {
	date: Day;
	/** In place of the day's own title. */
	heading?: ReactNode;
	notesOnly?: boolean;
	onOpen?: (entry: MoodEntry) => unknown;
};

function DayPages({ date, heading, notesOnly = false, onOpen }: Props) {
	const today = useToday();
	const { items, loadMore } = usePages((...page) => moodPageOn(date, Number(notesOnly), ...page), PAGE, FIRST_PAGE);
	if (!items?.length) return null;
	return (
		<Stack gap="rows">
			{heading === undefined ? <SectionTitle title={`${t("mood.title")} · ${showNearDay(date, today)}`} /> : heading}
			{items.map((entry) => (
				<MoodRow key={entry.id} entry={entry} onOpen={onOpen} />
			))}
			{loadMore && <ShowMore onPress={loadMore} testID="more-moods" />}
		</Stack>
	);
}

/** The last day whose first rows have loaded, for stepping to `date` without a blank frame. */
export function useListedDay(date: Day, notesOnly = false): Day {
	return useLoaded(date, (day) => moodPageOn(day, Number(notesOnly), FIRST_PAGE + 1, 0))[0];
}

/** A day's moods as they happened, a page at a time. Under a given heading, no other day's rows ever stand. */
function MoodEntries(props: Props) {
	const listed = useListedDay(props.date, props.notesOnly);
	const date = props.heading === undefined ? listed : props.date;
	return <DayPages key={date} {...props} date={date} />;
}

export default memo(MoodEntries);
