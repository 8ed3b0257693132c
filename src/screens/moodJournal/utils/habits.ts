import type { DayFacts } from "@/screens/daily/utils/facts";
import { isMet, progressOn, type GoalPart } from "@/screens/daily/utils/progress";
import type { MoodMoment, MoodTag } from "@/screens/modules/Mood";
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

const goalMet = (part: GoalPart): Test =>
	reached((day) => {
		const progress = progressOn(day)[part];
		return progress && isMet(progress);
	});

function isShortNight(day: JournalDay): boolean | undefined {
	const { sleep } = progressOn(day);
	return sleep && sleep.amount <= sleep.goal - SHORT_BY_MIN;
}

const TESTS = {
	sleep: isShortNight,
	activity: reached(({ activity }) => (activity?.minutes ?? 0) >= ACTIVE_MIN),
	water: goalMet("water"),
	fast: reached(({ fasts }) => fasts.some(({ isCompleted }) => isCompleted)),
	tasks: goalMet("tasks"),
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
