import type { Destination } from "@/types/routes";
import type { Day } from "@/types/time";
import { eventTable } from "./database";

/** Where an alert leads. Null if the event is gone. */
export async function eventDestination({ id, day }: { id: string; day: Day }): Promise<Destination | null> {
	return (await eventTable.byId(id).load()) && ["EventEditor", { id, date: day }];
}
