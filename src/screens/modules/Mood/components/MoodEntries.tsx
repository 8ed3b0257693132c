import { memo } from "react";
import { DayPages, useListedDay, DayEntries } from "@/components";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { moodsOn, notesOn } from "../database";
import type { MoodEntry } from "../types";
import MoodRow from "./MoodRow";

const MOODS = { query: moodsOn, firstPage: 10, moreTestID: "more-moods" };

const drawRow = (entry: MoodEntry) => <MoodRow entry={entry} />;

export const useListedMoodDay = (date: Day): Day => useListedDay(date, MOODS);

/** The moods of a day that the screen already names, so no other day's rows ever stand in. */
export function MoodRows({ date }: { date: Day }) {
	return <DayPages key={date} {...MOODS} date={date} draw={drawRow} />;
}

/** As `MoodRows`, but only those with a note. */
export function MoodNotes({ date, title }: { date: Day; title: string }) {
	return <DayPages key={date} {...MOODS} query={notesOn} date={date} title={title} draw={drawRow} />;
}

/** A day's moods as they happened, under a title of their own. */
function MoodEntries({ date, onOpen }: { date: Day; onOpen?: (entry: MoodEntry) => unknown }) {
	const draw = (entry: MoodEntry) => <MoodRow entry={entry} onOpen={onOpen} />;
	return <DayEntries {...MOODS} date={date} title={t("mood.title")} draw={draw} />;
}

export default memo(MoodEntries);
