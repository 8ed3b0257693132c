import { reportFault } from "@/utils/faults";
import type { KeptDraft } from "./types";
import { keepMoodDraft } from "./writes";

const PAUSE_MS = 300;
/** The longest that typing without a pause goes unwritten, and the wait before a failed write is tried again. */
const LONGEST_WAIT_MS = 3000;

export type DraftKeeper = {
	/** Writes the draft after a pause. Null removes it at once. */
	keep: (draft: KeptDraft | null) => void;
	flush: () => Promise<void>;
	/** Runs a write that takes the draft's place. Nothing that was waiting follows it, unless it fails. */
	replaceBy: (write: (draft: KeptDraft | null) => Promise<void>) => Promise<void>;
	/** Holds the draft for one form until the returned function is called. */
	hold: () => () => void;
};

const holds = new Set<{ id: string }>();

/** A draft is not offered to a second form while the first is open or is still writing its last word on it. */
export const isHeld = (id: string): boolean => [...holds].some((hold) => hold.id === id);

export function createDraftKeeper(id: string): DraftKeeper {
	let latest: KeptDraft | null = null;
	let isDue = false;
	let isOpen = true;
	let writing = Promise.resolve();
	let pause: ReturnType<typeof setTimeout> | undefined;
	let deadline: ReturnType<typeof setTimeout> | undefined;

	function markDue(): void {
		isDue = true;
		if (isOpen) deadline ??= setTimeout(() => void flush(), LONGEST_WAIT_MS);
	}

	function stopWaiting(): void {
		clearTimeout(pause);
		clearTimeout(deadline);
		deadline = undefined;
		isDue = false;
	}

	function flush(): Promise<void> {
		if (!isDue) return writing;
		stopWaiting();
		// The form still holds the text, and Save would show the failure.
		writing = keepMoodDraft(id, latest).catch((error: unknown) => {
			reportFault(error);
			markDue();
		});
		return writing;
	}

	function keep(draft: KeptDraft | null): void {
		latest = draft;
		markDue();
		clearTimeout(pause);
		if (draft) pause = setTimeout(() => void flush(), PAUSE_MS);
		else void flush();
	}

	return {
		keep,
		flush,
		async replaceBy(write) {
			const [before, wasDue] = [latest, isDue];
			latest = null;
			stopWaiting();
			await write(before).catch((error: unknown) => {
				latest = before;
				if (wasDue) markDue();
				throw error;
			});
		},
		hold() {
			const hold = { id };
			holds.add(hold);
			isOpen = true;
			return () => {
				isOpen = false;
				void flush().then(() => holds.delete(hold));
			};
		},
	};
}
