import { t } from "@/i18n";
import { showDifference, type Scale } from "@/screens/daily/scales";
import type { PeriodStats } from "@/screens/daily/utils/periodStats";

/** How many days an average rests on, and how many were left out of it. */
export function describeBasis({ daysLogged }: PeriodStats, dayCount: number): string[] {
	if (daysLogged === 0) return [t("common.notLogged")];
	const basis = t("week.averageOf", { count: daysLogged });
	return daysLogged === dayCount ? [basis] : [basis, t("week.unlogged", { days: dayCount - daysLogged })];
}

export function describeTotal({ daysLogged, average }: PeriodStats, show: Scale["show"]): string {
	return average === undefined
		? t("common.notLogged")
		: t("week.totalOf", { count: daysLogged, average: show(average) });
}

export function describeBefore(value: string | undefined): string {
	return value === undefined ? t("week.nothingBefore") : t("week.before", { value });
}

export function compare(
	figure: number | undefined,
	before: number | undefined,
	show: Scale["show"],
): { before: string; change?: string } {
	const change = figure !== undefined && before !== undefined && figure - before;
	return {
		before: describeBefore(before === undefined ? undefined : show(before)),
		change: change ? showDifference(change, show) : undefined,
	};
}
