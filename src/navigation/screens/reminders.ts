import { ReminderEditor } from "@/screens/modules/Reminders";
import type { Pushed } from "./pushed";

export const reminders = {
	ReminderEditor: { title: "reminders.one", area: "reminders", screen: () => ReminderEditor },
} satisfies Partial<Pushed>;
