import { dailyLogQuery, type DayByDay, type Query } from "@/database";
import { DAILY_ACTIVITY } from "@/screens/modules/Activity";
import { DAILY_FASTS } from "@/screens/modules/Fasting";
import { DAILY_MOODS, dailyAverage } from "@/screens/modules/Mood";
import { DAILY_SLEEP } from "@/screens/modules/Sleep";
import { DAILY_TASKS } from "@/screens/modules/Tasks";
import { DAILY_WATER, hydrationOf } from "@/screens/modules/Water";
import { DAILY_WEIGHT } from "@/screens/modules/Weight";
import { goalsOn, type SettingsHistory } from "@/settings";
import type { Day } from "@/types/time";
import { daysBetween, daysFrom, shiftDay } from "@/utils/days";
import { asTracked, WEIGHT_WINDOW_DAYS, type DayFacts } from "./utils/facts";
import { isOnTarget } from "./utils/progress";

const SOURCES = {
	moods: DAILY_MOODS,
	sleep: DAILY_SLEEP,
	water: DAILY_WATER,
	activity: DAILY_ACTIVITY,
	weight: DAILY_WEIGHT,
	tasks: DAILY_TASKS,
	fasts: DAILY_FASTS,
};

export type FactsLog = DayByDay<typeof SOURCES>;

const logBetween = dailyLogQuery(SOURCES);

/** One read of all that was logged on a range of days. It starts earlier, for the weights that the first is compared with. */
export function factsBetween(first: Day, last: Day): Query<FactsLog> {
	return logBetween(shiftDay(first, -WEIGHT_WINDOW_DAYS), last);
}

export function factsOn(date: Day, log: FactsLog, settings: SettingsHistory): DayFacts {
	const goals = goalsOn(settings, date);
	const [water, weight] = [log.water[date], log.weight[date]];
	const daysBefore = daysFrom(shiftDay(date, -WEIGHT_WINDOW_DAYS), WEIGHT_WINDOW_DAYS);
	const facts = {
		date,
		goals,
		mood: dailyAverage(log.moods[date] ?? []),
		sleep: log.sleep[date],
		water: water && hydrationOf(water, goals.waterGoalMl, settings.units),
		activity: log.activity[date],
		tasks: log.tasks[date] ?? { due: 0, done: 0 },
		kg: weight?.kg,
		isOnTarget: weight !== undefined && isOnTarget(weight, goals.targetKg),
		kgBefore: daysBefore.flatMap((day) => log.weight[day]?.kg ?? []),
		fasts: (log.fasts[date] ?? []).map(({ minutes, isCompleted }) => ({ minutes, isCompleted: isCompleted === 1 })),
	};
	return asTracked(facts, settings);
}

/** Each day of the range that `factsBetween` was given, oldest first. */
export function dailyFacts(log: FactsLog, settings: SettingsHistory): DayFacts[] {
	const first = shiftDay(log.first, WEIGHT_WINDOW_DAYS);
	return daysFrom(first, daysBetween(first, log.last) + 1).map((date) => factsOn(date, log, settings));
}
