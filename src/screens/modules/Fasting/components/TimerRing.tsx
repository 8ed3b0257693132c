import { AppText, ProgressRing, Stack } from "@/components";
import { showHours, t } from "@/i18n";
import { timerText } from "../utils/timer";

type Props = { elapsed: number; percent: number; targetHours: number };

export default function TimerRing({ elapsed, percent, targetHours }: Props) {
	return (
		<ProgressRing size={264} percent={percent}>
			<Stack accessible gap="hair">
				<AppText kind="gridLabel" tone="muted" centered>
					{t("fasting.targetOf", { target: showHours(targetHours) })}
				</AppText>
				<AppText kind="timer" centered testID="fast-elapsed">
					{timerText(elapsed)}
				</AppText>
				<AppText kind="gridLabel" tone="accent" centered testID="fast-percent">{`${percent}%`}</AppText>
			</Stack>
		</ProgressRing>
	);
}
