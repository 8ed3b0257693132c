import { useQuery } from "@/hooks";
import type { Day } from "@/types/time";
import { overduePage, taskProgress } from "./database";

/** Whether Today has any task to show; undefined until that is known. */
export function useHasTasks(today: Day): boolean | undefined {
	const overdue = useQuery(overduePage(today, 1, 0));
	const progress = useQuery(taskProgress(today));
	return overdue && progress && overdue.length + progress.due > 0;
}
