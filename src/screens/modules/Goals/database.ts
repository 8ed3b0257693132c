import { defineQuery, defineTable } from "@/database";
import type { Day } from "@/types/time";
import type { WeeklyGoal } from "./types";

export const goalTable = defineTable<WeeklyGoal>("weeklyGoals", {
	id: "plain",
	title: "plain",
	weekStart: "plain",
	target: "plain",
	progress: "plain",
	unit: "plain",
	everyWeek: "flag",
	seriesId: "plain",
	carried: "flag",
});

export const goalsOfWeek = defineQuery([goalTable], (monday: Day) =>
	goalTable.select("WHERE weekStart = ? ORDER BY rowid", monday),
);
