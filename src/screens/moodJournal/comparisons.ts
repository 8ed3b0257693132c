import type { MoodTag } from "@/screens/modules/Mood";
import { isTracked, type Settings } from "@/settings";
import type { JournalDay } from "./utils/habits";
import { compareHabits, type Comparison } from "./utils/patterns";

/** Mood against all that the owner tracks. */
export function compareTracked(
	days: readonly JournalDay[],
	tags: readonly MoodTag[],
	settings: Settings,
): Comparison[] {
	return compareHabits(days, tags, ({ kind }) => isTracked(settings, kind === "fast" ? "fasting" : kind));
}
