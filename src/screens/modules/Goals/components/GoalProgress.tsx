import { AppText, ProgressBar, Stack } from "@/components";
import { t } from "@/i18n";
import { percentOf } from "@/utils/percent";
import type { WeeklyGoal } from "../types";

type Props = Pick<WeeklyGoal, "progress" | "target" | "unit">;

export default function GoalProgress({ progress, target, unit }: Props) {
	const percent = Math.min(percentOf(progress, target), 100);
	return (
		<Stack gap="rows">
			<ProgressBar percent={percent} label={t("goals.progress")} />
			<AppText kind="buttonLabel" tone="accent" testID="goal-progress">
				{`${progress}/${target}${unit ? ` ${unit}` : ""} (${percent}%)`}
			</AppText>
		</Stack>
	);
}
