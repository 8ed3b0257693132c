import { bothTexts, joinById, onBothSides, type Copies, type Sides, type Stamped } from "@/utils/copies";
import { followRename, joinNames, type JoinedNames } from "@/utils/joinNames";
import type { MoodEntry, StoredDraft, StoredTag } from "../types";
import { moodDraftOf } from "./draft";
import { STARTER_TAGS, type Starter } from "./tags";

type Mood = Stamped<MoodEntry>;
type Draft = Stamped<StoredDraft>;
type Tag = Stamped<StoredTag & { isAsBuilt?: true }>;

/** `held` has the starters that only one side's moods are tagged with. */
export function joinTags(
	stored: Copies<StoredTag>,
	held: Sides<string>,
	wordFor: (id: Starter) => string,
): JoinedNames<Tag> {
	const withStarters = (tags: Tag[]): Tag[] => [
		...STARTER_TAGS.filter((id) => !tags.some((tag) => tag.id === id)).map((id) => ({
			id,
			name: wordFor(id),
			changedAt: 0,
			isAsBuilt: true as const,
		})),
		...tags,
	];
	const joined = joinNames(onBothSides<Tag, Tag>(stored, withStarters), {
		namesOf: ({ name }) => (name === null ? [] : [name]),
		isAsBuilt: ({ isAsBuilt }) => isAsBuilt === true,
		held,
		ownCopy: ({ name, changedAt }, id) => ({ id, name, changedAt }),
	});
	return { ...joined, rows: joined.rows.filter(({ isAsBuilt }) => !isAsBuilt) };
}

const retagged = (tagIds: string[], homeOf: (id: string) => string): string[] =>
	tagIds.some((id) => homeOf(id) !== id) ? [...new Set(tagIds.map(homeOf))].sort() : tagIds;

/** A draft with a note that would otherwise be lost. */
function keeping(note: string | null, row: Draft): Draft {
	const { draft } = row;
	const both = bothTexts(draft.note, note) ?? "";
	if (both === draft.note) return row;
	return {
		...row,
		draft: { ...draft, note: both, touched: draft.touched && [...new Set([...draft.touched, "note"])] },
	};
}

/** The later of two moods wins, and a note of the phone's that loses becomes a draft for correcting it. */
export function joinMoods(
	moods: Copies<MoodEntry>,
	drafts: Copies<StoredDraft>,
	tags: JoinedNames<Tag>,
): { moods: Mood[]; drafts: Draft[] } {
	const refile = (tagIds: string[]): string[] => retagged(tagIds, (id) => tags.refiled.get(id) ?? id);
	const theirTags = new Map(moods.theirs.map(({ id, tagIds }) => [id, tagIds]));
	const ours = moods.ours.map((mood) => ({
		...mood,
		tagIds: retagged(mood.tagIds, (id) => followRename(id, mood, theirTags.get(mood.id) ?? [], tags)),
	}));
	const rows = joinById({ ours, theirs: moods.theirs.map((mood) => ({ ...mood, tagIds: refile(mood.tagIds) })) });
	const standing = new Map(rows.map((mood) => [mood.id, mood]));

	// One that is older than its entry was saved or given up since.
	const theirs = drafts.theirs
		.filter(({ id, changedAt }) => changedAt >= (standing.get(id)?.changedAt ?? 0))
		.map(({ draft, ...row }) => ({ ...row, draft: { ...draft, tagIds: draft.tagIds && refile(draft.tagIds) } }));
	const joinDraft = (own: Draft, other: Draft): Draft =>
		other.changedAt > own.changedAt ? keeping(own.draft.note, other) : own;
	const kept = new Map(joinById<Draft>({ ours: drafts.ours, theirs }, joinDraft).map((row) => [row.id, row]));

	for (const { id, note } of ours) {
		const { changedAt, ...winner } = standing.get(id) as Mood;
		if (note === null || winner.note?.includes(note)) continue;

		const row = kept.get(id) ?? { id, changedAt, draft: { ...moodDraftOf(winner), note: "", touched: [] } };
		kept.set(id, keeping(note, row));
	}
	return { moods: rows, drafts: [...kept.values()] };
}
