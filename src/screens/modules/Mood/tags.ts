import { useQuery } from "@/hooks";
import { t } from "@/i18n";
import { STORED_TAGS } from "./database";
import type { MoodTag, StoredTag } from "./types";
import { tagsFrom } from "./utils/tags";

const worded = (stored: StoredTag[]): MoodTag[] => tagsFrom(stored, (id) => t(`moodTags.starter.${id}`));

/** Every tag under the name that it is shown by. */
export async function loadMoodTags(): Promise<MoodTag[]> {
	return worded(await STORED_TAGS.load());
}

export function useMoodTags(): MoodTag[] | undefined {
	const stored = useQuery(STORED_TAGS);
	return stored && worded(stored);
}
