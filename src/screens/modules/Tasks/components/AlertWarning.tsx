import { ScheduleWarning } from "@/components";
import { useClock } from "@/hooks";
import { instantOf } from "@/utils/timestamps";
import { alertOwnerOf, hasAlertAhead } from "../alerts";
import type { Task } from "../types";

/** Says so when an open task's alert will not ring. */
export default function AlertWarning({ task }: { task: Task }) {
	const isAhead = useClock(({ now }) => hasAlertAhead(task, instantOf(now)));
	return isAhead && <ScheduleWarning id={alertOwnerOf(task)} />;
}
