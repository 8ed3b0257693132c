import { dayPageQuery, defineTable, lastEntryQuery, perDay } from "@/database";
import type { ActivityEntry } from "./types";

export const activityTable = defineTable<ActivityEntry>("activityEntries", {
	id: "plain",
	date: "plain",
	type: "plain",
	minutes: "plain",
	steps: "plain",
});

export const activityOn = dayPageQuery(activityTable);

export const lastActivity = lastEntryQuery(activityTable);

export const DAILY_ACTIVITY = perDay<{ minutes: number; steps: number }>(
	activityTable,
	"json_object('minutes', sum(minutes), 'steps', coalesce(sum(steps), 0))",
);
