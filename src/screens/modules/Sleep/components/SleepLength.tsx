import { AppText, Card, TitledProgress } from "@/components";
import { showDuration, showHours, t } from "@/i18n";
import { METRIC_EMOJI } from "@/theme";
import { percentOf } from "@/utils/percent";
import { isPossibleSleep } from "../utils/draft";

type Props = { minutes: number | undefined; goalHours: number };

/** The night's length against the goal, as the form's times stand. A length that cannot be saved fills no bar. */
export default function SleepLength({ minutes, goalHours }: Props) {
	return (
		<Card>
			<TitledProgress
				emoji={METRIC_EMOJI.sleep}
				title={t("sleep.length")}
				figure={minutes === undefined ? "–" : showDuration(minutes)}
				percent={minutes !== undefined && isPossibleSleep(minutes) ? percentOf(minutes, Math.round(goalHours * 60)) : 0}
				testID="sleep-length"
			/>
			<AppText kind="metaLine" tone="muted">
				{t("entries.goal", { amount: showHours(goalHours) })}
			</AppText>
		</Card>
	);
}
