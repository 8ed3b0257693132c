import type { MoodMoment, MoodTag } from "@/screens/modules/Mood";
import type { DayFacts } from "@/screens/summary/utils/facts";
import { isoWeekday } from "@/utils/days";

export type JournalDay = DayFacts & { moments: MoodMoment[]; isOver: boolean };

/** Undefined where the day does not say. */
type Test = (day: JournalDay) => boolean | undefined;

const SHORT_BY_MIN = 60;
const ACTIVE_MIN = 30;

/** What has not happened yet today may still happen. */
const reached =
	(test: Test): Test =>
	(day) =>
		test(day) || (day.isOver ? test(day) : undefined);

const TESTS = {
	sleep: ({ sleep, goals }) => sleep && sleep.minutes <= Math.round(goals.sleepGoalH * 60) - SHORT_BY_MIN,
	activity: reached(({ activity }) => (activity?.minutes ?? 0) >= ACTIVE_MIN),
	water: reached(({ water }) => water && water.total >= water.goal),
	fast: reached(({ fasts }) => fasts.some(({ isCompleted }) => isCompleted)),
	tasks: reached(({ tasks }) => (tasks.due > 0 ? tasks.done === tasks.due : undefined)),
	weekend: ({ date }) => isoWeekday(date) >= 6,
} satisfies Record<string, Test>;

export type Habit = { id: string; kind: keyof typeof TESTS | "tag"; tag: string; holdsOn: Test };

/** All that mood is compared against. `tag` is a tag's name, and empty for the others. */
export function habitsWith(tags: readonly MoodTag[]): Habit[] {
	const kinds = Object.keys(TESTS) as (keyof typeof TESTS)[];
	return [
		...kinds.map((kind): Habit => ({ id: kind, kind, tag: "", holdsOn: TESTS[kind] })),
		...tags.map(({ id, name }): Habit => ({
			id,
			kind: "tag",
			tag: name,
			holdsOn: ({ moments }) => moments.some(({ tagIds }) => tagIds.includes(id)),
		})),
	];
}
