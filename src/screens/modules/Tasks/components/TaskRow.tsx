import { memo } from "react";
import { View } from "react-native";
import { AlertMark, AppText, CheckRow, Dot, Icon, Touchable } from "@/components";
import { attempt, feelTap, useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { SPACE, themedSheet, useLook } from "@/theme";
import { moveWithUndo, toggleTask } from "../actions";
import type { Task, TaskList } from "../types";
import { isDayList } from "../utils/lists";
import { isOccurrence, isOpen, isOverdue } from "../utils/series";
import { showDetails, showLateness } from "../wording";
import { tickUnrecorded } from "../writes";
import AlertWarning from "./AlertWarning";

type Props = {
	task: Task;
	list?: TaskList;
	/** Set for a repeat's date that has no record yet: the occurrence that it is copied from. */
	templateId?: string;
	/** Gives VoiceOver the action that a swipe is for others. */
	onDelete?: (task: Task) => unknown;
};

function TaskRow({ task, list, templateId, onDelete }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();
	const router = useRouter();
	const today = useToday();
	const { id, title, done } = task;
	const lateness = isDayList(list) ? undefined : showLateness(task, today);
	const hasAlert = task.alert !== null && isOpen(task);
	const details = showDetails(task, today, list);

	return (
		<CheckRow
			title={title}
			isChecked={done}
			onToggle={() =>
				templateId && isOccurrence(task) ? attempt(() => tickUnrecorded(task).then(feelTap)) : toggleTask(task, list)
			}
			testID="task-row"
			checkboxTestID="task-checkbox"
		>
			<Touchable
				onPress={() =>
					router.navigate(
						"TaskEditor",
						templateId && isOccurrence(task) ? { id: templateId, dueDate: task.dueDate } : { id },
					)
				}
				accessibilityActions={onDelete && [{ name: "delete", label: t("common.delete") }]}
				onAccessibilityAction={() => onDelete?.(task)}
				style={sheet.body}
				testID="task-open"
			>
				<View style={sheet.words}>
					<AppText tone={done ? "muted" : "text"} style={done && sheet.struck}>
						{title}
					</AppText>
					{(lateness !== undefined || details !== "") && (
						<AppText kind="metaLine" tone="muted">
							{lateness !== undefined && (
								<AppText kind="metaLine" tone="danger">
									{lateness}
								</AppText>
							)}
							{lateness && details ? ` · ${details}` : details}
						</AppText>
					)}
					{hasAlert && <AlertWarning task={task} />}
				</View>
				{hasAlert && <AlertMark testID="task-alert" />}
				<Dot color={colors.priority[task.priority]} testID="task-priority" />
			</Touchable>
			{isOverdue(task, today) && !task.isFolded && (
				<Touchable
					aria-label={`${t("tasks.moveToToday")}: ${title}`}
					onPress={() => moveWithUndo(task)}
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
