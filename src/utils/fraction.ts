/** An exact ratio with a positive denominator. Floating point would score 1,150 of 2,000 ml as 57, not 58. */
export type Fraction = { readonly top: bigint; readonly bottom: bigint };

/** Both arguments are whole numbers. */
export function fraction(top: number, bottom = 1): Fraction {
	return { top: BigInt(top), bottom: BigInt(bottom) };
}

function plus(a: Fraction, b: Fraction): Fraction {
	return { top: a.top * b.bottom + b.top * a.bottom, bottom: a.bottom * b.bottom };
}

export function minus(a: Fraction, b: Fraction): Fraction {
	return plus(a, { top: -b.top, bottom: b.bottom });
}

export function times(a: Fraction, b: Fraction): Fraction {
	return { top: a.top * b.top, bottom: a.bottom * b.bottom };
}

export function exceeds(a: Fraction, b: Fraction): boolean {
	return minus(a, b).top > 0n;
}

export function magnitude(value: Fraction): Fraction {
	return value.top < 0n ? { top: -value.top, bottom: value.bottom } : value;
}

export function meanOf(values: readonly Fraction[]): Fraction | null {
	return values.length === 0 ? null : times(values.reduce(plus), fraction(1, values.length));
}

/** Rounds once; a half goes away from zero. */
export function rounded(value: Fraction, decimals = 0): number {
	const scale = 10 ** decimals;
	const { top, bottom } = magnitude(value);
	const steps = (2n * top * BigInt(scale) + bottom) / (2n * bottom);
	return Number(value.top < 0n ? -steps : steps) / scale;
}
