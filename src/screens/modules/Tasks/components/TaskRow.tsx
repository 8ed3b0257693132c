import { memo } from "react";
import { View } from "react-native";
import { AppText, Icon, Stack, Touchable } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import { moveToToday, toggleTask, toggleWithUndo } from "../actions";
import type { Task, TaskFilter } from "../types";
import { isOpen, isOverdue } from "../utils/series";
import { showDetails } from "../wording";
import AlertWarning from "./AlertWarning";
import PriorityMark from "./PriorityMark";

type Props = {
	task: Task;
	/** The list in Plan that it stands in. Without one, it is on Today. */
	list?: TaskFilter;
	/** Gives VoiceOver the action that a swipe is for others. */
	onDelete?: (task: Task) => unknown;
};

function TaskRow({ task, list, onDelete }: Props) {
	const sheet = useSheet();
	const router = useRouter();
	const today = useToday();
	const { id, title, done } = task;
	const isLate = isOverdue(task, today);
	const hasAlert = task.alert !== null && isOpen(task);
	const details = showDetails(task, today, list);

	return (
		<View style={sheet.row} testID="task-row">
			<Touchable
				role="checkbox"
				aria-checked={done}
				aria-label={title}
				onPress={() => (list ? toggleWithUndo(task) : toggleTask(task))}
				style={sheet.checkbox}
				testID="task-checkbox"
			>
				<Icon name={done ? "checkmark-circle" : "ellipse-outline"} size={28} tone={done ? "accent" : "muted"} />
			</Touchable>
			<Touchable
				onPress={() => router.navigate("TaskEditor", { id, list })}
				accessibilityActions={onDelete && [{ name: "delete", label: t("common.delete") }]}
				onAccessibilityAction={() => onDelete?.(task)}
				style={sheet.body}
				testID="task-open"
			>
				<View style={sheet.words}>
					<AppText tone={done ? "muted" : "text"} style={done && sheet.struck}>
						{title}
					</AppText>
					{details !== "" && (
						<AppText kind="metaLine" tone={isLate ? "danger" : "muted"}>
							{details}
						</AppText>
					)}
					{hasAlert && <AlertWarning task={task} />}
				</View>
				{hasAlert && (
					<Stack role="img" accessibilityLabel={t("alertChoice.title")} testID="task-alert">
						<Icon name="notifications-outline" size={16} tone="muted" />
					</Stack>
				)}
				<PriorityMark priority={task.priority} />
			</Touchable>
			{isLate && (
				<Touchable
					aria-label={`${t("tasks.moveToToday")}: ${title}`}
					onPress={() => moveToToday(id, task.dueDate)}
					style={sheet.move}
					testID="move-to-today"
				>
					<Icon name="arrow-redo-outline" size={18} />
					<AppText kind="tileLabel" tone="accent">
						{t("tasks.toToday")}
					</AppText>
				</Touchable>
			)}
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
		minHeight: 50,
		paddingVertical: SPACE.tight,
		paddingRight: SPACE.snug,
	},
	words: { flex: 1, gap: 2 },
	struck: { textDecorationLine: "line-through" },
	move: {
		alignItems: "center",
		justifyContent: "center",
		marginVertical: SPACE.rows,
		paddingHorizontal: SPACE.tight,
		borderLeftWidth: 1,
		borderColor: colors.track,
	},
}));
