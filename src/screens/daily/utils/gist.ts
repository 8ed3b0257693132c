import type { DayFacts } from "./facts";
import { SHORT_SLEEP_MIN } from "./notes";
import { isMet, progressOn, type GoalPart } from "./progress";

export type Mention = { part: GoalPart; isMet: boolean };

type Gist = { followsShortNight: boolean; mentions: Mention[] };

const MOST_MENTIONS = 2;
const BY_INTEREST = ["sleep", "activity", "tasks", "water"] as const;

/** What a day's sentence tells besides its mood: a short night and the goals that were met, or else what was logged. */
export function gistOf(facts: DayFacts): Gist {
	const { mood, sleep } = facts;
	const progress = progressOn(facts);
	const logged = BY_INTEREST.filter((part) => progress[part]).map((part) => ({ part, isMet: isMet(progress[part]) }));
	const met = logged.filter((mention) => mention.isMet);
	const unmet = logged.filter((mention) => !mention.isMet);
	if (mood && sleep && sleep.minutes < SHORT_SLEEP_MIN && !isMet(progress.sleep)) {
		return { followsShortNight: true, mentions: met.slice(0, MOST_MENTIONS - 1) };
	}
	// Beside a mood, an amount short of its goal is told only when no goal was met.
	const mentions = [...met, ...(mood ? unmet.slice(0, met.length > 0 ? 0 : 1) : unmet)];
	return { followsShortNight: false, mentions: mentions.slice(0, MOST_MENTIONS) };
}
