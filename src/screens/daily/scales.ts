import { showAmount, showDuration, showNumber, t } from "@/i18n";
import type { Area } from "@/theme";
import { fromSteps, MASS, VOLUME, type Unit, type Units } from "@/utils/units";
import type { Metric } from "./metrics";

/** How a metric's amounts read. They are counted in the smallest step that is shown: a minute, a ml or a tenth. */
export type Scale = { area: Area; show: (steps: number) => string; axisUnit: string; stepsPerUnit: number };

function measuredIn(area: Area, unit: Unit): Scale {
	const show = (steps: number): string => showAmount(fromSteps(steps, unit), unit);
	return { area, show, axisUnit: unit.symbol, stepsPerUnit: 10 ** (unit.decimals ?? 0) };
}

export function scaleOf(metric: Metric, units: Units): Scale {
	switch (metric) {
		case "mood":
			return { area: "health", show: (tenths) => showNumber(tenths / 10, 1), axisUnit: "", stepsPerUnit: 10 };
		case "sleep":
			return { area: metric, show: showDuration, axisUnit: t("trends.hours"), stepsPerUnit: 60 };
		case "activity":
			return { area: metric, show: showDuration, axisUnit: t("trends.minutes"), stepsPerUnit: 1 };
		case "weight":
			return measuredIn(metric, MASS[units]);
		case "water":
			return measuredIn(metric, VOLUME[units]);
	}
}

export function showDifference(steps: number, show: Scale["show"]): string {
	return `${["−", "", "+"][Math.sign(steps) + 1]}${show(Math.abs(steps))}`;
}

/** Keeps an amount on one line inside a sentence. */
export const unbroken = (amount: string): string => amount.replaceAll(" ", "\u00a0");
