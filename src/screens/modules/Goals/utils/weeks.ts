import type { Day } from "@/types/time";
import { occurrenceId } from "@/utils/occurrenceId";
import { isSameText } from "@/utils/readText";
import type { WeeklyGoal } from "../types";

/** Whether the weeks after it are to start with this goal. */
export const goesOn = ({ everyWeek, carried }: WeeklyGoal): boolean => everyWeek && !carried;

/** Whether the user would take two goals for the same one. "Run" in km is not "Run" in times. */
export function isSameGoal(a: WeeklyGoal, b: WeeklyGoal): boolean {
	if (a.seriesId !== null && a.seriesId === b.seriesId) return true;
	return isSameText(a.title, b.title) && (!a.unit || !b.unit || isSameText(a.unit, b.unit));
}

const isUntouchedCopy = (goal: WeeklyGoal, of: WeeklyGoal): boolean =>
	goal.progress === 0 &&
	(["title", "target", "unit", "everyWeek"] as const).every((field) => goal[field] === of[field]);

/** Takes back the weeks that were started too early, by a wrong clock or another first day of the week, and never used. */
function withoutEarlyWeeks(weeks: readonly WeeklyGoal[], monday: Day): readonly WeeklyGoal[] {
	const [previous, last] = [weeks.at(-2), weeks.at(-1)];
	if (!previous || !last || last.weekStart <= monday || !goesOn(last) || !isUntouchedCopy(last, previous)) return weeks;
	return withoutEarlyWeeks([...weeks.slice(0, -2), { ...previous, carried: false }], monday);
}

/**
 * One goal's weeks, oldest first, as they stand in the week of `monday`, which already has the goals `present`. It starts
 * there at 0, unless it was typed there. Weeks that passed unseen get none.
 */
export function carriedTo(
	monday: Day,
	stored: readonly WeeklyGoal[],
	present: readonly WeeklyGoal[],
): readonly WeeklyGoal[] {
	const weeks = withoutEarlyWeeks(stored, monday);
	const past = weeks.filter(({ weekStart }) => weekStart <= monday);
	const ahead = weeks.slice(past.length);
	const latest = past.pop();
	if (!latest) return stored;

	const withLatest = (carried: boolean): WeeklyGoal[] => [
		...past.map((goal) => ({ ...goal, carried: true })),
		{ ...latest, carried },
		...ahead,
	];
	const isRunning = latest.everyWeek && [latest, ...ahead].some(goesOn);
	if (!isRunning) return withLatest(latest.carried);
	if (latest.weekStart === monday) return withLatest(false);

	const typed = present.find((goal) => isSameGoal(goal, latest));
	if (typed) return withLatest(typed.everyWeek);
	const id = occurrenceId(latest.seriesId ?? latest.id, monday);
	return [...withLatest(true), { ...latest, id, weekStart: monday, progress: 0, carried: false }];
}
