import { showWeekday, t } from "@/i18n";
import { scaleOf, unbroken } from "@/screens/daily/scales";
import { isoWeekday } from "@/utils/days";
import type { Units } from "@/utils/units";
import type { Standout } from "./utils/standouts";

export function standoutText(standout: Standout, units: Units): string {
	switch (standout.kind) {
		case "hard":
			return t("standout.hard");
		case "change": {
			const { metric, change } = standout;
			const gap = unbroken(scaleOf(metric, units).show(Math.abs(change)));
			return t(`standout.${metric}.${change > 0 ? "up" : "down"}`, { gap });
		}
		case "met":
			return t(`standout.met.${standout.metric}`, { days: standout.count });
		case "best":
			return t("standout.best", { day: showWeekday(isoWeekday(standout.date), "weekdayFull"), score: standout.score });
		default:
			return t(`standout.${standout.kind}`, { count: standout.count });
	}
}
