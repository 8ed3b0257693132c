import { createContext } from "react";

/** Holds back a screen's redraws for new results while nobody would see them. */
export type RedrawGate = { pass: (redraw: () => void) => void; close: () => void; open: () => void };

export function createRedrawGate(): RedrawGate {
	let waiting: Set<() => void> | undefined;
	return {
		pass: (redraw) => (waiting ? void waiting.add(redraw) : redraw()),
		close: () => void (waiting ??= new Set()),
		open() {
			const held = waiting;
			waiting = undefined;
			held?.forEach((redraw) => redraw());
		},
	};
}

/** Each screen has its own. A tab closes it while another is open, and a form while it saves and leaves. */
export const ScreenGate = createContext(createRedrawGate());
