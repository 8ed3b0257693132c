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

/** Of each goal that goes on from another week than this: its latest week up to `monday`, all later ones, and that one. */
export function weeksToCarry(monday: Day): Promise<WeeklyGoal[]> {
	return goalTable.select(
		`WHERE rowid IN (
			SELECT week.rowid FROM weeklyGoals AS going INDEXED BY goalsToCarry CROSS JOIN weeklyGoals AS week
			WHERE going.everyWeek AND NOT going.carried AND going.weekStart <> ?1 AND week.seriesId = going.seriesId
				AND week.weekStart >= min(going.weekStart, coalesce(
					(SELECT max(weekStart) FROM weeklyGoals WHERE seriesId = going.seriesId AND weekStart <= ?1), ?1
				))
		) ORDER BY weekStart, rowid`,
		monday,
	);
}
