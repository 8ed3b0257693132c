export { default as QuickFast } from "./components/QuickFast";
export { activeFast, DAILY_FASTS, fastTable } from "./database";
export { planFastNotification } from "./notification";
export { default as FastEditor } from "./screens/FastEditor";
export { default as FastHistory } from "./screens/FastHistory";
export { default as FastingTab } from "./screens/FastingTab";
export { default as ProtocolEditor } from "./screens/ProtocolEditor";
export { adoptChosenProtocol } from "./writes";
export { useShowsFasting } from "./useShowsFasting";
