import { dayQuery, defineTable, totalsQuery } from "@/database";
import type { WaterEntry } from "./types";

export const waterTable = defineTable<WaterEntry>("waterEntries", {
	id: "plain",
	date: "plain",
	at: "plain",
	ml: "plain",
});

export const waterOn = dayQuery(waterTable, "at");

export const waterTotals = totalsQuery(waterTable, "ml");
