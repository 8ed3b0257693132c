import { useQuery } from "@/hooks";
import type { Day } from "@/types/time";
import { taskProgress } from "./database";
import { useOverdue } from "./useOverdue";

/** Whether Today has any task to show; undefined until that is known. */
export function useHasTasks(today: Day): boolean | undefined {
	const overdue = useOverdue(today).items;
	const progress = useQuery(taskProgress(today));
	return overdue && progress && overdue.length + progress.due > 0;
}
