import { dayPageQuery, defineTable, lastEntryQuery, perDay } from "@/database";
import type { WeightEntry } from "./types";

export const weightTable = defineTable<WeightEntry>("weightEntries", {
	id: "plain",
	date: "plain",
	kg: "plain",
	units: "plain",
});

export const weightOn = dayPageQuery(weightTable);

export const lastWeight = lastEntryQuery(weightTable);

export const DAILY_WEIGHT = perDay<Pick<WeightEntry, "kg" | "units">>(
	weightTable,
	"json_object('kg', kg, 'units', units)",
);
