import { entryRecords, type Joining, type ModuleRecords } from "@/database";
import { json, TEXT_LIST, TIMESTAMP } from "@/database/shapes";
import { onBothSides, type Sides } from "@/utils/copies";
import { draftTable, importTable, moodTable, tagTable } from "./database";
import { starterWord } from "./tags";
import { joinMoods, joinTags } from "./utils/joins";
import { isStarter } from "./utils/tags";

const DRAFT = json((draft) => {
	const typeOf = (path: string): string => `json_type(${draft}, '$.${path}')`;
	const isList = (name: string): string => `(${typeOf(name)} ISNULL OR ${TEXT_LIST(`(${draft} -> '${name}')`)})`;
	return `${draft} ->> 'id' IS id AND ${typeOf("note")} = 'text' AND ${typeOf("at.date")} = 'text' AND ${typeOf("at.time")} = 'text'
		AND ${TIMESTAMP(`(${draft} ->> '$.at.original')`)} AND ${draft} -> 'score' IN ('null', '1', '2', '3', '4', '5')
		AND ${isList("tagIds")} AND ${isList("touched")}`;
});

async function heldStarters({ list }: Joining): Promise<Sides<string>> {
	const tags = await list<string>(
		"DISTINCT tag.value",
		({ own, other }) => `${own}.moodEntries AS mood, json_each(tagIds) AS tag
			WHERE tagIds <> '[]' AND mood.id NOT IN (SELECT id FROM ${other}.moodEntries)`,
	);
	return onBothSides(tags, (ids) => ids.filter(isStarter));
}

async function join(joining: Joining): Promise<void> {
	const { read, settle } = joining;
	const storedTags = await read(tagTable);
	const tags = joinTags(storedTags, await heldStarters(joining), starterWord);
	const drafts = await read(draftTable);
	const moods = await read(
		moodTable,
		({ contested, other }) => `${contested()} OR id IN (SELECT id FROM ${other}.moodDrafts)
			OR tagIds <> '[]' AND EXISTS (SELECT 1 FROM json_each(tagIds) WHERE value IN (SELECT value FROM json_each(?1)))`,
		JSON.stringify([...tags.refiled.keys()]),
	);
	const joined = joinMoods(moods, drafts, tags);

	await settle(tagTable, storedTags, tags.rows);
	await settle(moodTable, moods, joined.moods);
	await settle(draftTable, drafts, joined.drafts);
}

export const MOOD_RECORDS: ModuleRecords = {
	tables: [
		entryRecords(moodTable, "backup.kinds.moodEntries", { shapes: { at: TIMESTAMP, tagIds: TEXT_LIST } }),
		{ table: tagTable, countedAs: "backup.kinds.moodTags", namedBy: "name", hasCommonIds: true },
		{ table: draftTable, countedAs: "backup.kinds.moodDrafts", shapes: { draft: DRAFT } },
		{ table: importTable, shapes: { at: TIMESTAMP, tagIds: TEXT_LIST, entryIds: TEXT_LIST } },
	],
	join,
};
