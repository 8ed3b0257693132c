import type { Day } from "@/types/time";

/** The series' UUID with the day as its first eight digits, so that two phones make the same record. */
export function occurrenceId(seriesId: string, day: Day): string {
	return day.replaceAll("-", "") + seriesId.slice(8);
}
