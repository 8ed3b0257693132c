import { GestureHandlerRootView } from "react-native-gesture-handler";
import { EmptyNotice, PagedList, SectionTitle, SwipeToDelete } from "@/components";
import { attempt, removeWithUndo, usePages, useToday } from "@/hooks";
import { t } from "@/i18n";
import { taskPage, taskTable } from "../database";
import type { Task, TaskFilter } from "../types";
import TaskRow from "./TaskRow";

const TASKS_A_PAGE = 30;

function deleteAtOnce(task: Task): Promise<boolean> {
	return attempt(() => removeWithUndo(taskTable, task.id, t("tasks.deleted", { title: task.title })));
}

export default function FilteredTasks({ filter }: { filter: TaskFilter }) {
	const today = useToday();
	const pages = usePages((limit, offset) => taskPage(filter, today, limit, offset), TASKS_A_PAGE);

	function heading(task: Task, previous: Task | undefined) {
		if (filter !== "today") return null;
		if (task.dueDate !== today) return !previous && <SectionTitle title={t("tasks.overdue")} />;
		return previous && previous.dueDate !== today && <SectionTitle title={t("common.today")} />;
	}

	return (
		<GestureHandlerRootView>
			<PagedList
				{...pages}
				heading={heading}
				empty={<EmptyNotice emoji="🍃" title={t(`tasks.empty.${filter}`)} hint={t("tasks.emptyHint")} />}
				draw={(task) => (
					<SwipeToDelete onDelete={() => deleteAtOnce(task)}>
						<TaskRow task={task} onDelete={deleteAtOnce} />
					</SwipeToDelete>
				)}
			/>
		</GestureHandlerRootView>
	);
}
