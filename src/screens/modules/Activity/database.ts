import { dayPageQuery, defineQuery, defineTable, perDay } from "@/database";
import type { Day } from "@/types/time";
import { ACTIVITY_TYPES, type ActivityEntry } from "./types";

export const activityTable = defineTable<ActivityEntry>("activityEntries", {
	id: "plain",
	date: "plain",
	type: "plain",
	minutes: "plain",
	steps: "plain",
});

export const activityOn = dayPageQuery(activityTable);

/** The last activity of each type up to a day, newest first. */
export const lastOfEachType = defineQuery([activityTable], (date: Day) =>
	activityTable.select(
		`WHERE rowid IN (
			SELECT (SELECT rowid FROM activityEntries WHERE type = value AND date <= ? ORDER BY date DESC, rowid DESC LIMIT 1)
			FROM json_each(?)
		) ORDER BY date DESC, rowid DESC`,
		date,
		JSON.stringify(ACTIVITY_TYPES),
	),
);

export const DAILY_ACTIVITY = perDay<{ minutes: number; steps: number }>(
	activityTable,
	"json_object('minutes', sum(minutes), 'steps', coalesce(sum(steps), 0))",
);
