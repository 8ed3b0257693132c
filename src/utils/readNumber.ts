import { Problem } from "./problems";

/** The allowed values of a typed number, which is whole unless it may have one decimal. */
export type NumberRange = { min: number; max: number; decimals?: 1 };

const WHOLE = /^\d+$|^[1-9]\d{0,2}([.,\s'’])\d{3}(\1\d{3})*$/;
const ONE_DECIMAL = /^\d+[.,]?$|^\d*[.,]\d$/;

/** The zero of each script whose digits an iPhone's number pad can show. Its other nine follow it. */
const ZEROS = [..."٠۰०০੦૦୦௦౦೦൦๐໐༠၀០０"].map((zero) => zero.charCodeAt(0));
const MARKS: Partial<Record<string, string>> = { "٫": ".", "．": ".", "٬": " ", "،": ",", "，": "," };

function inPlainDigits(typed: string): string {
	return typed.replace(/[^ -~]/g, (sign) => {
		const digit = ZEROS.map((zero) => sign.charCodeAt(0) - zero).find((value) => value >= 0 && value <= 9);
		return digit?.toString() ?? MARKS[sign] ?? sign;
	});
}

export function readNumber(typed: string, { min, max, decimals }: NumberRange): number | Problem {
	const text = inPlainDigits(typed).trim();
	const isWellFormed = (decimals ? ONE_DECIMAL : WHOLE).test(text);
	const value = Number(decimals ? text.replace(",", ".") : text.replace(/\D/g, ""));
	if (isWellFormed && value >= min && value <= max) return value;
	return new Problem(decimals ? "decimalNumber" : "wholeNumber", { min, max });
}

export const isBlank = (typed: string): boolean => typed.trim() === "";
