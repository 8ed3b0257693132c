import { showFigure, showNumber } from "@/i18n";
import type { Settings } from "@/settings";
import { checkAll, Problem, type Checked } from "@/utils/problems";
import { isBlank, readNumber, type NumberRange } from "@/utils/readNumber";
import { MASS, readAmount, VOLUME, WEIGHT_KG, type Units } from "@/utils/units";

const WATER_GOAL_ML: NumberRange = { min: 250, max: 10_000 };

type Amounts = Pick<Settings, "waterGoalMl" | "targetKg">;

export type SettingsDraft = Pick<Settings, "id" | "weekStart" | "units"> &
	Record<"waterGoalMl" | "sleepGoalH" | "activityGoalMin" | "targetKg", string> & {
		/** The ml and kg behind the two converted fields, so that switching units never rounds them. */
		exact: Amounts;
	};

const showWater = (ml: number, units: Units): string => showFigure(ml, VOLUME[units]);
const showTarget = (kg: number | null, units: Units): string => (kg === null ? "" : showFigure(kg, MASS[units]));

export function settingsDraftOf(settings: Settings): SettingsDraft {
	const { id, weekStart, waterGoalMl, targetKg, units } = settings;
	return {
		id,
		weekStart,
		units,
		waterGoalMl: showWater(waterGoalMl, units),
		sleepGoalH: showNumber(settings.sleepGoalH),
		activityGoalMin: String(settings.activityGoalMin),
		targetKg: showTarget(targetKg, units),
		exact: { waterGoalMl, targetKg },
	};
}

function readAmounts({ waterGoalMl, targetKg, units, exact }: SettingsDraft) {
	return {
		waterGoalMl: readAmount(waterGoalMl, VOLUME[units], WATER_GOAL_ML, exact.waterGoalMl),
		targetKg: isBlank(targetKg) ? null : readAmount(targetKg, MASS[units], WEIGHT_KG, exact.targetKg),
	};
}

/** Converts the amounts that can be read, and leaves the others as typed. */
export function withUnits(draft: SettingsDraft, units: Units): SettingsDraft {
	const { waterGoalMl, targetKg } = readAmounts(draft);
	const next = { ...draft, units, exact: { ...draft.exact } };
	if (!(waterGoalMl instanceof Problem)) {
		next.exact.waterGoalMl = waterGoalMl;
		next.waterGoalMl = showWater(waterGoalMl, units);
	}
	if (!(targetKg instanceof Problem)) {
		next.exact.targetKg = targetKg;
		next.targetKg = showTarget(targetKg, units);
	}
	return next;
}

export function checkSettings(draft: SettingsDraft): Checked<Settings> {
	const { id, weekStart, units } = draft;
	return checkAll({
		id,
		weekStart,
		units,
		...readAmounts(draft),
		sleepGoalH: readNumber(draft.sleepGoalH, { min: 1, max: 16, decimals: 1 }),
		activityGoalMin: readNumber(draft.activityGoalMin, { min: 1, max: 600 }),
	});
}
