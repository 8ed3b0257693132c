export { default as EventRow } from "./components/EventRow";
export { default as MonthCalendar } from "./components/MonthCalendar";
export { default as EventEditor } from "./screens/EventEditor";
export { useOccurrences } from "./useOccurrences";
