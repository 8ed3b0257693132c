import { memo } from "react";
import { View } from "react-native";
import { ActionButton, AppText, Touchable } from "@/components";
import { attempt, feelReached, feelTap, offerUndo, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { AreaTheme, RADIUS, SPACE, themedSheet } from "@/theme";
import type { WeeklyGoal } from "../types";
import { isReached } from "../utils/progress";
import { showCount } from "../wording";
import { countGoal } from "../writes";
import GoalProgress from "./GoalProgress";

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
	const sheet = useSheet();
	const router = useRouter();
	const { id, title, weekStart } = goal;
	return (
		<View style={sheet.row}>
			<Touchable
				onPress={() => router.navigate("GoalEditor", { date: weekStart, id })}
				style={sheet.body}
				testID="goal-row"
			>
				<AppText>{title}</AppText>
				<GoalProgress {...goal} />
			</Touchable>
			<AreaTheme area={isReached(goal) ? "reached" : undefined}>
				<ActionButton
					repeats
					label="+1"
					aria-label={t("goals.addOne", { title })}
					onPress={() => attempt(() => addOne(id))}
					testID="goal-row-plus"
				/>
			</AreaTheme>
		</View>
	);
}

export default memo(GoalRow);

const useSheet = themedSheet((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		paddingRight: SPACE.snug,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	body: { flex: 1, gap: SPACE.rows, paddingHorizontal: SPACE.normal, paddingVertical: 10 },
}));
