import { t } from "@/i18n";
import { factsBetween, factsOn } from "@/screens/daily/factsBetween";
import { lastReachableDay, loggedDays } from "@/screens/daily/loggedDays";
import { wholeDay, type DayFacts } from "@/screens/daily/utils/facts";
import { scoreDay } from "@/screens/daily/utils/score";
import { allMoods, loadMoodTags, moodWord, tagNamesOf } from "@/screens/modules/Mood";
import { SETTINGS } from "@/settings";
import type { Day } from "@/types/time";
import { fraction, rounded } from "@/utils/fraction";
import { sum } from "@/utils/sum";
import { timeOf } from "@/utils/timestamps";
import { inUnit, MASS, VOLUME, type Units } from "@/utils/units";
import type { OnProgress } from "./types";
import { joinNamesInCell, type Cell } from "./utils/csv";

const DAYS_PER_READ = 730;

export async function moodRows(): Promise<Cell[][]> {
	const tags = await loadMoodTags();
	const moods = await allMoods();
	return [
		(["date", "time", "moodScore", "moodWord", "tags", "note"] as const).map((name) => t(`backup.columns.${name}`)),
		...moods.map(({ date, at, isTimeKnown, score, note, tagIds }) => {
			const names = tagNamesOf(tagIds, tags);
			return [date, isTimeKnown ? timeOf(at) : null, score, moodWord(score), joinNamesInCell(names), note];
		}),
	];
}

const inHours = (minutes: number): number => rounded(fraction(minutes, 60), 2);

/** Each column's heading and its figure. What was not logged is left blank, never zero. */
function dayColumns(units: Units): [string, (facts: DayFacts) => Cell][] {
	const [volume, mass] = [VOLUME[units], MASS[units]];
	return [
		[t("backup.columns.score"), (facts) => scoreDay(facts).score],
		[t("backup.columns.moodAverage"), ({ mood }) => mood && rounded(mood.mean, 1)],
		[t("backup.columns.moodCount"), ({ mood }) => mood?.count],
		[t("backup.columns.sleep"), ({ sleep }) => sleep && inHours(sleep.minutes)],
		[t("backup.columns.quality"), ({ sleep }) => sleep?.quality],
		[t("backup.columns.water", { unit: volume.symbol }), ({ water }) => water && inUnit(water.ml, volume)],
		[t("backup.columns.activity"), ({ activity }) => activity?.minutes],
		[t("backup.columns.steps"), ({ activity }) => activity?.steps || null],
		[t("backup.columns.weight", { unit: mass.symbol }), ({ kg }) => kg && inUnit(kg, mass)],
		[t("backup.columns.tasksDone"), ({ tasks }) => (tasks.due > 0 ? tasks.done : null)],
		[t("backup.columns.tasksDue"), ({ tasks }) => tasks.due || null],
		[t("backup.columns.fasting"), ({ fasts }) => fasts[0] && inHours(sum(fasts.map(({ minutes }) => minutes)))],
	];
}

/** A row for each day that has anything, with the figures of its Daily Summary. */
export async function dayRows(today: Day, onProgress: OnProgress): Promise<Cell[][]> {
	const settings = await SETTINGS.load();
	const columns = dayColumns(settings.units);
	const days = await loggedDays(await lastReachableDay(today).load());
	const rows: Cell[][] = [[t("backup.columns.date"), ...columns.map(([heading]) => heading)]];
	for (let done = 0; done < days.length; done += DAYS_PER_READ) {
		onProgress(done / days.length);
		const batch = days.slice(done, done + DAYS_PER_READ);
		const log = await factsBetween(batch[0] ?? today, batch.at(-1) ?? today).load();
		for (const facts of batch.map((day) => wholeDay(factsOn(day, log, settings)))) {
			const figures = columns.map(([, figureOf]) => figureOf(facts));
			if (figures.some((figure) => typeof figure === "number")) rows.push([facts.date, ...figures]);
		}
	}
	return rows;
}
