import { checkAll, type Checked, type Problem } from "@/utils/problems";
import { readNumber } from "@/utils/readNumber";
import { NAME_LIMIT, readOptionalText, readText, TITLE_LIMIT } from "@/utils/readText";
import type { WeeklyGoal } from "../types";

export type GoalDraft = Omit<WeeklyGoal, "target" | "unit"> & { target: string; unit: string };

export function readTarget(typed: string): number | Problem {
	return readNumber(typed, { min: 1, max: 100 });
}

/** A goal that is moved to another week leaves its earlier weeks behind, and goes on under `newSeriesId`. */
export function checkGoal(draft: GoalDraft, saved: WeeklyGoal | undefined, newSeriesId: string): Checked<WeeklyGoal> {
	const kept = saved?.weekStart === draft.weekStart ? saved.seriesId : null;
	return checkAll({
		...draft,
		seriesId: kept ?? (draft.everyWeek ? newSeriesId : null),
		title: readText(draft.title, TITLE_LIMIT),
		target: readTarget(draft.target),
		unit: readOptionalText(draft.unit, NAME_LIMIT),
	});
}
