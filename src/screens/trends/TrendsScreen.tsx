import { useState } from "react";
import { ChipGroup, Page, Segmented, Stepper } from "@/components";
import { useToday } from "@/hooks";
import { showDayRange, t } from "@/i18n";
import { daysFrom, shiftDay } from "@/utils/days";
import { METRICS, type Metric } from "@/screens/health/metrics";
import MoodTrend from "./MoodTrend";
import PlainTrend from "./PlainTrend";

const LENGTHS = [7, 30];

export default function TrendsScreen() {
	const today = useToday();
	const [metric, setMetric] = useState<Metric>("mood");
	const [{ length, stepsBack }, setView] = useState({ length: 7, stepsBack: 0 });
	const last = shiftDay(today, -length * stepsBack);
	const first = shiftDay(last, 1 - length);
	const period = { days: daysFrom(first, length), first, last };
	return (
		<Page>
			<ChipGroup
				scrolls
				label={t("trends.metric")}
				choices={METRICS.map(({ metric: value }) => ({ value, label: t(`${value}.title`) }))}
				value={metric}
				onChange={setMetric}
				testID="metric"
			/>
			<Segmented
				label={t("trends.period")}
				choices={LENGTHS.map((days) => ({ value: days, label: t("trends.days", { days }) }))}
				value={length}
				onChange={(days) => setView({ length: days, stepsBack: 0 })}
				testID="range"
			/>
			<Stepper
				unit="period"
				title={showDayRange(first, last, today)}
				onStep={(step) => setView({ length, stepsBack: stepsBack - step })}
				isLast={stepsBack === 0}
			/>
			{metric === "mood" ? (
				<MoodTrend key={first + last} period={period} />
			) : (
				<PlainTrend key={metric + first + last} metric={metric} period={period} />
			)}
		</Page>
	);
}
