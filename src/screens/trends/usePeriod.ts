import { useLoaded } from "@/hooks";
import { dailyFacts, factsBetween } from "@/screens/daily/factsBetween";
import type { Compared } from "@/screens/daily/utils/periodStats";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { shiftDay } from "@/utils/days";

export type Period = Compared & { first: Day; last: Day };

/**
 * The days up to `last` and as many before them; undefined until the first have loaded. On a step the period that was
 * shown stays until the next is in, so headings come from what this gives back.
 */
export function usePeriod(last: Day, length: number): Period | undefined {
	const settings = useSettings();
	const [, log] = useLoaded(`${shiftDay(last, 1 - 2 * length)}/${last}`, (range) =>
		factsBetween(...(range.split("/") as [Day, Day])),
	);
	if (!log) return undefined;

	const both = dailyFacts(log, settings);
	const half = both.length / 2;
	return { first: shiftDay(log.last, 1 - half), last: log.last, days: both.slice(half), before: both.slice(0, half) };
}
