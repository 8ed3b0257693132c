import { DayStepper, Emoji, EmptyNotice, StatCards, TrendChart, useSelectedDay, type Period } from "@/components";
import { useQuery } from "@/hooks";
import { showChange, t } from "@/i18n";
import type { Day } from "@/types/time";
import { daysFrom, shiftDay } from "@/utils/days";
import { rounded } from "@/utils/fraction";
import {
	dailyAverage,
	describeAverage,
	FACES,
	periodStats,
	scoresBetween,
	showMean,
	type DailyAverage,
	type MoodScore,
} from "@/screens/modules/Mood";
import SelectedDay from "./SelectedDay";

const MOOD_AXIS = { min: 1, max: 5 };

export default function MoodTrend({ period }: { period: Period }) {
	const { days, first, last } = period;
	const firstBefore = shiftDay(first, -days.length);
	const scores = useQuery(scoresBetween(firstBefore, last))?.scores;
	const averageOn = (day: Day): DailyAverage | null => dailyAverage(scores?.[day] ?? []);
	const averages = days.map(averageOn);
	const values = averages.map((average) => (average ? rounded(average.mean, 3) : undefined));
	const [selected, select] = useSelectedDay(period, values);

	if (!scores) return null;
	const { mean, daysLogged, change } = periodStats(averages, daysFrom(firstBefore, days.length).map(averageOn));
	if (!mean) return <EmptyNotice emoji="📈" title={t("mood.trendEmpty")} hint={t("mood.trendEmptyHint")} />;

	return (
		<>
			<StatCards
				stats={[
					{ value: showMean(mean), label: t("mood.periodAverage"), testID: "stat-average" },
					{ value: `${daysLogged}/${days.length}`, label: t("mood.daysLogged"), testID: "stat-days" },
					{
						value: change ? showChange(rounded(change, 1), 1) : "–",
						label: t(change ? "mood.change" : "mood.noChange", { days: days.length }),
						testID: "stat-change",
					},
				]}
			/>
			<TrendChart
				days={days}
				values={values}
				axis={MOOD_AXIS}
				drawMark={(score) => <Emoji symbol={FACES[score as MoodScore]} size={18} />}
				describe={(index) => (averages[index] ? describeAverage(averages[index]) : "")}
				selected={selected}
				onSelect={select}
			/>
			<DayStepper day={selected} onChange={select} first={first} last={last} />
			<SelectedDay date={selected} average={averageOn(selected)} />
		</>
	);
}
