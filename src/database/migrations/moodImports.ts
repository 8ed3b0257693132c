/** A mood's note holds 20,000 characters, and each import remembers what it brought. */
export const MOOD_IMPORTS = `
	CREATE TABLE newMoods (
		id TEXT PRIMARY KEY,
		date TEXT NOT NULL CHECK (date IS date(date)),
		at TEXT NOT NULL CHECK (julianday(at) IS NOT NULL),
		score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 5),
		tagIds TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(tagIds) AND tagIds GLOB '[[]*]'),
		isTimeKnown INTEGER NOT NULL DEFAULT 1 CHECK (isTimeKnown IN (0, 1)),
		changedAt INTEGER NOT NULL DEFAULT 0,
		-- Last, so that reading a score never has to pass a long note.
		note TEXT CHECK (length(note) BETWEEN 1 AND 20000)
	) STRICT;
	INSERT INTO newMoods SELECT id, date, at, score, tagIds, isTimeKnown, changedAt, note FROM moodEntries ORDER BY rowid;
	DROP TABLE moodEntries;
	ALTER TABLE newMoods RENAME TO moodEntries;

	CREATE INDEX moodEntriesByDay ON moodEntries (date, julianday(at));
	CREATE INDEX moodNotes ON moodEntries (date, julianday(at), note) WHERE note IS NOT NULL;

	CREATE TABLE moodImports (
		id TEXT PRIMARY KEY,
		at TEXT NOT NULL,
		count INTEGER NOT NULL,
		changedAt INTEGER NOT NULL DEFAULT 0,
		tagIds TEXT NOT NULL,
		entryIds TEXT NOT NULL
	) STRICT;
`;
