import { useClock, useQuery } from "@/hooks";
import { activityTotals } from "@/screens/modules/Activity";
import { useMoodAverage, type DailyAverage } from "@/screens/modules/Mood";
import { sleepTotals } from "@/screens/modules/Sleep";
import { taskProgress } from "@/screens/modules/Tasks";
import { waterTotals } from "@/screens/modules/Water";
import { weightsBetween } from "@/screens/modules/Weight";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { daysFrom, shiftDay } from "@/utils/days";
import { isEveningOrPast, WEIGHT_WINDOW_DAYS, type DayFacts } from "./utils/facts";
import { notesFor, type Note } from "./utils/notes";
import { scoreDay, type Score } from "./utils/score";

export type DaySummary = Score & { facts: DayFacts; mood: DailyAverage | null; notes: Note[] };

/** A day's summary against the current goals; undefined until its entries have loaded. */
export function useDaySummary(date: Day): DaySummary | undefined {
	const goals = useSettings();
	const isLate = useClock(({ now }) => isEveningOrPast(date, now));
	const windowStart = shiftDay(date, -WEIGHT_WINDOW_DAYS);
	const mood = useMoodAverage(date);
	const sleep = useQuery(sleepTotals(date, date));
	const water = useQuery(waterTotals(date, date));
	const activity = useQuery(activityTotals(date, date));
	const weights = useQuery(weightsBetween(windowStart, date));
	const tasks = useQuery(taskProgress(date));
	if (mood === undefined || !sleep || !water || !activity || !weights || !tasks) return undefined;

	const facts: DayFacts = {
		mood: mood?.mean,
		sleepMin: sleep[date],
		waterMl: water[date],
		activityMin: activity[date],
		tasks,
		kg: weights[date],
		kgBefore: daysFrom(windowStart, WEIGHT_WINDOW_DAYS).flatMap((day) => weights[day] ?? []),
		isEveningOrPast: isLate,
	};
	const scored = scoreDay(facts, goals);
	return { ...scored, facts, mood, notes: notesFor(facts, goals, scored.score !== null) };
}
