import { memo } from "react";
import { View } from "react-native";
import { AlertMark, AppText, CheckRow, Dot, Icon, Touchable } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { SPACE, themedSheet, useLook } from "@/theme";
import { moveToToday, toggleTask, toggleWithUndo } from "../actions";
import type { Task, TaskFilter } from "../types";
import { isOpen, isOverdue } from "../utils/series";
import { showDetails, showLateness } from "../wording";
import AlertWarning from "./AlertWarning";

type Props = {
	task: Task;
	/** The list in Plan that it stands in. Without one, it is on Today. */
	list?: TaskFilter;
	/** Gives VoiceOver the action that a swipe is for others. */
	onDelete?: (task: Task) => unknown;
};

function TaskRow({ task, list, onDelete }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();
	const router = useRouter();
	const today = useToday();
	const { id, title, done } = task;
	const isLate = isOverdue(task, today);
	const hasAlert = task.alert !== null && isOpen(task);
	const details = showDetails(task, today, list);

	return (
		<CheckRow
			title={title}
			isChecked={done}
			onToggle={() => (list ? toggleWithUndo(task) : toggleTask(task))}
			testID="task-row"
			checkboxTestID="task-checkbox"
		>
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
					{(isLate || details !== "") && (
						<AppText kind="metaLine" tone="muted">
							{isLate && (
								<AppText kind="metaLine" tone="danger">
									{showLateness(task.dueDate, today)}
								</AppText>
							)}
							{isLate && details ? ` · ${details}` : details}
						</AppText>
					)}
					{hasAlert && <AlertWarning task={task} />}
				</View>
				{hasAlert && <AlertMark testID="task-alert" />}
				<Dot color={colors.priority[task.priority]} testID="task-priority" />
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
		</CheckRow>
	);
}

export default memo(TaskRow);

const useSheet = themedSheet((colors) => ({
	body: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.tight,
		minHeight: 50,
		paddingVertical: SPACE.tight,
		paddingRight: SPACE.normal,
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
