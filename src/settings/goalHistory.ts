import type { Day } from "@/types/time";
import { changedFields, hasAny } from "@/utils/changedFields";
import { goalsOn } from "./goals";
import type { DailyGoals, PastGoals, Settings, SettingsHistory } from "./types";

type Goal = keyof DailyGoals;

/** The days that have entries held against a goal, and that goal's history where they were logged. */
export type ScoredDays = { goal: Goal; days: Day[]; history: SettingsHistory };

const isSameGoals = (a: DailyGoals, b: DailyGoals): boolean => !hasAny(changedFields(a, b));

/**
 * Past goals under which each day keeps each goal that it had, and `current` holds from today on. Where two give a day
 * the same goal, the later in the list counts. It is one of the `known` histories if that fits, or else the shortest.
 */
export function historyFor(scored: ScoredDays[], known: PastGoals[][], current: Settings, today: Day): PastGoals[] {
	const kept = new Map<Day, DailyGoals>();
	for (const { goal, days, history } of scored) {
		for (const day of days.filter((each) => each < today)) {
			const goals = goalsOn(history, day);
			kept.set(day, { ...(kept.get(day) ?? goals), [goal]: goals[goal] });
		}
	}

	const days = [...kept].sort(([a], [b]) => (a < b ? -1 : 1));
	function fits(pastGoals: PastGoals[]): boolean {
		const history = { ...current, pastGoals };
		return scored.every(({ goal, days }) =>
			days.every((day) => day >= today || goalsOn(history, day)[goal] === kept.get(day)?.[goal]),
		);
	}

	return (
		known.find(fits) ??
		days.flatMap(([, goals], index) => {
			const [id, next] = days[index + 1] ?? [today, current];
			return isSameGoals(goals, next) ? [] : { ...goals, id };
		})
	);
}
