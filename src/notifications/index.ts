export { PENDING_LIMIT, type Notifier } from "./notifier";
export { openSystemSettings } from "./openSystemSettings";
export { applySchedule, useScheduleStatus, type RequestGroup, type ScheduleTrouble } from "./schedule";
