import type { MoodTag } from "@/screens/modules/Mood";
import type { Time } from "@/types/time";
import { isoWeekday } from "@/utils/days";
import { fraction, meanOf, type Fraction } from "@/utils/fraction";
import { timeOf } from "@/utils/timestamps";
import { habitsWith, type Habit, type JournalDay } from "./habits";
import { verdictsOn, type Verdict } from "./link";

export const PATTERN_DAYS = 90;

/** The mean of some daily averages or entries, and how many they are. */
export type Figure = { mean: Fraction | null; count: number };

export const figureOf = (means: readonly Fraction[]): Figure => ({ mean: meanOf(means), count: means.length });

export type Comparison = { habit: Habit; verdict: Verdict; withIt: Figure; without: Figure };

/** `days` is every calendar day of the span, oldest first. */
export function compareHabits(
	days: readonly JournalDay[],
	tags: readonly MoodTag[],
	isWanted: (habit: Habit) => boolean = () => true,
): Comparison[] {
	const tried = habitsWith(tags)
		.filter(isWanted)
		.map((habit) => ({
			habit,
			samples: days.flatMap((facts, day) => {
				const holds = facts.mood ? habit.holdsOn(facts) : undefined;
				if (!facts.mood || holds === undefined) return [];
				return { day, holds, mood: facts.mood.total / facts.mood.count, mean: facts.mood.mean };
			}),
		}));
	const verdicts = verdictsOn(tried.map(({ samples }) => samples));
	return tried.map(({ habit, samples }, index) => {
		const side = (wanted: boolean): Figure =>
			figureOf(samples.flatMap(({ holds, mean }) => (holds === wanted ? mean : [])));
		return { habit, verdict: verdicts[index] ?? "tooFew", withIt: side(true), without: side(false) };
	});
}

export function moodOnWeekday(days: readonly JournalDay[], weekday: number): Figure {
	return figureOf(days.flatMap(({ date, mood }) => (mood && isoWeekday(date) === weekday ? mood.mean : [])));
}

export const DAY_PARTS = ["morning", "afternoon", "evening", "night"] as const;

type DayPart = (typeof DAY_PARTS)[number];

function partOf(time: Time): DayPart {
	if (time < "05:00") return "night";
	if (time < "12:00") return "morning";
	return time < "18:00" ? "afternoon" : "evening";
}

export function moodInPart(days: readonly JournalDay[], part: DayPart): Figure {
	const moments = days.flatMap((day) => day.moments).filter(({ at }) => at && partOf(timeOf(at)) === part);
	return figureOf(moments.map(({ score }) => fraction(score)));
}
