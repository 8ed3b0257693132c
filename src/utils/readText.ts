import { Problem } from "./problems";

export const TITLE_LIMIT = 120;
export const NOTE_LIMIT = 2000;
export const MOOD_NOTE_LIMIT = 20_000;
export const NAME_LIMIT = 30;

// iOS would end the stored text at a NUL, losing all that follows it.
const clean = (typed: string): string => typed.replaceAll("\0", "").trim();

/** The length that counts against a limit: code points, as SQLite counts them. */
export function typedLength(typed: string): number {
	return clean(typed).replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, " ").length;
}

export function readOptionalText(typed: string, max: number): string | null | Problem {
	const length = typedLength(typed);
	return length > max ? new Problem("tooLong", { max, length }) : clean(typed) || null;
}

export function readText(typed: string, max: number): string | Problem {
	return readOptionalText(typed, max) ?? new Problem("required");
}

export const foldText = (text: string): string => clean(text).normalize("NFC").toLowerCase();

/** Equal apart from letter case, spaces around them and how their accents are encoded. */
export const isSameText = (a: string, b: string): boolean => foldText(a) === foldText(b);
