export { eventAlerts } from "./alerts";
export { default as MonthCalendar } from "./components/MonthCalendar";
export { default as TodayEvents } from "./components/TodayEvents";
export { eventTable } from "./database";
export { eventDestination } from "./destination";
export { default as EventEditor } from "./screens/EventEditor";
export { useOccurrences } from "./useOccurrences";
