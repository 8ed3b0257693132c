import { AppText, axisAround, DayStepper, EmptyNotice, TrendChart, useSelectedDay, type Period } from "@/components";
import { useQuery } from "@/hooks";
import { showAmount, showDuration, showNumber, t } from "@/i18n";
import { dailyFacts, factsBetween } from "@/screens/summary/factsBetween";
import type { DayFacts } from "@/screens/summary/utils/facts";
import { useSettings } from "@/settings";
import { METRIC_EMOJI, type PlainMetric } from "@/theme";
import { inUnit, MASS, VOLUME, type Unit, type Units } from "@/utils/units";

type Scale = {
	totalOf: (facts: DayFacts) => number | undefined;
	/** A stored total in the unit of the axis. */
	toAxis: (total: number) => number;
	show: (total: number) => string;
};

function scalesFor(units: Units): Record<PlainMetric, Scale> {
	const measured = (unit: Unit) => ({
		toAxis: (total: number) => inUnit(total, unit),
		show: (total: number) => showAmount(total, unit),
	});
	return {
		sleep: { totalOf: ({ sleep }) => sleep?.minutes, toAxis: (minutes) => minutes / 60, show: showDuration },
		activity: { totalOf: ({ activity }) => activity?.minutes, toAxis: (minutes) => minutes, show: showDuration },
		weight: { totalOf: ({ kg }) => kg, ...measured(MASS[units]) },
		water: { totalOf: ({ water }) => water?.ml, ...measured(VOLUME[units]) },
	};
}

/** The chart of one figure a day, with the selected day's value beneath. */
export default function PlainTrend({ metric, period }: { metric: PlainMetric; period: Period }) {
	const { days, first, last } = period;
	const settings = useSettings();
	const { totalOf, toAxis, show } = scalesFor(settings.units)[metric];
	const isContinuous = metric === "weight";
	const totals = useQuery(factsBetween(first, last));
	const stored = totals ? dailyFacts(totals, settings).map(totalOf) : [];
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
					<AppText kind="axisLabel" tone="muted">
						{showNumber(value)}
					</AppText>
				)}
				describe={(index) => describe(stored[index])}
				selected={selected}
				onSelect={select}
				joinsGaps={isContinuous}
			/>
			<DayStepper day={selected} onChange={select} first={first} last={last} />
			<AppText kind="statFigure" tone="accent" centered testID="trend-value">
				{describe(stored[days.indexOf(selected)])}
			</AppText>
		</>
	);
}
