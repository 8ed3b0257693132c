import { dayQuery, defineTable, totalsQuery } from "@/database";
import type { SleepEntry } from "./types";

export const sleepTable = defineTable<SleepEntry>("sleepEntries", {
	id: "plain",
	date: "plain",
	bedtime: "plain",
	wakeTime: "plain",
	quality: "plain",
	durationMin: "plain",
});

export const sleepOn = dayQuery(sleepTable);

export const sleepTotals = totalsQuery(sleepTable, "durationMin");
