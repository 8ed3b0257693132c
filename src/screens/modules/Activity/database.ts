import { dayQuery, defineTable, totalsQuery } from "@/database";
import type { ActivityEntry } from "./types";

export const activityTable = defineTable<ActivityEntry>("activityEntries", {
	id: "plain",
	date: "plain",
	type: "plain",
	minutes: "plain",
	steps: "plain",
});

export const activityOn = dayQuery(activityTable);

export const activityTotals = totalsQuery(activityTable, "minutes");
