import type { DailyAverage } from "@/screens/modules/Mood";
import type { WaterProgress } from "@/screens/modules/Water";
import type { DailyGoals, Settings } from "@/settings";
import type { Day, Timestamp } from "@/types/time";
import { hasAny } from "@/utils/changedFields";
import { dayOf, timeOf } from "@/utils/timestamps";

/** What was logged for one day, with the goals that held on it. A metric without an entry is unknown, never zero. */
export type DayFacts = {
	date: Day;
	goals: DailyGoals;
	mood: DailyAverage | null;
	sleep: { minutes: number; quality: number } | undefined;
	water: WaterProgress | undefined;
	activity: { minutes: number; steps: number } | undefined;
	tasks: { due: number; done: number };
	kg: number | undefined;
	isOnTarget: boolean;
	/** The weights of the days before that it is compared with. */
	kgBefore: number[];
	/** Those that ended on this day. */
	fasts: { minutes: number; isCompleted: boolean }[];
	/** Set when something is switched off, and so missing above. The score and an export still count it. */
	withUntracked?: DayFacts;
};

/** Takes out what the owner does not want shown, so that nothing that words a day can come upon it. */
export function asTracked(facts: DayFacts, settings: Settings): DayFacts {
	const hidden = {
		...(!settings.tracksSleep && { sleep: undefined }),
		...(!settings.tracksActivity && { activity: undefined }),
		...(!settings.tracksWater && { water: undefined }),
		...(!settings.tracksWeight && { kg: undefined, isOnTarget: false }),
		...(!settings.tracksFasting && { fasts: [] }),
	};
	return hasAny(hidden) ? { ...facts, ...hidden, withUntracked: facts } : facts;
}

export const wholeDay = (facts: DayFacts): DayFacts => facts.withUntracked ?? facts;

export const WEIGHT_WINDOW_DAYS = 7;

export function isEveningOrPast(date: Day, now: Timestamp): boolean {
	return `${dayOf(now)} ${timeOf(now)}` >= `${date} 18:00`;
}
