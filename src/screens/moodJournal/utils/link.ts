import { sum } from "@/utils/sum";

/** A day whose mood is known, and whether a habit held on it. `day` counts calendar days from any start. */
export type Sample = { day: number; mood: number; holds: boolean };

/** "alike" is too small a gap to matter, and "chance" is one that luck could have made. */
export type Verdict = "tooFew" | "alike" | "chance" | "clear";

export const DAYS_A_SIDE = 5;
const SMALLEST_GAP = 0.5;
/** Moods are whole numbers, so a few days can agree exactly by luck. */
const SMALLEST_SPREAD = 0.3;
/** A few weeks understate how much one day resembles the last, so some likeness is always assumed. */
const CARRY_OVER = { min: 0.4, max: 0.8 };
/** In standard errors, for up to this many comparisons. docs/mood.md has the rates that it gives. */
const BAR = { height: 2.95, comparisons: 12 };

const average = (values: readonly number[]): number => sum(values) / values.length;

const moodWhen = (samples: readonly Sample[], wanted: boolean): number =>
	average(samples.filter(({ holds }) => holds === wanted).map(({ mood }) => mood));

/** How much of a day's distance from its side's average is still there on the next day. */
function carryOver(samples: readonly Sample[]): number {
	const [withIt, without] = [moodWhen(samples, true), moodWhen(samples, false)];
	const distance = ({ mood, holds }: Sample): number => mood - (holds ? withIt : without);
	const products = samples.flatMap((sample, index) => {
		const before = samples[index - 1];
		return before?.day === sample.day - 1 ? distance(before) * distance(sample) : [];
	});
	const measured = average(products) / average(samples.map((sample) => distance(sample) ** 2)) || 0;
	// Measuring from a sample's own averages falls short by about 2 / n.
	return Math.min(Math.max(measured + 2 / samples.length, CARRY_OVER.min), CARRY_OVER.max);
}

/**
 * The habit's effect in standard errors, by generalised least squares. Each day first loses what the day before it
 * predicts, so a run of days counts for little more than its start and its end.
 */
function strengthOf(samples: readonly Sample[]): number {
	const carried = carryOver(samples);
	const fresh = (read: (sample: Sample) => number): number[] =>
		samples.map((sample, index) => {
			const before = samples[index - 1];
			if (!before) return read(sample);
			const share = carried ** (sample.day - before.day);
			return (read(sample) - share * read(before)) / Math.sqrt(1 - share ** 2);
		});
	const dot = (a: number[], b: number[]): number => sum(a.map((value, index) => value * (b[index] ?? 0)));

	const [level, habit, mood] = [fresh(() => 1), fresh(({ holds }) => Number(holds)), fresh((day) => day.mood)];
	const aboutLevel = (a: number[], b: number[]): number =>
		dot(a, b) - (dot(a, level) * dot(b, level)) / dot(level, level);
	const effect = aboutLevel(habit, mood) / aboutLevel(habit, habit);
	const variance = (aboutLevel(mood, mood) - effect * aboutLevel(habit, mood)) / (samples.length - 2);
	return effect / Math.sqrt(Math.max(variance, SMALLEST_SPREAD ** 2) / aboutLevel(habit, habit));
}

/** Higher with many comparisons, since each is another chance of a fluke, and with few days, as Student's t is. */
function barFor(dayCount: number, comparisons: number): number {
	const normal = Math.sqrt(BAR.height ** 2 + 2 * Math.log(Math.max(comparisons / BAR.comparisons, 1)));
	return normal + (normal ** 3 + normal) / (4 * (dayCount - 2));
}

export function isComparable(samples: readonly Sample[]): boolean {
	const daysWith = samples.filter(({ holds }) => holds).length;
	return Math.min(daysWith, samples.length - daysWith) >= DAYS_A_SIDE;
}

/** `samples` is oldest first, and `comparisons` is how many habits are being tried on these days. */
export function verdictOn(samples: readonly Sample[], comparisons: number): Verdict {
	if (!isComparable(samples)) return "tooFew";
	const gap = moodWhen(samples, true) - moodWhen(samples, false);
	if (Math.abs(gap) < SMALLEST_GAP) return "alike";
	return Math.sign(gap) * strengthOf(samples) >= barFor(samples.length, comparisons) ? "clear" : "chance";
}
