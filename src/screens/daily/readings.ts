import { showAmount, showDuration, t } from "@/i18n";
import type { Settings } from "@/settings";
import type { PlainMetric } from "@/theme";
import { twoDigits } from "@/utils/timestamps";
import { MASS, VOLUME, type Units } from "@/utils/units";
import { scaleOf } from "./scales";
import type { DayFacts } from "./utils/facts";
import { goalOn, isMet, percentDone, progressOn, type GoalPart } from "./utils/progress";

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

function towardsGoal(part: Exclude<GoalPart, "tasks">, facts: DayFacts, units: Units, detail?: string) {
	const progress = progressOn(facts)[part];
	const goal = goalOn(part, facts, units);
	return {
		percent: percentDone(progress),
		isReached: isMet(progress),
		detail: detail ?? t("entries.goal", { amount: scaleOf(part, units).show(goal) }),
	};
}

export const READINGS: Record<PlainMetric, (facts: DayFacts, settings: Settings) => Reading> = {
	sleep: (facts, { units }) => ({
		...timeSpent(facts.sleep?.minutes),
		...towardsGoal("sleep", facts, units, facts.sleep && t("sleep.qualityOf", { quality: facts.sleep.quality })),
	}),
	activity(facts, { units }) {
		const { minutes, steps } = facts.activity ?? {};
		const detail = steps ? t("activity.stepCount", { count: steps }) : undefined;
		return { ...timeSpent(minutes), ...towardsGoal("activity", facts, units, detail) };
	},
	weight: ({ kg, isOnTarget, goals: { targetKg } }, { units }) => ({
		value: kg === undefined ? null : showAmount(kg, MASS[units]),
		detail: targetKg === null ? undefined : t("entries.target", { amount: showAmount(targetKg, MASS[units]) }),
		isReached: isOnTarget,
	}),
	water: (facts, { units }) => ({
		value: facts.water ? showAmount(facts.water.ml, VOLUME[units]) : null,
		...towardsGoal("water", facts, units),
	}),
};
