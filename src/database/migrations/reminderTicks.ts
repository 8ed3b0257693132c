/** Reminders are ticked and snoozed, one can be the mood check-in, and built-in categories can be renamed. */
export const REMINDER_TICKS = `
	ALTER TABLE reminders ADD COLUMN setAt TEXT CHECK (setAt IS NULL OR julianday(setAt) IS NOT NULL);
	ALTER TABLE reminders ADD COLUMN isCheckIn INTEGER NOT NULL DEFAULT 0 CHECK (isCheckIn IN (0, 1));
	CREATE INDEX checkInReminders ON reminders (isCheckIn) WHERE isCheckIn;
	CREATE INDEX remindersByCategory ON reminders (categoryId);

	ALTER TABLE reminderCategories ADD COLUMN isRenamed INTEGER NOT NULL DEFAULT 0 CHECK (isRenamed IN (0, 1));

	CREATE TABLE reminderTicks (
		id TEXT PRIMARY KEY,
		reminderId TEXT NOT NULL REFERENCES reminders ON DELETE CASCADE,
		date TEXT NOT NULL CHECK (date IS date(date)),
		at TEXT NOT NULL CHECK (julianday(at) IS NOT NULL),
		UNIQUE (reminderId, date)
	) STRICT;
	CREATE INDEX reminderTicksByDay ON reminderTicks (date);

	-- A reminder's latest snooze, under the reminder's own id.
	CREATE TABLE reminderSnoozes (
		id TEXT PRIMARY KEY REFERENCES reminders ON DELETE CASCADE,
		date TEXT NOT NULL CHECK (date IS date(date)),
		until INTEGER NOT NULL
	) STRICT;
	CREATE INDEX reminderSnoozesByEnd ON reminderSnoozes (until);
`;
