import { Problem } from "./problems";
import { readNumber, type NumberRange } from "./readNumber";

export type Units = "metric" | "imperial";

/** A unit that the user reads and types, beside the kg or ml that is stored. */
export type Unit = {
	symbol: string;
	/** One of this unit, in the stored unit. */
	size: number;
	decimals?: 1;
	/** Fine enough that a typed value reads back as typed. */
	storedDecimals: number;
};

export const MASS: Record<Units, Unit> = {
	metric: { symbol: "kg", size: 1, decimals: 1, storedDecimals: 1 },
	imperial: { symbol: "lb", size: 0.45359237, decimals: 1, storedDecimals: 3 },
};

export const VOLUME: Record<Units, Unit> = {
	metric: { symbol: "ml", size: 1, storedDecimals: 0 },
	imperial: { symbol: "fl oz", size: 29.5735295625, decimals: 1, storedDecimals: 0 },
};

export const WEIGHT_KG: NumberRange = { min: 20, max: 400 };

function roundTo(value: number, decimals = 0, round = Math.round): number {
	return round(value * 10 ** decimals) / 10 ** decimals;
}

/**
 * An amount as a whole number of the smallest step that its unit shows: ml, or tenths of a fl oz, kg or lb. Sums and
 * comparisons made in steps agree with the figures that the user typed and reads.
 */
export function inSteps(stored: number, { size, decimals }: Unit): number {
	return Math.round((stored / size) * 10 ** (decimals ?? 0));
}

/** A number of steps as a stored amount, which reads as just that many. */
export function fromSteps(steps: number, { size, decimals }: Unit): number {
	return (steps * size) / 10 ** (decimals ?? 0);
}

export function inUnit(stored: number, unit: Unit): number {
	return inSteps(stored, unit) / 10 ** (unit.decimals ?? 0);
}

/** Reads an amount typed in a unit as kg or ml. An amount that still reads as `saved` does is left exactly as it was. */
export function readAmount(typed: string, unit: Unit, range: NumberRange, saved?: number | null): number | Problem {
	const { size, decimals, storedDecimals } = unit;
	const isAsSaved = saved != null && readNumber(typed, { min: 0, max: Infinity, decimals }) === inUnit(saved, unit);
	if (isAsSaved) return saved;

	const min = roundTo(range.min / size, decimals, Math.ceil);
	const max = roundTo(range.max / size, decimals, Math.floor);
	const amount = readNumber(typed, { min, max, decimals });
	return amount instanceof Problem ? amount : roundTo(amount * size, storedDecimals);
}
