/** Past days keep their goals, fasts their protocol's name and repeats their zone, and entries sort as they happened. */
export const KEPT_HISTORY = `
	-- The goals that held before the day in id, back to the row before.
	CREATE TABLE pastGoals (
		id TEXT PRIMARY KEY CHECK (id IS date(id)),
		waterGoalMl INTEGER NOT NULL CHECK (waterGoalMl BETWEEN 250 AND 10000),
		sleepGoalH REAL NOT NULL CHECK (sleepGoalH BETWEEN 1 AND 16),
		activityGoalMin INTEGER NOT NULL CHECK (activityGoalMin BETWEEN 1 AND 600)
	) STRICT;

	ALTER TABLE fasts ADD COLUMN protocolName TEXT NOT NULL DEFAULT '' CHECK (length(protocolName) <= 30);
	UPDATE fasts SET protocolName = (SELECT name FROM fastProtocols WHERE id = protocolId);

	ALTER TABLE events ADD COLUMN zone TEXT NOT NULL DEFAULT '';

	DROP INDEX moodEntriesByDay;
	CREATE INDEX moodEntriesByDay ON moodEntries (date, julianday(at));
	DROP INDEX waterEntriesByDay;
	CREATE INDEX waterEntriesByDay ON waterEntries (date, julianday(at));
`;
