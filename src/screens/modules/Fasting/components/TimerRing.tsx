import { AppText, Icon, ProgressRing, Stack } from "@/components";
import { showHours, t } from "@/i18n";
import { AreaTheme } from "@/theme";
import { timerText } from "../utils/timer";
import { showTimeLeft } from "../wording";

type Props = { elapsed: number; percent: number; targetHours: number; minutesLeft?: number };

export default function TimerRing({ elapsed, percent, targetHours, minutesLeft }: Props) {
	const isReached = minutesLeft === 0;

	return (
		<AreaTheme area={isReached ? "reached" : undefined}>
			<ProgressRing size={264} percent={percent}>
				<Stack accessible gap="hair">
					<AppText kind="gridLabel" tone="muted" centered>
						{t("fasting.targetOf", { target: showHours(targetHours) })}
					</AppText>
					<AppText kind="timer" centered testID="fast-elapsed">
						{timerText(elapsed)}
					</AppText>
					<AppText kind="gridLabel" centered testID="fast-percent">{`${percent}%`}</AppText>
					{!!minutesLeft && (
						<AppText kind="gridLabel" centered testID="fast-left">
							{showTimeLeft(minutesLeft)}
						</AppText>
					)}
					{isReached && (
						<Stack row centered gap="hair" testID="fast-reached">
							<Icon name="checkmark-circle" size={18} />
							<AppText kind="gridLabel" tone="accent">
								{t("fasting.targetReached")}
							</AppText>
						</Stack>
					)}
				</Stack>
			</ProgressRing>
		</AreaTheme>
	);
}
