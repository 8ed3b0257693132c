import { create } from "zustand";

/** The app is keyed by this. */
export const useLaunchCount = create<number>(() => 0);

/** Opens the database and builds every screen anew, as at launch, so that nothing a screen was holding is left. */
export function relaunch(): void {
	useLaunchCount.setState((count) => count + 1);
}
