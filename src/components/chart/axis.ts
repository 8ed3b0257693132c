/** Four equal steps from `min` to `max`. */
export type Axis = { min: number; max: number };

export const AXIS_STEPS = 4;

/** The axis with the smallest round step that holds all the values. */
export function axisAround(values: readonly number[], startsAtZero: boolean): Axis {
	const low = startsAtZero ? 0 : Math.min(...values);
	const high = Math.max(...values);
	for (let power = 1; ; power *= 10) {
		for (const step of [1, 2, 3, 5].map((digit) => digit * power)) {
			const min = Math.floor(low / step) * step;
			if (min + step * AXIS_STEPS >= high) return { min, max: min + step * AXIS_STEPS };
		}
	}
}

/** How many times taller a target may make an axis before the values read as a flat line. */
const MOST_STRETCH = 2;

/** The axis around the values, which also holds the target unless that would flatten them. */
export function axisTowards(values: readonly number[], target: number | undefined): Axis {
	const own = axisAround(values, false);
	const wider = target === undefined ? own : axisAround([...values, target], false);
	return wider.max - wider.min <= MOST_STRETCH * (own.max - own.min) ? wider : own;
}

export const holds = ({ min, max }: Axis, value: number): boolean => value >= min && value <= max;
