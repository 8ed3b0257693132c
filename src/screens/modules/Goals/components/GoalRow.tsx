import { memo } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, AppText, ProgressRow } from "@/components";
import { attempt, feelReached, feelTap, offerUndo, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { GOAL_EMOJI } from "@/theme";
import { percentReached } from "@/utils/percent";
import type { WeeklyGoal } from "../types";
import { isReached } from "../utils/progress";
import { showCount, showProgress } from "../wording";
import { countGoal } from "../writes";

async function addOne(id: string): Promise<void> {
	const goal = await countGoal(id, 1);
	if (!goal) return;
	const isJustReached = goal.progress === goal.target;
	(isJustReached ? feelReached : feelTap)();
	const message = t(isJustReached ? "goals.countedAndReached" : "goals.counted", {
		title: goal.title,
		figure: showCount(goal),
	});
	offerUndo({ about: id, message }, async () => void (await countGoal(id, -1)));
}

function GoalRow({ goal }: { goal: WeeklyGoal }) {
	const router = useRouter();
	const { id, title, weekStart } = goal;
	const plus = (
		<ActionButton
			repeats
			label="+1"
			aria-label={t("goals.addOne", { title })}
			onPress={() => attempt(() => addOne(id))}
			testID="goal-row-plus"
		/>
	);

	return (
		<ProgressRow
			emoji={GOAL_EMOJI}
			label={t("goals.progress")}
			percent={percentReached(goal)}
			buttons={plus}
			onPress={() => router.navigate("GoalEditor", { date: weekStart, id })}
			testID="goal-row"
		>
			<AppText style={sheet.title}>{title}</AppText>
			<AppText kind="metaLine" tone="muted" style={sheet.figure} testID="goal-progress">
				{showProgress(goal)}
			</AppText>
			{isReached(goal) && (
				<AppText kind="metaLine" testID="goal-reached">
					{t("goals.reached")}
				</AppText>
			)}
		</ProgressRow>
	);
}

export default memo(GoalRow);

const sheet = StyleSheet.create({
	title: { flexGrow: 1, flexShrink: 1 },
	figure: { flexShrink: 1 },
});
