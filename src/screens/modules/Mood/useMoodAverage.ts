import { useQuery } from "@/hooks";
import type { Day } from "@/types/time";
import { scoresBetween } from "./database";
import { dailyAverage, type DailyAverage } from "./utils/average";

/** A day's average: null without entries, undefined until they have loaded. */
export function useMoodAverage(date: Day): DailyAverage | null | undefined {
	const log = useQuery(scoresBetween(date, date));
	return log && dailyAverage(log.scores[date] ?? []);
}
