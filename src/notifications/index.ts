export { nextFiring, wallTrigger } from "./nextFiring";
export {
	MOMENT_MS,
	PENDING_LIMIT,
	REMINDER_ACTIONS,
	type NotificationRequest,
	type Notifier,
	type ReminderAction,
	type ReminderSubject,
	type Subject,
	type Trigger,
	type UserResponse,
} from "./notifier";
export { openSystemSettings } from "./openSystemSettings";
export { applySchedule, cancelEverything, isPending, onLateAnswer, readPending, type RequestGroup } from "./schedule";
export { isFailing, useScheduleStatus, type ScheduleTrouble } from "./status";
