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

/** Each tab has its own, and closes it while another is open. */
export const ScreenGate = createContext(createRedrawGate());
