import { useDaySummary, type DaySummary } from "@/screens/daily/useDaySummary";
import type { Day } from "@/types/time";

/** Undefined while it loads, so that at midnight yesterday's figures never stand under the new date. */
export function useTodaySummary(today: Day): DaySummary | undefined {
	const summary = useDaySummary(today);
	return summary?.facts.date === today ? summary : undefined;
}
