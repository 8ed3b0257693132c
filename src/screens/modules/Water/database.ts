import { dailyLogQuery, dayPageQuery, defineTable, lastEntryQuery, perDay } from "@/database";
import type { Drink, WaterEntry } from "./types";

export const waterTable = defineTable<WaterEntry>("waterEntries", {
	id: "plain",
	date: "plain",
	at: "plain",
	ml: "plain",
	units: "plain",
});

export const waterOn = dayPageQuery(waterTable, "julianday(at)");

export const lastWater = lastEntryQuery(waterTable, "julianday(at)");

export const DAILY_WATER = perDay<Drink[]>(waterTable, "json_group_array(json_object('ml', ml, 'units', units))");

export const waterBetween = dailyLogQuery({ drinks: DAILY_WATER });
