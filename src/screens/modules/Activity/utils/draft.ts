import type { Timestamp } from "@/types/time";
import { checkAll, type Checked } from "@/utils/problems";
import { readPastDay } from "@/utils/readMoment";
import { isBlank, readNumber } from "@/utils/readNumber";
import type { ActivityEntry } from "../types";

export type ActivityDraft = Omit<ActivityEntry, "date" | "minutes" | "steps"> &
	Record<"date" | "minutes" | "steps", string>;

export function activityDraftOf(entry: ActivityEntry): ActivityDraft {
	return { ...entry, minutes: String(entry.minutes), steps: String(entry.steps ?? "") };
}

export function checkActivity(draft: ActivityDraft, now: Timestamp, saved?: ActivityEntry): Checked<ActivityEntry> {
	return checkAll({
		...draft,
		date: readPastDay(draft.date, now, saved?.date),
		minutes: readNumber(draft.minutes, { min: 1, max: 600 }),
		steps: isBlank(draft.steps) ? null : readNumber(draft.steps, { min: 0, max: 200_000 }),
	});
}
