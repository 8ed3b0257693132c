import type { DailyTotals, Query } from "@/database";
import { useQuery } from "@/hooks";
import { showNumber, t } from "@/i18n";
import { METRIC_EMOJI, type PlainMetric } from "@/theme";
import type { Day } from "@/types/time";
import AppText from "../AppText";
import DayStepper from "../DayStepper";
import EmptyNotice from "../EmptyNotice";
import { axisAround } from "./axis";
import TrendChart from "./TrendChart";
import { useSelectedDay, type Period } from "./useSelectedDay";

type Props = {
	metric: PlainMetric;
	period: Period;
	query: (first: Day, last: Day) => Query<DailyTotals>;
	/** A stored total in the unit of the axis. */
	toAxis: (total: number) => number;
	show: (total: number) => string;
	/** For what carries on between entries, like weight: the line joins across gaps and the axis need not reach zero. */
	isContinuous?: boolean;
};

/** The chart of one figure a day, with the selected day's value beneath. */
export default function PlainTrend({ metric, period, query, toAxis, show, isContinuous }: Props) {
	const { days, first, last } = period;
	const totals = useQuery(query(first, last));
	const stored = days.map((day) => totals?.[day]);
	const values = stored.map((total) => (total === undefined ? undefined : toAxis(total)));
	const [selected, select] = useSelectedDay(period, values);
	const logged = values.filter((value) => value !== undefined);

	if (!totals) return null;
	if (logged.length === 0)
		return <EmptyNotice emoji={METRIC_EMOJI[metric]} title={t("trends.empty")} hint={t("trends.emptyHint")} />;

	const describe = (total: number | undefined): string => (total === undefined ? t("common.notLogged") : show(total));
	return (
		<>
			<TrendChart
				days={days}
				values={values}
				axis={axisAround(logged, !isContinuous)}
				drawMark={(value) => (
					<AppText kind="tiny" tone="muted">
						{showNumber(value)}
					</AppText>
				)}
				describe={(index) => describe(stored[index])}
				selected={selected}
				onSelect={select}
				joinsGaps={isContinuous}
			/>
			<DayStepper day={selected} onChange={select} first={first} last={last} />
			<AppText kind="stat" tone="accent" centered testID="trend-value">
				{describe(totals[selected])}
			</AppText>
		</>
	);
}
