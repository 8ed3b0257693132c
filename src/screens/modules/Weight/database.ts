import { dayQuery, defineTable, perDay } from "@/database";
import type { WeightEntry } from "./types";

export const weightTable = defineTable<WeightEntry>("weightEntries", { id: "plain", date: "plain", kg: "plain" });

export const weightOn = dayQuery(weightTable);

export const DAILY_WEIGHT = perDay<number>(weightTable, "kg");
