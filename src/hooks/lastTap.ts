import { create } from "zustand";

/** Two taps on one spot up to 350 ms apart are one. The rest allows for a slow finger. */
const DOUBLE_TAP_MS = 400;

/** `repeats` is true of a button whose every tap counts, such as +1. */
export type Tap = { x: number; y: number; at: number; repeats: boolean };

/** Where the user last tapped. While `isFresh`, another tap there is the second half of a double tap. */
export const useLastTap = create<{ tap?: Tap; isFresh: boolean }>(() => ({ isFresh: false }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function noteTap(tap: Tap): void {
	useLastTap.setState({ tap, isFresh: true });
	clearTimeout(timer);
	timer = setTimeout(() => useLastTap.setState({ isFresh: false }), DOUBLE_TAP_MS);
}

/** Judged by the touches' own times, since a busy app hears of the second one late. */
export function isEchoOf(first: Tap | undefined, second: Tap): boolean {
	return first !== undefined && first === useLastTap.getState().tap && Math.abs(second.at - first.at) < DOUBLE_TAP_MS;
}
