/** Reminders remember when they were due under an earlier schedule, and a tick the mood that made it. */
export const DOSE_HISTORY = `
	ALTER TABLE reminders ADD COLUMN earlierTimes TEXT NOT NULL DEFAULT '{}' CHECK (json_type(earlierTimes) = 'object');
	ALTER TABLE reminderTicks ADD COLUMN moodId TEXT;
`;
