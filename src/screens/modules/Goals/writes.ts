import { commit } from "@/database";
import { SETTINGS } from "@/settings";
import type { Day } from "@/types/time";
import { weekMonday } from "@/utils/days";
import { occurrenceId } from "@/utils/occurrenceId";
import { goalTable } from "./database";
import type { WeeklyGoal } from "./types";

const TO_CARRY = "everyWeek AND NOT carried AND weekStart < ?1";

/** Starts today's week with each repeating goal at 0. Weeks that passed unseen get none. */
export function startWeekGoals(today: Day): Promise<void> {
	return commit(async () => {
		// No week start makes the week later than Sunday does, so on most days the setting need not be read.
		const waiting = await goalTable.select(`INDEXED BY goalsToCarry WHERE ${TO_CARRY}`, weekMonday(today, "sun"));
		if (waiting.length === 0) return [];
		const monday = weekMonday(today, (await SETTINGS.load()).weekStart);
		const ended = waiting.filter(({ weekStart }) => weekStart < monday);
		if (ended.length === 0) return [];
		// A restore can bring a week that was the latest in its backup, and is not here.
		const starts = ended.map(({ id, seriesId }) =>
			goalTable.change(
				`INSERT INTO weeklyGoals (id, weekStart, progress, title, target, unit, everyWeek, seriesId)
				SELECT ?1, ?2, 0, title, target, unit, everyWeek, seriesId FROM weeklyGoals AS ended WHERE id = ?3
				AND NOT EXISTS (SELECT 1 FROM weeklyGoals WHERE seriesId = ended.seriesId AND weekStart > ended.weekStart)
				ON CONFLICT DO NOTHING`,
				occurrenceId(seriesId ?? id, monday),
				monday,
				id,
			),
		);
		return [
			...starts,
			goalTable.change(`UPDATE weeklyGoals INDEXED BY goalsToCarry SET carried = 1 WHERE ${TO_CARRY}`, monday),
		];
	});
}

/** Gives the goal with its new count, unless it is gone. */
export function countGoal(id: string, step: 1 | -1): Promise<WeeklyGoal | null> {
	return commit(async () => {
		const goal = await goalTable.byId(id).load();
		const counted = goal && { ...goal, progress: Math.max(goal.progress + step, 0) };
		return { result: counted, changes: counted ? goalTable.put(counted, goal) : [] };
	});
}
