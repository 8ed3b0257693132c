import { AppText, Icon, ProgressRing, Stack } from "@/components";
import { showHours, t } from "@/i18n";
import { AreaTheme } from "@/theme";
import { timerText } from "../utils/timer";

type Props = { elapsed: number; percent: number; targetHours: number; isReached?: boolean };

export default function TimerRing({ elapsed, percent, targetHours, isReached }: Props) {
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
					<AppText kind="gridLabel" tone="accent" centered testID="fast-percent">{`${percent}%`}</AppText>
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
