import type { Query } from "@/database";
import { useLoaded, useToday } from "@/hooks";
import { dailyFacts, factsBetween } from "@/screens/daily/factsBetween";
import { goalsOfWeek } from "@/screens/modules/Goals";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { shiftDay, weekMonday } from "@/utils/days";
import { reviewWeek, WEEK_DAYS, type WeekReview } from "./utils/review";

/** Three reads as one, so that no week's goals stand beside another's days. */
function weekFrom(first: Day) {
	// Its second day is in the goals' ISO week, whichever day it starts on.
	const monday = weekMonday(shiftDay(first, 1), "mon");
	const log = factsBetween(shiftDay(first, -WEEK_DAYS), shiftDay(first, WEEK_DAYS - 1));
	const [goals, goalsBefore] = [goalsOfWeek(monday), goalsOfWeek(shiftDay(monday, -WEEK_DAYS))];
	return {
		key: `${log.key}+${goals.key}`,
		tables: [...log.tables, ...goals.tables],
		load: () => Promise.all([log.load(), goals.load(), goalsBefore.load()]),
	} satisfies Query<unknown>;
}

/** The week from a day on; undefined until the first has loaded. Its heading comes from the `first` given back. */
export function useWeekReview(wanted: Day): (WeekReview & { first: Day }) | undefined {
	const settings = useSettings();
	const today = useToday();
	const [first, loaded] = useLoaded(wanted, weekFrom);
	if (!loaded) return undefined;

	const [log, goals, goalsBefore] = loaded;
	return { first, ...reviewWeek({ facts: dailyFacts(log, settings), goals, goalsBefore }, today, settings.units) };
}
