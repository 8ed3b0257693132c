import { useQuery } from "@/hooks";
import type { Day } from "@/types/time";
import { dayCounts } from "./database";
import { useOverdue } from "./useOverdue";

/** Whether Today has any task to show; undefined until that is known. */
export function useHasTasks(today: Day): boolean | undefined {
	const overdue = useOverdue(today).items;
	const counts = useQuery(dayCounts(today));
	return overdue && counts && overdue.length + counts.due > 0;
}
