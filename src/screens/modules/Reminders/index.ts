export { actOnReminder } from "./actions";
export { answerCheckIn, forgetLostAnswers } from "./checkIn";
export { default as CheckInOffer } from "./components/CheckInOffer";

export { REMINDER_TABLES, reminderTable } from "./database";
export { reminderDestination } from "./destination";
export { planReminderNotifications, planSnoozes } from "./notifications";
export { default as Categories } from "./screens/Categories";
export { default as CategoryEditor } from "./screens/CategoryEditor";
export { default as ReminderEditor } from "./screens/ReminderEditor";
export { default as RemindersTab } from "./screens/RemindersTab";
export { useHasReminders } from "./useHasReminders";
export { useReminderAgenda } from "./useReminderAgenda";
export { recordNotificationIds, ringSkippedReminders } from "./writes";
