import { showAmount, showDuration, showHours, t } from "@/i18n";
import { sleepPercent } from "@/screens/modules/Sleep";
import type { DayFacts } from "@/screens/summary/utils/facts";
import type { Settings } from "@/settings";
import type { PlainMetric } from "@/theme";
import { percentOf } from "@/utils/percent";
import { twoDigits } from "@/utils/timestamps";
import { inSteps, MASS, VOLUME } from "@/utils/units";

/** One metric of one day, in words. `value` is null when nothing is logged, and `brief` is its form for a narrow tile. */
type Reading = { value: string | null; brief?: string; detail?: string; percent?: number; isReached: boolean };

function timeSpent(total: number | undefined): Pick<Reading, "value" | "brief"> {
	if (total === undefined) return { value: null };
	const [hours, minutes] = [Math.floor(total / 60), total % 60];
	const hasBoth = hours > 0 && minutes > 0;
	return {
		value: showDuration(total),
		brief: hasBoth ? t("entries.briefDuration", { hours, minutes: twoDigits(minutes) }) : undefined,
	};
}

function towards(goal: string, percent: number, detail?: string): Omit<Reading, "value"> {
	return { percent, isReached: percent >= 100, detail: detail ?? t("entries.goal", { amount: goal }) };
}

export const READINGS: Record<PlainMetric, (facts: DayFacts, settings: Settings) => Reading> = {
	sleep: ({ sleep, goals: { sleepGoalH } }) => ({
		...timeSpent(sleep?.minutes),
		...towards(
			showHours(sleepGoalH),
			sleepPercent(sleep?.minutes ?? 0, sleepGoalH),
			sleep && t("sleep.qualityOf", { quality: sleep.quality }),
		),
	}),
	activity: ({ activity, goals: { activityGoalMin } }) => ({
		...timeSpent(activity?.minutes),
		...towards(
			showDuration(activityGoalMin),
			percentOf(activity?.minutes ?? 0, activityGoalMin),
			activity?.steps ? t("activity.stepCount", { count: activity.steps }) : undefined,
		),
	}),
	// A target may lie above or below, so only the target itself counts as reached.
	weight: ({ kg }, { targetKg, units }) => ({
		value: kg === undefined ? null : showAmount(kg, MASS[units]),
		detail: targetKg === null ? undefined : t("entries.target", { amount: showAmount(targetKg, MASS[units]) }),
		isReached: kg !== undefined && targetKg !== null && inSteps(kg, MASS[units]) === inSteps(targetKg, MASS[units]),
	}),
	water: ({ water, goals }, { units }) => ({
		value: water ? showAmount(water.ml, VOLUME[units]) : null,
		...towards(showAmount(goals.waterGoalMl, VOLUME[units]), water?.percent ?? 0),
	}),
};
