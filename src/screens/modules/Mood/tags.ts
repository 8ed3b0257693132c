import { useQuery } from "@/hooks";
import { t } from "@/i18n";
import { STORED_TAGS } from "./database";
import type { MoodTag, StoredTag } from "./types";
import { tagsFrom, type Starter } from "./utils/tags";

export const starterWord = (id: Starter): string => t(`moodTags.starter.${id}`);

const worded = (stored: StoredTag[]): MoodTag[] => tagsFrom(stored, starterWord);

/** Every tag under the name that it is shown by. */
export async function loadMoodTags(): Promise<MoodTag[]> {
	return worded(await STORED_TAGS.load());
}

export function useMoodTags(): MoodTag[] | undefined {
	const stored = useQuery(STORED_TAGS);
	return stored && worded(stored);
}
