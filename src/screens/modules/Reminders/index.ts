export { default as NextReminders } from "./components/NextReminders";
export { recordNotificationIds, reminderTable } from "./database";
export { planReminderNotifications } from "./notifications";
export { default as ReminderEditor } from "./screens/ReminderEditor";
export { default as RemindersTab } from "./screens/RemindersTab";
export { useHasReminders } from "./useHasReminders";
