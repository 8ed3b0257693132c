import type { Destination } from "@/types/routes";
import type { Day } from "@/types/time";
import { taskOfAlert } from "./seriesReads";

/** Where an alert leads. Null if the task is gone. */
export async function taskDestination(subject: { id: string; day: Day }): Promise<Destination | null> {
	const task = await taskOfAlert(subject);
	return task && ["TaskEditor", { id: task.id }];
}
