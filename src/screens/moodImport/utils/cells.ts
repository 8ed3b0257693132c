import type { Day, Time } from "@/types/time";
import { isDay, shiftDay } from "@/utils/days";
import { isTime, twoDigits } from "@/utils/timestamps";

/** In lower case, without accents, and with single spaces. */
export const plainText = (text: string): string =>
	text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase()
		.replace(/[\s_]+/g, " ")
		.trim();

export type DateOrder = "dayFirst" | "monthFirst";

/** A date as each order reads it. They are the same where its spelling leaves no doubt, and null where there is no such day. */
export type DateReadings = Record<DateOrder, Day | null>;

const MONTHS = [
	"jan",
	"feb|fev",
	"mar",
	"apr|abr",
	"may|mai",
	"jun",
	"jul",
	"aug|ago",
	"sep|set",
	"oct|out",
	"nov",
	"dec|dez",
].map((name) => new RegExp(`\\b(${name})`));

function dayFrom(year: string, month: string | number, day: string): Day | null {
	const century = year.length > 2 ? "" : year < "70" ? "20" : "19";
	const text = `${century}${year}-${twoDigits(Number(month))}-${twoDigits(Number(day))}`;
	return isDay(text) ? text : null;
}

export function readDate(cell: string): DateReadings {
	const either = (day: Day | null): DateReadings => ({ dayFirst: day, monthFirst: day });
	// A spreadsheet's date that has lost its format is a count of days.
	if (/^[2-6]\d{4}$/.test(cell)) return either(shiftDay("1899-12-30", Number(cell)));

	const text = /[^\d/.-]/.test(cell) ? plainText(cell) : cell;
	const numbers = (/^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? []) as string[];
	const [first = "", second = "", third = ""] = numbers;

	if (numbers.length === 2) {
		const month = MONTHS.findIndex((name) => name.test(text.replace(/\d/g, " "))) + 1;
		return either(first.length === 4 ? dayFrom(first, month, second) : dayFrom(second, month, first));
	}
	if (numbers.length !== 3) return either(null);
	if (first.length === 4) return either(dayFrom(first, second, third));
	return { dayFirst: dayFrom(third, second, first), monthFirst: dayFrom(third, first, second) };
}

const CLOCK = String.raw`(\d{1,2})(?:\s*[:h.]\s*(\d\d)?(?::\d\d(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s*m\.?|h|min)?\s*(?:z|utc|[+-]\d\d(?::?\d\d)?)?`;
const WHOLE_CLOCK = new RegExp(`^${CLOCK}$`, "i");

/** Null if there is no such time. A zone after it is passed over, since an entry keeps its wall time. */
export function readClock(cell: string): Time | null {
	const [, hour, minute = "00", half] = WHOLE_CLOCK.exec(cell) ?? [];
	// A lone number could be anything.
	if (hour === undefined || hour === cell || (half && (Number(hour) < 1 || Number(hour) > 12))) return null;

	const text = `${twoDigits(half ? (Number(hour) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hour))}:${minute}`;
	return isTime(text) ? text : null;
}

/** A cell's date, and the time that it may carry. */
export function splitMoment(cell: string): [date: string, time: string] {
	const start = cell.search(/(?:T|\s)\d{1,2}(?::\d\d|h\d\d|h$|\s*[ap]\.?\s*m\b)/i);
	return start < 0 ? [cell, ""] : [cell.slice(0, start), cell.slice(start + 1)];
}

/** A number, with the top of its scale if it is written as "7/10". Null for a word. */
export function readMoodNumber(cell: string): { value: number; top?: number } | null {
	const [, value, top] = /^([-+−]?\d+(?:[.,]\d+)?)(?:\s*\/\s*(\d+))?$/.exec(cell) ?? [];
	return value === undefined
		? null
		: { value: Number(value.replace(",", ".").replace("−", "-")), top: top === undefined ? undefined : Number(top) };
}
