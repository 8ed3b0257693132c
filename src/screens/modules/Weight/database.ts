import { defineTable, perDay } from "@/database";
import { dayPageQuery, lastEntryQuery } from "@/database/dayEntries";
import type { WeightEntry } from "./types";

export const weightTable = defineTable<WeightEntry>("weightEntries", { id: "plain", date: "plain", kg: "plain" });

export const weightOn = dayPageQuery(weightTable);

export const lastWeight = lastEntryQuery(weightTable);

export const DAILY_WEIGHT = perDay<number>(weightTable, "kg");
