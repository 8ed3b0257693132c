/** Amounts remember their units, past days their target weight, and moods whether their time was chosen. */
export const TRUE_FIGURES = `
	-- Stored amounts take the units that are in use, so every day keeps the score that it showed.
	ALTER TABLE waterEntries ADD COLUMN units TEXT NOT NULL DEFAULT 'metric' CHECK (units IN ('metric', 'imperial'));
	UPDATE waterEntries SET units = 'imperial' WHERE (SELECT units FROM settings) = 'imperial';
	ALTER TABLE weightEntries ADD COLUMN units TEXT NOT NULL DEFAULT 'metric' CHECK (units IN ('metric', 'imperial'));
	UPDATE weightEntries SET units = 'imperial' WHERE (SELECT units FROM settings) = 'imperial';

	ALTER TABLE pastGoals ADD COLUMN targetKg REAL CHECK (targetKg BETWEEN 20 AND 400);
	UPDATE pastGoals SET targetKg = (SELECT targetKg FROM settings);

	-- A day that was filled in got noon to the millisecond.
	ALTER TABLE moodEntries ADD COLUMN isTimeKnown INTEGER NOT NULL DEFAULT 1 CHECK (isTimeKnown IN (0, 1));
	UPDATE moodEntries SET isTimeKnown = 0 WHERE substr(at, 12, 12) = '12:00:00.000';

	CREATE INDEX activityEntriesByType ON activityEntries (type, date);
`;
