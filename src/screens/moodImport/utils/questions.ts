import type { MoodScore } from "@/screens/modules/Mood";
import { foldText } from "@/utils/readText";
import type { FileRow, MoodFile, Scale } from "../types";
import type { DateOrder } from "./cells";

export const OWN_SCALE: Scale = [1, 5];

const OTHER_SCALES: Scale[] = [
	[1, 10],
	[0, 10],
	[1, 7],
	[0, 5],
	[0, 4],
	[1, 3],
	[-2, 2],
	[0, 100],
];

const TRACKER_WORDS = ["awful", "bad", "meh", "good", "rad"];

/** The order that the file's own dates settle, or else a date that reads both ways. */
export function orderOf({ rows }: MoodFile): DateOrder | { unsettled: FileRow } {
	const [isDayFirst, isMonthFirst] = [
		rows.some(({ date }) => !date.monthFirst),
		rows.some(({ date }) => !date.dayFirst),
	];
	if (isDayFirst !== isMonthFirst) return isDayFirst ? "dayFirst" : "monthFirst";

	const differing = rows.filter(({ date }) => date.dayFirst !== date.monthFirst);
	const unsettled = differing.find(({ date }) => date.dayFirst && date.monthFirst) ?? differing[0];
	return unsettled ? { unsettled } : "dayFirst";
}

const isOn = ([worst, best]: Scale, value: number): boolean => value >= worst && value <= best;

/** The scales to choose from, or none if the file's numbers fit the app's own. */
export function scalesFor({ rows, scaleTop = 5 }: MoodFile): Scale[] {
	const numbers = rows.map(({ mood }) => mood).filter((mood) => typeof mood === "number");
	if (numbers.length === 0 || (scaleTop === 5 && numbers.every((value) => isOn(OWN_SCALE, value)))) return [];

	const holdsMost = (scale: Scale): boolean =>
		2 * numbers.filter((value) => isOn(scale, value)).length > numbers.length;
	return [OWN_SCALE, ...OTHER_SCALES.filter(holdsMost)];
}

/** A word's score where it leaves no doubt. A tracker's user can put any other word on any level, the app's own too. */
export function knownWords({ source }: MoodFile, ownWords: string[][]): Map<string, MoodScore> {
	const lists = source === "tracker" ? [TRACKER_WORDS] : [TRACKER_WORDS, ...ownWords];
	return new Map(
		lists.flatMap((words) => words.map((word, index) => [foldText(word), (index + 1) as MoodScore] as const)),
	);
}

/** A number's place among the five faces. Between two of the app's own scores, it is a word to ask about. */
export function faceOnScale(value: number, scale: Scale): MoodScore | "offScale" | "between" {
	const [worst, best] = scale;
	if (!isOn(scale, value)) return "offScale";
	if (scale === OWN_SCALE && !Number.isInteger(value)) return "between";
	return Math.round(1 + (4 * (value - worst)) / (best - worst)) as MoodScore;
}
