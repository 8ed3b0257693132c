import { GestureHandlerRootView } from "react-native-gesture-handler";
import { EmptyNotice, PagedList, SectionTitle, SwipeToDelete } from "@/components";
import { attempt, usePages, useToday } from "@/hooks";
import { t } from "@/i18n";
import { deleteWithUndo } from "../actions";
import { taskPage } from "../database";
import type { Task, TaskFilter } from "../types";
import { isOverdue } from "../utils/series";
import MoveAllButton from "./MoveAllButton";
import TaskRow from "./TaskRow";

const TASKS_A_PAGE = 30;

const remove = (task: Task): Promise<boolean> => attempt(() => deleteWithUndo(task));

export default function FilteredTasks({ filter }: { filter: TaskFilter }) {
	const today = useToday();
	const pages = usePages((limit, offset) => taskPage(filter, today, limit, offset), TASKS_A_PAGE);

	function heading(task: Task, previous: Task | undefined) {
		if (filter !== "today") return null;
		if (task.dueDate === today)
			return previous && previous.dueDate !== today && <SectionTitle title={t("common.today")} />;
		const second = pages.items?.[1];
		const isOneOfSeveral = second !== undefined && isOverdue(second, today);
		return !previous && <SectionTitle title={t("tasks.overdue")} aside={isOneOfSeveral && <MoveAllButton />} />;
	}

	return (
		<GestureHandlerRootView>
			<PagedList
				{...pages}
				heading={heading}
				empty={<EmptyNotice emoji="🍃" title={t(`tasks.empty.${filter}`)} hint={t("tasks.emptyHint")} />}
				draw={(task) => (
					<SwipeToDelete onDelete={() => remove(task)}>
						<TaskRow task={task} list={filter} onDelete={remove} />
					</SwipeToDelete>
				)}
			/>
		</GestureHandlerRootView>
	);
}
