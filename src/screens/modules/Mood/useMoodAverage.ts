import { useQuery } from "@/hooks";
import type { Day } from "@/types/time";
import { moodsOn } from "./database";
import { dailyAverage, type DailyAverage } from "./utils/average";

/** A day's average: null without entries, undefined until they have loaded. */
export function useMoodAverage(date: Day): DailyAverage | null | undefined {
	const entries = useQuery(moodsOn(date));
	return entries && dailyAverage(entries.map(({ score }) => score));
}
