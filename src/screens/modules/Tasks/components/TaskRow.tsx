import { memo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { AlertMark, AppText, CheckRow, Dot, Icon, Touchable } from "@/components";
import { attempt, feelTap, useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { SPACE, themedSheet, useLargeText, useLook } from "@/theme";
import { moveWithUndo, toggleTask } from "../actions";
import type { Task, TaskList } from "../types";
import { isDayList } from "../utils/lists";
import { isOccurrence, isOpen, isOverdue } from "../utils/series";
import { showDetails, showLateness } from "../wording";
import { tickUnrecorded } from "../writes";
import AlertWarning from "./AlertWarning";
import Checklist from "./Checklist";

type Props = {
	task: Task;
	list?: TaskList;
	/** Set for a repeat's date that has no record yet: the occurrence that it is copied from. */
	templateId?: string;
	/** Gives VoiceOver the action that a swipe is for others. */
	onDelete?: (task: Task) => unknown;
	/** Told before the tick is saved. */
	onToggle?: (task: Task) => void;
	/** Stands under the details. */
	children?: ReactNode;
};

function TaskRow({ task, list, templateId, onDelete, onToggle, children }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();
	const router = useRouter();
	const today = useToday();
	const [showsSteps, setShowsSteps] = useState(false);
	const { id, title, done, steps, priority } = task;
	const lateness = isDayList(list) ? undefined : showLateness(task, today);
	const hasAlert = task.alert !== null && isOpen(task);
	const details = showDetails(task, today, list);

	const isLargeText = useLargeText();
	const [hasSteps, canMove] = [steps.length > 0 && !templateId, isOverdue(task, today) && !task.isFolded];
	const stepsDone = steps.filter((step) => step.done).length;

	function toggle(): Promise<boolean> {
		onToggle?.(task);
		return templateId && isOccurrence(task)
			? attempt(() => tickUnrecorded(task).then(feelTap))
			: toggleTask(task, list);
	}

	return (
		<CheckRow
			title={title}
			isChecked={done}
			onToggle={toggle}
			below={showsSteps && <Checklist task={task} />}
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
				style={[sheet.body, list !== undefined && sheet.roomy]}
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
					{children}
				</View>
				{hasAlert && <AlertMark testID="task-alert" />}
				{priority !== "medium" && <Dot color={colors.priority[priority]} size={8} testID="task-priority" />}
			</Touchable>
			{(hasSteps || canMove) && (
				<View style={[sheet.buttons, (isLargeText || (hasSteps && canMove)) && sheet.ownLine]}>
					{hasSteps && (
						<Touchable
							aria-label={t("tasks.stepsDone", { done: stepsDone, count: steps.length })}
							aria-expanded={showsSteps}
							onPress={() => setShowsSteps(!showsSteps)}
							style={sheet.steps}
							testID="open-steps"
						>
							<AppText kind="gridLabel">{`${stepsDone}/${steps.length}`}</AppText>
							<Icon name={showsSteps ? "chevron-up" : "chevron-down"} size={14} tone="muted" />
						</Touchable>
					)}
					{canMove && (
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
				</View>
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
		paddingVertical: SPACE.rows,
		paddingRight: SPACE.normal,
	},
	roomy: { minHeight: 50, paddingVertical: SPACE.tight },
	buttons: { flexDirection: "row", justifyContent: "flex-end" },
	ownLine: { width: "100%" },
	steps: { flexDirection: "row", alignItems: "center", gap: 2, paddingRight: SPACE.snug },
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
