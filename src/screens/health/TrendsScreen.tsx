import { useState, type ComponentType } from "react";
import { ChipGroup, Page, Segmented, Stepper, type Period } from "@/components";
import { useToday } from "@/hooks";
import { showDayRange, t } from "@/i18n";
import { ActivityTrend } from "@/screens/modules/Activity";
import { MoodTrend } from "@/screens/modules/Mood";
import { SleepTrend } from "@/screens/modules/Sleep";
import { WaterTrend } from "@/screens/modules/Water";
import { WeightTrend } from "@/screens/modules/Weight";
import { daysFrom, shiftDay } from "@/utils/days";
import { METRICS, type Metric } from "./metrics";

const LENGTHS = [7, 30];

const TRENDS: Record<Metric, ComponentType<{ period: Period }>> = {
	mood: MoodTrend,
	sleep: SleepTrend,
	activity: ActivityTrend,
	weight: WeightTrend,
	water: WaterTrend,
};

export default function TrendsScreen() {
	const today = useToday();
	const [metric, setMetric] = useState<Metric>("mood");
	const [{ length, stepsBack }, setView] = useState({ length: 7, stepsBack: 0 });
	const last = shiftDay(today, -length * stepsBack);
	const first = shiftDay(last, 1 - length);
	const Trend = TRENDS[metric];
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
			<Trend key={first + last} period={{ days: daysFrom(first, length), first, last }} />
		</Page>
	);
}
