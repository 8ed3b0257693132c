import { useState } from "react";
import { EmptyNotice, StatCards } from "@/components";
import { t } from "@/i18n";
import type { Metric } from "@/screens/daily/metrics";
import { scaleOf, showDifference } from "@/screens/daily/scales";
import { amountOn, periodStats } from "@/screens/daily/utils/periodStats";
import { MoodRows } from "@/screens/modules/Mood";
import { useSettings } from "@/settings";
import { METRIC_EMOJI } from "@/theme";
import type { Day } from "@/types/time";
import ChartCard from "./ChartCard";
import DayAtAGlance from "./DayAtAGlance";
import LogDayButton from "./LogDayButton";
import type { Period } from "./usePeriod";

/** One metric over one period: its figures, its chart, and the day that is selected in it. */
export default function MetricTrend({ metric, period }: { metric: Metric; period: Period }) {
	const { units } = useSettings();
	const [picked, pick] = useState<Day>();
	const { days } = period;
	const logged = days.filter((facts) => amountOn(metric, facts, units));
	const selected = days.find(({ date }) => date === picked) ?? logged.at(-1);
	const { average, change, daysLogged } = periodStats(metric, period, units);

	if (!selected || average === undefined) {
		const isMood = metric === "mood";
		return (
			<EmptyNotice
				emoji={isMood ? "📈" : METRIC_EMOJI[metric]}
				title={t(isMood ? "trends.noMoods" : "trends.empty")}
				hint={t("trends.emptyHint")}
			>
				<LogDayButton metric={metric} date={period.last} />
			</EmptyNotice>
		);
	}

	const { show } = scaleOf(metric, units);
	return (
		<>
			<StatCards
				stats={[
					{ value: show(average), label: t("trends.average"), testID: "stat-average" },
					{ value: `${daysLogged}/${days.length}`, label: t("trends.daysLogged"), testID: "stat-days" },
					{
						value: change === undefined ? "–" : showDifference(change, show),
						label: t(change === undefined ? "trends.noChange" : "trends.change", { days: days.length }),
						testID: "stat-change",
					},
				]}
			/>
			<ChartCard metric={metric} period={period} selected={selected} onSelect={pick} />
			{!logged.includes(selected) && <LogDayButton metric={metric} date={selected.date} />}
			{metric === "mood" && (
				<>
					<DayAtAGlance facts={selected} />
					<MoodRows date={selected.date} />
				</>
			)}
		</>
	);
}
