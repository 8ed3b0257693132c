import type { DayFacts } from "@/screens/daily/utils/facts";
import { dailyAverage, type MoodMoment } from "@/screens/modules/Mood";
import type { Day } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { dayOf, isSmallHour, timeOf } from "@/utils/timestamps";
import type { JournalDay } from "./habits";

/** A mood from the small hours goes with the day that was ending, unless it was counted for that day already. */
function livedDayOf({ at }: MoodMoment, date: Day): Day {
	return at && dayOf(at) === date && isSmallHour(timeOf(at)) ? shiftDay(date, -1) : date;
}

/** Each day with the moods that were felt after its night's sleep and before the next. */
export function journalDays(
	days: readonly DayFacts[],
	moments: Partial<Record<Day, MoodMoment[]>>,
	today: Day,
): JournalDay[] {
	const livedOn = (day: Day): MoodMoment[] =>
		[day, shiftDay(day, 1)].flatMap(
			(date) => moments[date]?.filter((moment) => livedDayOf(moment, date) === day) ?? [],
		);

	return days.map((facts) => {
		const own = livedOn(facts.date);
		return { ...facts, moments: own, mood: dailyAverage(own.map(({ score }) => score)), isOver: facts.date < today };
	});
}
