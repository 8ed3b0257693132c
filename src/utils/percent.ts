/** Floored, so that 100% always means reached. It may pass 100. */
export function percentOf(part: number, whole: number): number {
	return Math.floor((part * 100) / whole);
}

/** A weekly goal's count can pass its target, but its percentage stops at 100. */
export const percentReached = ({ progress, target }: Record<"progress" | "target", number>): number =>
	Math.min(percentOf(progress, target), 100);
