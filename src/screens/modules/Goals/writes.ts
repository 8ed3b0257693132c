import { commit, type Change } from "@/database";
import { removeIfConfirmed } from "@/hooks";
import { t } from "@/i18n";
import { SETTINGS } from "@/settings";
import type { Day } from "@/types/time";
import { changedFields } from "@/utils/changedFields";
import { isoWeekday, weekMonday } from "@/utils/days";
import { goalsOfWeek, goalTable, weeksToCarry } from "./database";
import type { WeeklyGoal } from "./types";
import { carriedTo, goesOn, isSameGoal } from "./utils/weeks";

/** Starts today's week with each repeating goal. */
export function startWeekGoals(today: Day): Promise<void> {
	return commit(async () => {
		// Only a Sunday's week depends on the setting, so on other days it need not be read.
		const monday = weekMonday(today, isoWeekday(today) === 7 ? (await SETTINGS.load()).weekStart : "mon");
		const stored = await weeksToCarry(monday);
		if (stored.length === 0) return [];
		const present = await goalsOfWeek(monday).load();
		const weeksOf = (seriesId: string | null): WeeklyGoal[] => stored.filter((goal) => goal.seriesId === seriesId);
		const seriesIds = [...new Set(stored.map(({ seriesId }) => seriesId))];
		return goalTable.replace(
			stored,
			seriesIds.flatMap((seriesId) => carriedTo(monday, weeksOf(seriesId), present)),
			() => false,
		);
	});
}

/** A later week, which a wrong clock may have left, must not bring the goal back. */
function ending({ seriesId, weekStart }: WeeklyGoal): Change {
	return goalTable.update("everyWeek = 0 WHERE seriesId = ? AND weekStart > ?", seriesId, weekStart);
}

/** A goal that is moved to a week that has it already adds its count there. Moved back, it goes on where it was, at 0. */
function joining(goal: WeeklyGoal, saved: WeeklyGoal, twin: WeeklyGoal): Change[] {
	const { seriesId, everyWeek, ...edits } = changedFields(goal, saved);
	const joined = { ...twin, ...edits, progress: twin.progress + goal.progress };
	if (!goesOn(goal))
		return [goalTable.put(joined, twin), goalTable.remove(goal.id), ...(goesOn(saved) ? [ending(saved)] : [])];
	if (goal.weekStart < saved.weekStart) return [goalTable.put(joined, twin), goalTable.put({ ...saved, progress: 0 })];
	const repeating = { ...joined, everyWeek: true, seriesId: goal.seriesId };
	return [ending(saved), goalTable.put(repeating), goalTable.remove(goal.id)];
}

export function saveGoal(goal: WeeklyGoal, saved: WeeklyGoal | undefined): Promise<void> {
	return commit(async () => {
		const isMoved = saved !== undefined && saved.weekStart !== goal.weekStart;
		const twin = isMoved && (await goalsOfWeek(goal.weekStart).load()).find((other) => isSameGoal(other, saved));
		if (twin) return joining(goal, saved, twin);
		const isEnded = saved && goesOn(saved) && (isMoved || !goal.everyWeek);
		return [goalTable.put(goal, saved), ...(isEnded ? [ending(saved)] : [])];
	});
}

/** Resolves to false if the user calls it off. */
export function removeGoal(goal: WeeklyGoal): Promise<void | false> {
	const removing = goalTable.remove(goal.id);
	return goesOn(goal)
		? removeIfConfirmed(t("goals.deleteRepeatTitle"), [removing, ending(goal)])
		: removeIfConfirmed(t("goals.deleteTitle"), removing);
}

/** Gives the goal with its new count, unless it is gone. */
export function countGoal(id: string, step: 1 | -1): Promise<WeeklyGoal | null> {
	return commit(async () => {
		const goal = await goalTable.byId(id).load();
		const counted = goal && { ...goal, progress: Math.max(goal.progress + step, 0) };
		return { result: counted, changes: counted ? goalTable.put(counted, goal) : [] };
	});
}
