import type { Timestamp } from "@/types/time";
import { andThen, checkAll, Problem, type Checked } from "@/utils/problems";
import { momentOf, readPastMoment } from "@/utils/readMoment";
import { NOTE_LIMIT, readOptionalText } from "@/utils/readText";
import { dayOf } from "@/utils/timestamps";
import type { MoodDraft, MoodEntry } from "../types";

export function moodDraftOf(entry: MoodEntry): MoodDraft {
	return { id: entry.id, score: entry.score, note: entry.note ?? "", at: momentOf(entry.at) };
}

export function checkMood(draft: MoodDraft, now: Timestamp): Checked<MoodEntry> {
	const fields = checkAll({
		id: draft.id,
		score: draft.score ?? new Problem("unchosen"),
		note: readOptionalText(draft.note, NOTE_LIMIT),
		at: readPastMoment(draft.at, now),
	});
	return andThen(fields, (entry) => ({ value: { ...entry, date: dayOf(entry.at) } }));
}
