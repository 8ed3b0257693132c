import type { ReactElement } from "react";
import { Excerpt } from "@/components";
import { searchable } from "@/database";
import { useSearch, type Results } from "@/hooks";
import { matchBeside } from "@/utils/textSearch";
import TaskRow from "./components/TaskRow";
import { taskTable } from "./database";

const TASKS = searchable(taskTable, {
	series: "seriesId",
	texts: [
		"title",
		"notes",
		"iif(steps = '[]', NULL, (SELECT group_concat(value ->> 'text', char(1)) FROM json_each(steps)))",
	],
	// Open ones by date, and then the others from the latest back.
	order: "done OR missed, isFolded, iif(done OR missed, NULL, coalesce(dueDate, '9')), dueDate DESC",
});

/** The rows of the tasks whose title, notes or steps match. */
export function useTaskSearch(typed: string): Results<ReactElement> | undefined {
	const results = useSearch(TASKS, typed);
	if (!results) return undefined;

	const { search } = results;
	const items = results.items.map((task) => {
		const text = matchBeside(task.title, [task.notes, ...task.steps.map((step) => step.text)], search);
		return (
			<TaskRow key={task.id} task={task} list="search">
				{text !== undefined && <Excerpt text={text} search={search} />}
			</TaskRow>
		);
	});
	return { ...results, items };
}
