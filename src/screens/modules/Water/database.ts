import { dailyLogQuery, dayPageQuery, defineTable, lastEntryQuery, perDay } from "@/database";
import type { WaterEntry } from "./types";

export const waterTable = defineTable<WaterEntry>("waterEntries", {
	id: "plain",
	date: "plain",
	at: "plain",
	ml: "plain",
});

export const waterOn = dayPageQuery(waterTable, "julianday(at)");

export const lastWater = lastEntryQuery(waterTable, "julianday(at)");

/** Each entry's ml, since they add up in the user's unit. */
export const DAILY_WATER = perDay<number[]>(waterTable, "json_group_array(ml)");

export const waterBetween = dailyLogQuery({ amounts: DAILY_WATER });
