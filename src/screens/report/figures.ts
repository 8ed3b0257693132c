import { dailyFacts, factsBetween } from "@/screens/daily/factsBetween";
import type { DayFacts } from "@/screens/daily/utils/facts";
import { activeMinutes, periodStats, type Measure, type PeriodStats } from "@/screens/daily/utils/periodStats";
import {
	loadMoodTags,
	momentsBetween,
	notesBetween,
	tagNamesOf,
	type MoodEntry,
	type MoodMoment,
	type MoodScore,
	type MoodTag,
} from "@/screens/modules/Mood";
import { compareTracked } from "@/screens/moodJournal/comparisons";
import { journalDays } from "@/screens/moodJournal/utils/journalDays";
import { PATTERN_DAYS, type Comparison } from "@/screens/moodJournal/utils/patterns";
import { SETTINGS, type Settings } from "@/settings";
import type { Day } from "@/types/time";
import { shiftDay, weekMonday } from "@/utils/days";
import { groupedBy } from "@/utils/groupedBy";
import type { Range } from "./utils/range";

const MOST_TAGS = 8;

/** A week, or as much of it as is in the report. Its figures are those of the week's screen. */
export type Week = Range & Record<"mood" | "sleep" | "activity", number | undefined> & { daysLogged: number };

export type ReportFigures = Range & {
	days: DayFacts[];
	mood: PeriodStats;
	scores: MoodScore[];
	weeks: Week[];
	tags: { name: string; dayCount: number }[];
	patterns: Comparison[];
	/** Undefined unless they were asked for. */
	notes?: (MoodEntry & { tagNames: string[] })[];
	settings: Settings;
};

function weeksOf(days: DayFacts[], { weekStart, units }: Settings): Week[] {
	return [...groupedBy(days, ({ date }) => weekMonday(date, weekStart))].map(([monday, own]) => {
		const statsOf = (measure: Measure): PeriodStats => periodStats(measure, { days: own, before: [] }, units);
		const { average, daysLogged } = statsOf("mood");
		const dates = { first: own[0]?.date ?? monday, last: own.at(-1)?.date ?? monday };
		return { ...dates, daysLogged, mood: average, sleep: statsOf("sleep").average, activity: activeMinutes(own) };
	});
}

function commonestTags(days: MoodMoment[][], tags: MoodTag[]): ReportFigures["tags"] {
	const daysOf = groupedBy(
		days.flatMap((moments) => [...new Set(moments.flatMap(({ tagIds }) => tagIds))]),
		(id) => id,
	);
	return tags
		.map(({ id, name }) => ({ name, dayCount: daysOf.get(id)?.length ?? 0 }))
		.filter(({ dayCount }) => dayCount > 0)
		.sort((a, b) => b.dayCount - a.dayCount)
		.slice(0, MOST_TAGS);
}

export async function loadFigures({ first, last }: Range, withNotes: boolean, today: Day): Promise<ReportFigures> {
	const [settings, log, { moments }, tags, noted] = await Promise.all([
		SETTINGS.load(),
		factsBetween(first, last).load(),
		// Patterns counts the next morning's small hours for the last day.
		momentsBetween(first, shiftDay(last, 1)).load(),
		loadMoodTags(),
		withNotes ? notesBetween(first, last) : undefined,
	]);
	const days = dailyFacts(log, settings);
	const daily = days.map(({ date }) => moments[date] ?? []);
	const comparisons = compareTracked(journalDays(days.slice(-PATTERN_DAYS), moments, today), tags, settings);

	return {
		first,
		last,
		days,
		settings,
		mood: periodStats("mood", { days, before: [] }, settings.units),
		scores: daily.flat().map(({ score }) => score),
		weeks: weeksOf(days, settings),
		tags: commonestTags(daily, tags),
		patterns: comparisons.filter(({ verdict }) => verdict === "clear"),
		notes: noted?.map((entry) => ({ ...entry, tagNames: tagNamesOf(entry.tagIds, tags) })),
	};
}
