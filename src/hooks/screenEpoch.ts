import { create } from "zustand";

/** The navigator is keyed by this. */
export const useScreenEpoch = create<number>(() => 0);

/** Builds every screen anew, as at launch, so that nothing a screen was holding is left. */
export function restartScreens(): void {
	useScreenEpoch.setState((epoch) => epoch + 1);
}
