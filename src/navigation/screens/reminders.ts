import { Categories, CategoryEditor, ReminderEditor } from "@/screens/modules/Reminders";
import type { Pushed } from "./pushed";

export const reminders = {
	ReminderEditor: { title: "reminders.one", area: "reminders", screen: () => ReminderEditor },
	Categories: { title: "categories.title", area: "reminders", screen: () => Categories },
	CategoryEditor: { title: "reminders.category", area: "reminders", screen: () => CategoryEditor },
} satisfies Partial<Pushed>;
