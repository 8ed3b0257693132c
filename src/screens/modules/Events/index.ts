export { eventAlerts } from "./alerts";
export { default as MonthCalendar } from "./components/MonthCalendar";

export { eventTable } from "./database";
export { eventDestination } from "./destination";
export { default as EventEditor } from "./screens/EventEditor";
export { useEventAgenda } from "./useEventAgenda";
export { useEventSearch } from "./useEventSearch";
export { useOccurrences } from "./useOccurrences";
