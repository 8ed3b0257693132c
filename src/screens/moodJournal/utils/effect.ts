import { sum } from "@/utils/sum";

/** A day whose mood is known, and whether a habit held on it. `day` counts calendar days from any start. */
export type Sample = { day: number; mood: number; holds: boolean };

/** One number for each sample. */
type Column = number[];

/** Moods are whole numbers, so a few days can agree exactly by luck. */
const SMALLEST_SPREAD = 0.3;

/** A few weeks understate how much one day resembles the last, so some likeness is always assumed. */
const CARRY_OVER = { min: 0.4, max: 0.8 };

/** What is left of a column below this is rounding error. */
const NOTHING = 1e-9;

const dot = (a: Column, b: Column): number => a.reduce((total, value, index) => total + value * (b[index] ?? 0), 0);

/** Makes a function that leaves only what `columns` cannot account for. */
function remainderAfter(columns: Column[]): (column: Column) => Column {
	const axes: Column[] = [];
	const remainderOf = (column: Column): Column =>
		axes.reduce((rest, axis) => {
			const along = dot(rest, axis) / dot(axis, axis);
			return rest.map((value, index) => value - along * (axis[index] ?? 0));
		}, column);

	for (const column of columns) {
		const axis = remainderOf(column);
		if (dot(axis, axis) > NOTHING) axes.push(axis);
	}
	return remainderOf;
}

/** How much of a day's distance from what its habits predict is still there on the next day. */
function carryOver(samples: readonly Sample[], distances: Column): number {
	const products = samples.flatMap(({ day }, index) =>
		samples[index - 1]?.day === day - 1 ? (distances[index - 1] ?? 0) * (distances[index] ?? 0) : [],
	);
	const measured = sum(products) / products.length / (dot(distances, distances) / distances.length + NOTHING) || 0;
	// Measuring from a sample's own averages falls short by about 2 / n.
	return Math.min(Math.max(measured + 2 / samples.length, CARRY_OVER.min), CARRY_OVER.max);
}

/** Another habit on these samples' days. A day that does not say is neither with it nor without. */
function columnsOf(other: readonly Sample[], samples: readonly Sample[]): Column[] {
	const holdsOn = new Map(other.map(({ day, holds }) => [day, holds]));
	return [true, false].map((side) => samples.map(({ day }) => Number(holdsOn.get(day) === side)));
}

/**
 * A habit's effect once `others` are allowed for, in points and in standard errors, by generalised least squares. Each
 * day first loses what the day before it predicts, so a run of days counts for little more than its start and its end.
 */
export function effectOf(
	samples: readonly Sample[],
	others: readonly (readonly Sample[])[],
): { points: number; errors: number } {
	const known = [samples.map(() => 1), ...others.flatMap((other) => columnsOf(other, samples))];
	const [holds, moods] = [samples.map((sample) => Number(sample.holds)), samples.map((sample) => sample.mood)];
	const carried = carryOver(samples, remainderAfter([...known, holds])(moods));
	const shares = samples.map(({ day }, index) => carried ** (day - (samples[index - 1]?.day ?? -Infinity)));
	const fresh = (column: Column): Column =>
		shares.map((share, index) => ((column[index] ?? 0) - share * (column[index - 1] ?? 0)) / Math.sqrt(1 - share ** 2));

	const remainderOf = remainderAfter(known.map(fresh));
	const [habit, mood] = [remainderOf(fresh(holds)), remainderOf(fresh(moods))];
	if (dot(habit, habit) < NOTHING) return { points: 0, errors: 0 };

	const points = dot(habit, mood) / dot(habit, habit);
	const variance = (dot(mood, mood) - points * dot(habit, mood)) / (samples.length - 2 - others.length);
	return { points, errors: points / Math.sqrt(Math.max(variance, SMALLEST_SPREAD ** 2) / dot(habit, habit)) };
}
