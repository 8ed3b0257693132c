import { ChipGroup } from "@/components";
import { useQuery, useToday } from "@/hooks";
import { t } from "@/i18n";
import { taskCounts } from "../database";
import { TASK_FILTERS, type TaskFilter } from "../types";
import { showCount } from "../wording";

type Props = { value: TaskFilter; onChange: (filter: TaskFilter) => void };

export default function TaskFilters({ value, onChange }: Props) {
	const counts = useQuery(taskCounts(useToday()));
	const choices = TASK_FILTERS.map((filter) => {
		const count = counts?.[filter] ?? 0;
		return { value: filter, label: t(`tasks.filters.${filter}`), badge: count > 0 ? showCount(count) : undefined };
	});
	return (
		<ChipGroup scrolls label={t("tasks.title")} choices={choices} value={value} onChange={onChange} testID="filter" />
	);
}
