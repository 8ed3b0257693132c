import { dayPageQuery, defineTable, lastEntryQuery, perDay } from "@/database";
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

export const lastSleep = lastEntryQuery(sleepTable);

export const DAILY_SLEEP = perDay<{ minutes: number; quality: number }>(
	sleepTable,
	"json_object('minutes', durationMin, 'quality', quality)",
);
