import { entryRecords, type TableRecords } from "@/database";
import { draftTable, moodTable, tagTable } from "./database";

const retagged = (ids: string): string => `replace(${ids}, json_quote(?1), json_quote(?2))`;

export const isTagInUse = (id: string): string =>
	`EXISTS (SELECT 1 FROM main.moodEntries WHERE instr(tagIds, json_quote(${id})))`;

export const MOOD_RECORDS: TableRecords[] = [
	{
		table: tagTable,
		join: {
			// A starter, whose id is a word and no UUID, is not renamed or removed under moods that the phone has.
			unless: `id NOT IN (SELECT id FROM main.moodTags) AND length(id) < 36 AND ${isTagInUse("theirs.id")}`,
			ifNamesake: [
				`UPDATE backup.moodEntries SET tagIds = ${retagged("tagIds")} WHERE instr(tagIds, json_quote(?1))`,
				`UPDATE backup.moodDrafts SET draft = json_replace(draft, '$.tagIds', json(${retagged("draft -> 'tagIds'")}))`,
				"DELETE FROM backup.moodTags WHERE id = ?1",
			],
		},
	},
	entryRecords(moodTable, "backup.kinds.moodEntries"),
	{
		table: draftTable,
		// It would offer an old edit over the phone's entry.
		join: { unless: "id IN (SELECT id FROM main.moodEntries)" },
	},
];
