import { commit, defineQuery, newId, selectList, selectRows } from "@/database";
import type { Time } from "@/types/time";
import { stampNow } from "@/utils/timestamps";
import { importTable, moodTable, tagTable } from "./database";
import { loadMoodTags } from "./tags";
import type { MoodEntry, MoodImport, MoodTag } from "./types";

const ENTRIES_A_STATEMENT = 1000;

/** `isEdited` is false of one that is as it was imported. */
export type KnownMood = Pick<MoodEntry, "id" | "date" | "score" | "note"> & { time: Time | null; isEdited: 0 | 1 };

/** What an import must not add again. */
export type KnownMoods = { entries: KnownMood[]; importedIds: string[]; tags: MoodTag[] };

export async function loadKnownMoods(): Promise<KnownMoods> {
	const [entries, imports, tags] = await Promise.all([
		selectList<KnownMood>(
			`json_object(
			'id', id, 'date', date, 'time', iif(isTimeKnown, substr(at, 12, 5), NULL), 'score', score, 'note', note, 'isEdited', changedAt > 0
		)`,
			"moodEntries",
		),
		importTable.select(""),
		loadMoodTags(),
	]);
	return {
		entries,
		importedIds: imports.flatMap(({ entryIds }) => entryIds),
		tags,
	};
}

type NewMoods = { entries: MoodEntry[]; tags: MoodTag[] };

/** Writes what `choose` finds to be new, in one transaction. Gives the import, or null if nothing was. */
export function addImport(
	choose: (known: KnownMoods) => NewMoods,
	onProgress: (fraction: number) => void,
): Promise<MoodImport | null> {
	return commit<MoodImport | null>(
		async () => {
			const { entries, tags } = choose(await loadKnownMoods());
			if (entries.length === 0) return { changes: [], result: null };

			const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
			const result = {
				id: newId(),
				at: stampNow(),
				count: entries.length,
				tagIds: idsOf(tags),
				entryIds: idsOf(entries),
			};
			// They get no stamp, so that in a restore any edit wins over the same row as it was imported on another phone.
			const batches = Array.from({ length: Math.ceil(entries.length / ENTRIES_A_STATEMENT) }, (_, batch) =>
				moodTable.replace(
					[],
					entries.slice(batch * ENTRIES_A_STATEMENT, (batch + 1) * ENTRIES_A_STATEMENT),
					() => false,
				),
			);
			return { changes: [...tagTable.replace([], tags), ...batches.flat(), importTable.put(result)], result };
		},
		{ onProgress },
	);
}

export const LAST_IMPORT = defineQuery([importTable], async () => {
	const [last] = await selectRows<Pick<MoodImport, "id" | "at" | "count">>(
		"SELECT id, at, count FROM moodImports ORDER BY changedAt DESC, rowid DESC LIMIT 1",
	);
	return last ?? null;
})();

const broughtBy = (column: "entryIds" | "tagIds"): string =>
	`(SELECT value FROM moodImports, json_each(${column}) WHERE moodImports.id = ?1)`;

export async function countEditedSince(importId: string): Promise<number> {
	const [row] = await selectRows<{ count: number }>(
		`SELECT count(*) AS count FROM moodEntries WHERE id IN ${broughtBy("entryIds")} AND changedAt > 0`,
		importId,
	);
	return row?.count ?? 0;
}

/** Deletes an import's entries, and those of its tags that nothing else uses. */
export function takeBackImport(id: string): Promise<void> {
	const used = `(SELECT value FROM moodEntries, json_each(moodEntries.tagIds) WHERE tagIds <> '[]'
		UNION SELECT value FROM moodDrafts, json_each(draft, '$.tagIds'))`;
	return commit([
		moodTable.change(`DELETE FROM moodEntries WHERE id IN ${broughtBy("entryIds")}`, id),
		tagTable.change(`DELETE FROM moodTags WHERE id IN ${broughtBy("tagIds")} AND id NOT IN ${used}`, id),
		importTable.remove(id),
	]);
}
