import { showFigure, showNumber } from "@/i18n";
import type { DailyGoals, Settings, SettingsHistory } from "@/settings";
import { checkAll, Problem, type Checked } from "@/utils/problems";
import { isBlank, readNumber, type NumberRange } from "@/utils/readNumber";
import { MASS, readAmount, VOLUME, WEIGHT_KG, type Units } from "@/utils/units";

const WATER_GOAL_ML: NumberRange = { min: 250, max: 10_000 };

/** An amount as it was typed, in the units that were chosen then. Null while it is untouched. */
type Typed = { text: string; units: Units } | null;

export type Amount = "waterGoalMl" | "targetKg";

/** Each field stands alone, so a change of units, here or by a restore, neither rounds an amount nor misreads it. */
export type SettingsDraft = Omit<Settings, keyof DailyGoals> &
	Record<"sleepGoalH" | "activityGoalMin", string> &
	Record<Amount, Typed>;

const MEASURES = { waterGoalMl: VOLUME, targetKg: MASS };
const RANGES = { waterGoalMl: WATER_GOAL_ML, targetKg: WEIGHT_KG };

export function settingsDraftOf({
	sleepGoalH,
	activityGoalMin,
	pastGoals,
	...choices
}: SettingsHistory): SettingsDraft {
	return {
		...choices,
		waterGoalMl: null,
		sleepGoalH: showNumber(sleepGoalH),
		activityGoalMin: String(activityGoalMin),
		targetKg: null,
	};
}

const figureOf = (name: Amount, amount: number | null, units: Units): string =>
	amount === null ? "" : showFigure(amount, MEASURES[name][units]);

function readIn(units: Units, name: Amount, text: string, saved: Settings): number | null | Problem {
	if (name === "targetKg" && isBlank(text)) return null;
	return readAmount(text, MEASURES[name][units], RANGES[name], saved[name]);
}

/** What cannot be read in the units that it was typed in is taken to be in the chosen ones. */
function amountOf(name: Amount, draft: SettingsDraft, saved: Settings): number | null | Problem {
	const typed = draft[name];
	if (!typed) return saved[name];
	const amount = readIn(typed.units, name, typed.text, saved);
	return amount instanceof Problem ? readIn(draft.units, name, typed.text, saved) : amount;
}

export function amountText(name: Amount, draft: SettingsDraft, saved: Settings): string {
	const typed = draft[name];
	if (!typed) return figureOf(name, saved[name], draft.units);
	const amount = readIn(typed.units, name, typed.text, saved);
	return typed.units === draft.units || amount instanceof Problem ? typed.text : figureOf(name, amount, draft.units);
}

export function typedAmount(name: Amount, text: string, { units }: SettingsDraft, saved: Settings): Typed {
	return text === figureOf(name, saved[name], units) ? null : { text, units };
}

export function checkSettings(draft: SettingsDraft, saved: Settings): Checked<Settings> {
	// A goal whose field is hidden cannot be corrected, so it stays as it was.
	return checkAll({
		...draft,
		waterGoalMl: (draft.tracksWater ? amountOf("waterGoalMl", draft, saved) : null) ?? saved.waterGoalMl,
		targetKg: draft.tracksWeight ? amountOf("targetKg", draft, saved) : saved.targetKg,
		sleepGoalH: draft.tracksSleep ? readNumber(draft.sleepGoalH, { min: 1, max: 16, decimals: 1 }) : saved.sleepGoalH,
		activityGoalMin: draft.tracksActivity
			? readNumber(draft.activityGoalMin, { min: 1, max: 600 })
			: saved.activityGoalMin,
	});
}
