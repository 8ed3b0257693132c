import { checkAll, Problem, type Checked } from "@/utils/problems";
import { isSameText, NAME_LIMIT, readText } from "@/utils/readText";
import type { MoodTag, StoredTag } from "../types";

export const STARTER_TAGS = ["work", "family", "friends", "outdoors", "exercise", "rest", "stress", "unwell"] as const;

export type Starter = (typeof STARTER_TAGS)[number];

export const isStarter = (id: string): id is Starter => STARTER_TAGS.some((starter) => starter === id);

/** The starters that are left, in the reader's language unless renamed, and then the user's own. */
export function tagsFrom(stored: readonly StoredTag[], wordFor: (id: Starter) => string): MoodTag[] {
	const starters = STARTER_TAGS.map((id) => stored.find((tag) => tag.id === id) ?? { id, name: wordFor(id) });
	return [...starters, ...stored.filter(({ id }) => !isStarter(id))].filter((tag): tag is MoodTag => tag.name !== null);
}

/** In the order of the chips. The id of a removed tag gives nothing. */
export function tagNamesOf(tagIds: readonly string[], tags: readonly MoodTag[]): string[] {
	return tags.filter(({ id }) => tagIds.includes(id)).map(({ name }) => name);
}

export function checkTag({ id, name }: MoodTag, tags: readonly MoodTag[]): Checked<MoodTag> {
	const isTaken = tags.some((other) => other.id !== id && isSameText(other.name, name));
	return checkAll({ id, name: isTaken ? new Problem("nameTaken") : readText(name, NAME_LIMIT) });
}

/** A form shows this many tags at first. */
export const SHORT_LIST = 12;

/** The most used, and any that `isKept`, in their usual order. */
export function shortListOf(
	tags: readonly MoodTag[],
	usualIds: readonly string[],
	isKept: (tag: MoodTag) => boolean,
): MoodTag[] {
	const known = new Set(tags.map(({ id }) => id));
	const first = [...new Set([...usualIds.filter((id) => known.has(id)), ...known])].slice(0, SHORT_LIST);
	return tags.filter((tag) => first.includes(tag.id) || isKept(tag));
}
