import { dayQuery, defineTable, perDay } from "@/database";
import type { WaterEntry } from "./types";

export const waterTable = defineTable<WaterEntry>("waterEntries", {
	id: "plain",
	date: "plain",
	at: "plain",
	ml: "plain",
});

export const waterOn = dayQuery(waterTable, "julianday(at)");

/** Each entry's ml, since they add up in the user's unit. */
export const DAILY_WATER = perDay<number[]>(waterTable, "json_group_array(ml)");
