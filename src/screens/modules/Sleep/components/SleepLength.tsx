import { AppText, ProgressRow } from "@/components";
import { showDuration, showHours, t } from "@/i18n";
import { METRIC_EMOJI } from "@/theme";
import { percentOf } from "@/utils/percent";
import { isPossibleSleep } from "../utils/draft";

type Props = { minutes: number | undefined; goalHours: number };

/** The night's length against the goal, as the form's times stand. A length that cannot be saved fills no bar. */
export default function SleepLength({ minutes, goalHours }: Props) {
	const percent =
		minutes !== undefined && isPossibleSleep(minutes) ? percentOf(minutes, Math.round(goalHours * 60)) : 0;

	return (
		<ProgressRow emoji={METRIC_EMOJI.sleep} label={t("sleep.length")} percent={percent}>
			<AppText kind="cardHeading" testID="sleep-length">
				{minutes === undefined ? "–" : showDuration(minutes)}
			</AppText>
			<AppText kind="metaLine" tone="muted">
				{t("entries.goal", { amount: showHours(goalHours) })}
			</AppText>
		</ProgressRow>
	);
}
