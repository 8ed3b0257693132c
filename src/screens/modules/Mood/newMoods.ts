import type { Day } from "@/types/time";
import type { MoodEntry } from "./types";

/** `askedAbout` is the day of the check-in that it was logged from. */
type NewMood = MoodEntry & { askedAbout?: Day };

const listeners = new Set<(mood: NewMood) => void>();

/** Tells of each mood that the user logs, once it is saved, until the returned function is called. */
export function onNewMood(listener: (mood: NewMood) => void): () => void {
	listeners.add(listener);
	return () => listeners.delete(listener);
}

export function announceNewMood(mood: NewMood): void {
	listeners.forEach((listener) => listener(mood));
}
