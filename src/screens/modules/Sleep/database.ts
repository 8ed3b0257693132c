import { dayPageQuery, defineQuery, defineTable, perDay } from "@/database";
import type { Day } from "@/types/time";
import type { SleepEntry } from "./types";

export const sleepTable = defineTable<SleepEntry>("sleepEntries", {
	id: "plain",
	date: "plain",
	bedtime: "plain",
	wakeTime: "plain",
	quality: "plain",
	durationMin: "plain",
});

export const sleepOn = dayPageQuery(sleepTable);

const RECENT_NIGHTS = 7;

/** The last nights up to a day, newest first. */
export const recentNights = defineQuery([sleepTable], (date: Day) =>
	sleepTable.select("WHERE date <= ? ORDER BY date DESC LIMIT ?", date, RECENT_NIGHTS),
);

export const DAILY_SLEEP = perDay<{ minutes: number; quality: number }>(
	sleepTable,
	"json_object('minutes', durationMin, 'quality', quality)",
);
