import { memo } from "react";
import { View } from "react-native";
import { AppText, Dot, Icon, Stack, Touchable } from "@/components";
import { attempt, useRouter, useToday } from "@/hooks";
import { showNearDay, showTime, t } from "@/i18n";
import { RADIUS, SPACE, themedSheet, useLook } from "@/theme";
import { stampNow } from "@/utils/timestamps";
import { markTask } from "../database";
import type { Task } from "../types";

/** `onDelete` gives VoiceOver the action that a swipe is for others. */
type Props = { task: Task; onDelete?: (task: Task) => unknown };

function TaskRow({ task, onDelete }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();
	const router = useRouter();
	const today = useToday();
	const { id, title, dueDate, dueTime, priority, done } = task;
	const isOverdue = !done && dueDate !== null && dueDate < today;
	const meta = [
		dueDate && showNearDay(dueDate, today),
		dueTime && showTime(dueTime),
		t(`tasks.priorityOf.${priority}`),
	];

	return (
		<View style={sheet.row} testID="task-row">
			<Touchable
				role="checkbox"
				aria-checked={done}
				aria-label={title}
				onPress={() => attempt(() => markTask(id, !done, stampNow()))}
				style={sheet.checkbox}
				testID="task-checkbox"
			>
				<Icon name={done ? "checkmark-circle" : "ellipse-outline"} size={28} tone={done ? "accent" : "muted"} />
			</Touchable>
			<Touchable
				onPress={() => router.navigate("TaskEditor", { id })}
				accessibilityActions={onDelete && [{ name: "delete", label: t("common.delete") }]}
				onAccessibilityAction={() => onDelete?.(task)}
				style={sheet.body}
				testID="task-open"
			>
				<Stack fill gap="hair">
					<AppText tone={done ? "muted" : "text"} style={done && sheet.struck}>
						{title}
					</AppText>
					<AppText kind="metaLine" tone={isOverdue ? "danger" : "muted"}>
						{meta.filter(Boolean).join(" · ")}
					</AppText>
				</Stack>
				<Dot color={colors.priority[priority]} />
			</Touchable>
		</View>
	);
}

export default memo(TaskRow);

const useSheet = themedSheet((colors) => ({
	row: { flexDirection: "row", borderRadius: RADIUS.control, backgroundColor: colors.card },
	checkbox: { width: 52, alignItems: "center", justifyContent: "center" },
	body: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.tight,
		paddingVertical: 10,
		paddingRight: SPACE.normal,
	},
	struck: { textDecorationLine: "line-through" },
}));
