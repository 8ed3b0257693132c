/** Tags on moods. The starter tags need no rows, so a new database has none that a backup could disagree with. */
export const MOOD_TAGS = `
	-- The user's own tags, and the starters that were renamed or, with no name, removed.
	CREATE TABLE moodTags (
		id TEXT PRIMARY KEY,
		name TEXT UNIQUE COLLATE NOCASE CHECK (length(name) BETWEEN 1 AND 30)
	) STRICT;

	-- An id that names no tag is passed over, so removing a tag rewrites no entry.
	ALTER TABLE moodEntries ADD COLUMN tagIds TEXT NOT NULL DEFAULT '[]'
		CHECK (json_valid(tagIds) AND tagIds GLOB '[[]*]');

	-- A search reads the notes from here, in far fewer pages than the table has. SQLite keeps it in step however a row arrives.
	CREATE INDEX moodNotes ON moodEntries (date, julianday(at), note) WHERE note IS NOT NULL;
`;
