import type { ReminderSubject } from "@/notifications";
import type { Destination } from "@/types/routes";
import type { Instant } from "@/types/time";
import { dayOf, stampNow } from "@/utils/timestamps";
import { reminderTable } from "./database";
import { dayRungFor } from "./utils/due";

/** Where a notification leads. Null if the reminder is gone. */
export async function reminderDestination(subject: ReminderSubject, deliveredAt: Instant): Promise<Destination | null> {
	const reminder = await reminderTable.byId(subject.id).load();
	if (!reminder?.isCheckIn) return reminder && ["ReminderEditor", { id: reminder.id }];
	return ["MoodEditor", { date: dayOf(stampNow()), askedAbout: dayRungFor(subject, deliveredAt) }];
}
