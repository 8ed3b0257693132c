import { usePages, type Pages } from "@/hooks";
import type { Day } from "@/types/time";
import { overduePage } from "./database";
import type { Task } from "./types";

const OVERDUE_A_PAGE = 5;

/** Today's overdue tasks. All who ask share one read of the first page. */
export function useOverdue(today: Day): Pages<Task> {
	return usePages((limit, offset) => overduePage(today, limit, offset), OVERDUE_A_PAGE);
}
