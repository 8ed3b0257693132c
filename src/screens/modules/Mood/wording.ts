import { showNumber, showTime, t } from "@/i18n";
import { rounded, type Fraction } from "@/utils/fraction";
import { timeOf } from "@/utils/timestamps";
import type { MoodEntry, MoodScore } from "./types";
import { nearestScore, type DailyAverage } from "./utils/average";

export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;

export const FACES: Record<MoodScore, string> = { 1: "😞", 2: "🙁", 3: "😐", 4: "🙂", 5: "😄" };

/** The face of a day's average, or a blank one for a day without entries. */
export function faceOf(average: DailyAverage | null | undefined): string {
	return average ? FACES[nearestScore(average.mean)] : "😶";
}

export const moodWord = (score: MoodScore): string => t(`mood.word.${score}`);

export const showMean = (mean: Fraction): string => showNumber(rounded(mean, 1), 1);

export function describeAverage({ mean, count }: DailyAverage): string {
	return `${showMean(mean)} · ${moodWord(nearestScore(mean))} · ${t("mood.entries", { count })}`;
}

export function describeMood({ score, at, isTimeKnown }: MoodEntry): string {
	return isTimeKnown ? `${moodWord(score)} · ${showTime(timeOf(at))}` : moodWord(score);
}
