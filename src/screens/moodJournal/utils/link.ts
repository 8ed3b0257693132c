import { sum } from "@/utils/sum";
import { effectOf, type Sample } from "./effect";

/**
 * "alike" is too small a gap to matter, "chance" is one that luck could have made, and "explained" is one that a
 * stronger link accounts for.
 */
export type Verdict = "tooFew" | "alike" | "chance" | "explained" | "clear";

/** One habit's days, oldest first. */
type Trial = readonly Sample[];

export const DAYS_A_SIDE = 5;
const SMALLEST_GAP = 0.5;

/** In standard errors, for up to this many comparisons. docs/mood.md has the rates that it gives. */
const BAR = { height: 2.85, comparisons: 12 };

/** In standard errors: what a link must keep when one other habit with a gap of its own is allowed for too. */
const BAR_BESIDE_RIVAL = 2.25;

function gapOf(trial: Trial): number {
	const moodWhen = (wanted: boolean): number => {
		const moods = trial.filter(({ holds }) => holds === wanted).map(({ mood }) => mood);
		return sum(moods) / moods.length;
	};
	return moodWhen(true) - moodWhen(false);
}

/** Higher with many comparisons, since each is another chance of a fluke, and with few days, as Student's t is. */
function barFor(dayCount: number, comparisons: number): number {
	const normal = Math.sqrt(BAR.height ** 2 + 2 * Math.log(Math.max(comparisons / BAR.comparisons, 1)));
	return normal + (normal ** 3 + normal) / (4 * (dayCount - 2));
}

function isComparable(trial: Trial): boolean {
	const daysWith = trial.filter(({ holds }) => holds).length;
	return Math.min(daysWith, trial.length - daysWith) >= DAYS_A_SIDE;
}

function strengthOf(trial: Trial, allowedFor: readonly Trial[]): number {
	const others = allowedFor.filter((other) => other !== trial);
	return Math.sign(gapOf(trial)) * effectOf(trial, others).errors;
}

/** The habits that may as well be behind its gap. One that marks the very same days is the same link, and no rival. */
function rivalsOf(trial: Trial, others: readonly Trial[], clear: readonly Trial[]): Trial[] {
	return others.filter((other) => {
		const strength = strengthOf(trial, [...clear, other]);
		return strength !== 0 && strength < BAR_BESIDE_RIVAL;
	});
}

/** Strongest first. Each must still stand once the others are allowed for. */
function clearAmong(candidates: readonly Trial[], comparisons: number): Trial[] {
	const marginOf = (trial: Trial, clear: Trial[]): number =>
		strengthOf(trial, clear) - barFor(trial.length - clear.length, comparisons);
	// Where every day has one of a few tags, two can be equally strong. The one with the wider gap is then taken.
	let waiting = [...candidates].sort((a, b) => Math.abs(gapOf(b)) - Math.abs(gapOf(a)));
	let clear: Trial[] = [];

	for (;;) {
		const margins = waiting.map((trial) => Math.round(marginOf(trial, clear) * 1e6));
		const best = Math.max(...margins);
		const strongest = waiting[margins.indexOf(best)];
		if (!strongest || best < 0) return clear;
		waiting = waiting.filter((trial) => trial !== strongest);
		// Of two habits that go together, luck can put the idle one ahead, so neither is named.
		const rivals = rivalsOf(strongest, waiting, clear);
		waiting = waiting.filter((trial) => !rivals.includes(trial));
		if (rivals.length > 0) continue;
		const joined = [...clear, strongest];
		clear = joined.filter((trial) => trial === strongest || marginOf(trial, joined) >= 0);
	}
}

/** A verdict for each trial. They are judged together, since habits overlap. */
export function verdictsOn(trials: readonly Trial[]): Verdict[] {
	const comparable = trials.filter(isComparable);
	const candidates = comparable.filter((trial) => Math.abs(gapOf(trial)) >= SMALLEST_GAP);
	const clear = clearAmong(candidates, comparable.length);

	return trials.map((trial) => {
		if (!candidates.includes(trial)) return comparable.includes(trial) ? "alike" : "tooFew";
		if (clear.includes(trial)) return "clear";
		const isMostlyGone = effectOf(trial, clear).points / effectOf(trial, []).points < 0.5;
		return isMostlyGone ? "explained" : "chance";
	});
}
