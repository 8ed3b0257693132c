import { useMemo } from "react";
import { useClock, useLoaded } from "@/hooks";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { factsBetween, factsOn } from "./factsBetween";
import { isEveningOrPast, type DayFacts } from "./utils/facts";
import { notesFor, type Note } from "./utils/notes";
import { scoreDay, type Score } from "./utils/score";

/** `isSoFar` holds until the day's evening. */
export type DaySummary = Score & { facts: DayFacts; notes: Note[]; isSoFar: boolean };

/**
 * A day's summary; undefined until the first has loaded. When the day changes, the last one stays until the next is
 * in, so whatever shows it takes its heading from `facts.date`.
 */
export function useDaySummary(wanted: Day): DaySummary | undefined {
	const settings = useSettings();
	const [date, log] = useLoaded(wanted, (day) => factsBetween(day, day));
	const isLate = useClock(({ now }) => isEveningOrPast(date, now));
	return useMemo(() => {
		if (!log) return undefined;
		const facts = factsOn(date, log, settings);
		const scored = scoreDay(facts);
		const notes = notesFor(facts, scored.score !== null, isLate).filter(
			({ kind }) => kind !== "hydration" || settings.tracksWater,
		);
		return { ...scored, facts, notes, isSoFar: !isLate };
	}, [date, log, settings, isLate]);
}
