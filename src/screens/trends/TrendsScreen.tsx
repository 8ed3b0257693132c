import { useState } from "react";
import { ChipGroup, Page, Segmented, Stepper } from "@/components";
import { useToday } from "@/hooks";
import { showDayRange, t } from "@/i18n";
import { trackedMetrics, type Metric } from "@/screens/daily/metrics";
import { scaleOf } from "@/screens/daily/scales";
import { useSettings } from "@/settings";
import { AreaTheme } from "@/theme";
import { shiftDay } from "@/utils/days";
import MetricTrend from "./MetricTrend";
import { usePeriod } from "./usePeriod";

const LENGTHS = [7, 30];

export default function TrendsScreen() {
	const today = useToday();
	const settings = useSettings();
	const [metric, setMetric] = useState<Metric>("mood");
	const [{ length, stepsBack }, setView] = useState({ length: 7, stepsBack: 0 });
	const period = usePeriod(shiftDay(today, -length * stepsBack), length);
	if (!period) return null;

	const { first, last, days } = period;
	return (
		<AreaTheme area={scaleOf(metric, settings.units).area}>
			<Page>
				<ChipGroup
					scrolls
					label={t("trends.metric")}
					choices={trackedMetrics(settings).map((value) => ({ value, label: t(`${value}.title`) }))}
					value={metric}
					onChange={setMetric}
					testID="metric"
				/>
				<Segmented
					label={t("trends.period")}
					choices={LENGTHS.map((count) => ({ value: count, label: t("trends.days", { days: count }) }))}
					value={days.length}
					onChange={(count) => setView({ length: count, stepsBack: 0 })}
					testID="range"
				/>
				<Stepper
					unit="period"
					title={showDayRange(first, last, today)}
					onStep={(step) => setView({ length, stepsBack: stepsBack - step })}
					isLast={stepsBack === 0}
				/>
				<MetricTrend key={metric + first + last} metric={metric} period={period} />
			</Page>
		</AreaTheme>
	);
}
