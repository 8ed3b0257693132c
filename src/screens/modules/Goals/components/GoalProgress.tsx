import { StyleSheet } from "react-native";
import { AppText, Icon, ProgressBar, Stack } from "@/components";
import { t } from "@/i18n";
import { AreaTheme } from "@/theme";
import { percentReached } from "@/utils/percent";
import { isReached, type Count } from "../utils/progress";
import { showProgress } from "../wording";

export default function GoalProgress(count: Count) {
	return (
		<AreaTheme area={isReached(count) ? "reached" : undefined}>
			<Stack gap="rows">
				<ProgressBar percent={percentReached(count)} label={t("goals.progress")} />
				<Stack row wrap gap="hair">
					<AppText kind="secondary" tone="muted" style={sheet.figure} testID="goal-progress">
						{showProgress(count)}
					</AppText>
					{isReached(count) && (
						<Stack row gap="hair" testID="goal-reached">
							<Icon name="checkmark-circle" size={16} />
							<AppText kind="buttonLabel" tone="accent">
								{t("goals.reached")}
							</AppText>
						</Stack>
					)}
				</Stack>
			</Stack>
		</AreaTheme>
	);
}

const sheet = StyleSheet.create({
	figure: { flexGrow: 1, flexShrink: 1 },
});
