import { Section, ShowMore } from "@/components";
import { usePages, useQuery, useToday } from "@/hooks";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { duePage } from "../database";
import { unrecordedTasks } from "../seriesReads";
import TaskRow from "./TaskRow";

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

/** A day's tasks under its events: those that count on it, then the dates of repeats that have no record yet. */
export default function CalendarTasks({ day }: { day: Day }) {
	const today = useToday();
	const { items, loadMore } = usePages((limit, offset) => duePage(day, limit, offset), MORE_ROWS, FIRST_ROWS);
	const unrecorded = useQuery(unrecordedTasks(day, today));
	if (!items || !unrecorded) return null;

	return (
		<Section title={t("tasks.title")}>
			{items.map((task) => (
				<TaskRow key={task.id} task={task} list={day} />
			))}
			{loadMore ? (
				<ShowMore onPress={loadMore} testID="more-due" />
			) : (
				unrecorded.map(({ task, templateId }) => (
					<TaskRow key={task.seriesId} task={task} list={day} templateId={templateId} />
				))
			)}
		</Section>
	);
}
