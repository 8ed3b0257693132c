import { Emoji, ListRow, Section } from "@/components";
import { useQuery, useToday } from "@/hooks";
import { showAmount, showDuration, showMoment, t } from "@/i18n";
import ReachedLine from "@/screens/daily/components/ReachedLine";
import type { DayFacts } from "@/screens/daily/utils/facts";
import { activeFast } from "@/screens/modules/Fasting";
import { useSettings } from "@/settings";
import { FAST_EMOJI, METRIC_EMOJI } from "@/theme";
import { MASS } from "@/utils/units";

/** The day's weight and fasts, which never count towards its score. */
export default function UnscoredLines({ facts }: { facts: DayFacts }) {
	const { date, kg, fasts } = facts;
	const { targetKg } = facts.goals;
	const { units, tracksWeight, tracksScore } = useSettings();
	const today = useToday();
	const running = useQuery(activeFast());
	const unit = MASS[units];
	return (
		<Section title={t(tracksScore ? "summary.unscored" : "summary.alsoLogged")}>
			{tracksWeight && (
				<ListRow
					title={
						kg === undefined
							? t("summary.unlogged.weight")
							: t("summary.lines.weight", { amount: showAmount(kg, unit) })
					}
					detail={targetKg === null ? undefined : t("summary.target", { target: showAmount(targetKg, unit) })}
					leading={<Emoji symbol={METRIC_EMOJI.weight} />}
					testID="line-weight"
				>
					{facts.isOnTarget && <ReachedLine label={t("summary.targetReached")} />}
				</ListRow>
			)}
			{fasts.map(({ minutes, isCompleted }, index) => (
				<ListRow
					key={index}
					title={t("summary.lines.fast", { amount: showDuration(minutes) })}
					leading={<Emoji symbol={FAST_EMOJI} />}
					testID="line-fast"
				>
					{isCompleted && <ReachedLine label={t("summary.targetReached")} />}
				</ListRow>
			))}
			{running && date === today && (
				<ListRow
					title={t("summary.fasting")}
					detail={t("summary.fastingSince", { moment: showMoment(running.start, today) })}
					leading={<Emoji symbol={FAST_EMOJI} />}
					testID="line-fast"
				/>
			)}
		</Section>
	);
}
