import type { Destination } from "@/types/routes";
import type { Day } from "@/types/time";
import { taskOfAlert } from "./database";

/** Where an alert leads. Null if the task is gone. */
export async function taskDestination({ id, day }: { id: string; day: Day }): Promise<Destination | null> {
	const task = await taskOfAlert({ recordId: id, day });
	return task && ["TaskEditor", { id: task.id }];
}
