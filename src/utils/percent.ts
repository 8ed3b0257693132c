/** Floored, so that 100% always means reached. It may pass 100. */
export function percentOf(part: number, whole: number): number {
	return Math.floor((part * 100) / whole);
}
