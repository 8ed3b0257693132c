import { EventEditor } from "@/screens/modules/Events";
import { FastEditor, FastHistory, ProtocolEditor } from "@/screens/modules/Fasting";
import type { Pushed } from "./pushed";

export const events = {
	EventEditor: { title: "events.one", area: "plan", screen: () => EventEditor },
	FastHistory: { title: "fasting.history", area: "fasting", screen: () => FastHistory },
	FastEditor: { title: "fasting.one", area: "fasting", screen: () => FastEditor },
	ProtocolEditor: { title: "fasting.protocol", area: "fasting", screen: () => ProtocolEditor },
} satisfies Partial<Pushed>;
