import type { DayFacts } from "@/screens/daily/utils/facts";
import { activeMinutes, periodStats, type Measure, type PeriodStats } from "@/screens/daily/utils/periodStats";
import { scoreDay } from "@/screens/daily/utils/score";
import type { Day } from "@/types/time";
import { percentReached } from "@/utils/percent";
import { sum } from "@/utils/sum";
import type { Units } from "@/utils/units";

type Goal = { progress: number; target: number };

/** `facts` holds the week before and then the week itself. */
type Logged = { facts: DayFacts[]; goals: Goal[]; goalsBefore: Goal[] };

export type Tally = { done: number; of: number };

type Totals = {
	activeMin: number | undefined;
	tasks: Tally;
	goals: Tally & { percent: number };
	fasts: Tally & { averageMin: number };
};

export type WeekReview = {
	/** All seven. A day that is still to come has no score. */
	scores: { date: Day; score: number | null }[];
	/** The days up to today. */
	days: DayFacts[];
	stats: Record<Measure, PeriodStats>;
	totals: Totals;
	totalsBefore: Totals;
};

export const WEEK_DAYS = 7;

function totalsOf(days: DayFacts[], goals: Goal[]): Totals {
	const fasts = days.flatMap((facts) => facts.fasts);
	const percents = goals.map(percentReached);
	return {
		activeMin: activeMinutes(days),
		tasks: { done: sum(days.map(({ tasks }) => tasks.done)), of: sum(days.map(({ tasks }) => tasks.due)) },
		goals: {
			done: goals.filter(({ progress, target }) => progress >= target).length,
			of: goals.length,
			percent: Math.floor(sum(percents) / Math.max(goals.length, 1)),
		},
		fasts: {
			done: fasts.filter(({ isCompleted }) => isCompleted).length,
			of: fasts.length,
			averageMin: Math.round(sum(fasts.map(({ minutes }) => minutes)) / Math.max(fasts.length, 1)),
		},
	};
}

export const isComplete = ({ done, of }: Tally): boolean => of > 0 && done === of;

/** A week in progress is compared with the same days of the one before. Weekly goals have no days, so they count whole. */
export function reviewWeek({ facts, goals, goalsBefore }: Logged, today: Day, units: Units): WeekReview {
	const week = facts.slice(WEEK_DAYS);
	const days = week.filter(({ date }) => date <= today);
	const before = facts.slice(0, days.length);
	const statsOf = (measure: Measure): PeriodStats => periodStats(measure, { days, before }, units);
	return {
		scores: week.map((day) => ({ date: day.date, score: days.includes(day) ? scoreDay(day).score : null })),
		days,
		stats: {
			score: statsOf("score"),
			mood: statsOf("mood"),
			sleep: statsOf("sleep"),
			activity: statsOf("activity"),
			water: statsOf("water"),
			weight: statsOf("weight"),
		},
		totals: totalsOf(days, goals),
		totalsBefore: totalsOf(before, goalsBefore),
	};
}
