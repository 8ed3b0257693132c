import { AppText, ProgressBar, Section, ShowMore } from "@/components";
import { usePages, useQuery, type Pages } from "@/hooks";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { percentOf } from "@/utils/percent";
import { duePage, taskProgress } from "../database";
import type { Task } from "../types";
import { useOverdue } from "../useOverdue";
import TaskRow from "./TaskRow";

const DUE_A_PAGE = 10;

function rowsOf({ items, loadMore }: Pages<Task>, testID: string) {
	const rows = items?.map((task) => <TaskRow key={task.id} task={task} />) ?? [];
	if (!loadMore) return rows;
	return [...rows, <ShowMore key="more" onPress={loadMore} testID={testID} />];
}

/** Today's tasks with their progress, under those left from earlier days. */
export default function DayTasks({ today }: { today: Day }) {
	const overdue = useOverdue(today);
	const due = usePages((limit, offset) => duePage(today, limit, offset), DUE_A_PAGE);
	const progress = useQuery(taskProgress(today));
	return (
		<>
			<Section title={t("tasks.overdue")}>{rowsOf(overdue, "more-overdue")}</Section>
			{progress && progress.due > 0 && (
				<Section
					title={t("tasks.title")}
					aside={
						<AppText
							kind="buttonLabel"
							tone="accent"
							testID="task-progress"
						>{`${progress.done}/${progress.due}`}</AppText>
					}
				>
					<ProgressBar percent={percentOf(progress.done, progress.due)} label={t("tasks.progress", progress)} />
					{rowsOf(due, "more-due")}
				</Section>
			)}
		</>
	);
}
