export { nextFiring, wallTrigger } from "./nextFiring";
export {
	PENDING_LIMIT,
	REMINDER_ACTIONS,
	type NotificationRequest,
	type Notifier,
	type ReminderAction,
	type ReminderSubject,
	type Subject,
	type UserResponse,
} from "./notifier";
export { openSystemSettings } from "./openSystemSettings";
export { applySchedule, cancelEverything, isPending, onLateAnswer, readPending, type RequestGroup } from "./schedule";
export { isFailing, useScheduleStatus, type ScheduleTrouble } from "./status";
