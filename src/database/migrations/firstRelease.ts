/** Steps 1 to 3, as release 1.0.0 has them. Never edit them. */
export const FIRST_RELEASE: readonly string[] = [
	`
	CREATE TABLE settings (
		id TEXT PRIMARY KEY CHECK (id = 'settings'),
		waterGoalMl INTEGER NOT NULL DEFAULT 2000 CHECK (waterGoalMl BETWEEN 250 AND 10000),
		sleepGoalH REAL NOT NULL DEFAULT 8 CHECK (sleepGoalH BETWEEN 1 AND 16),
		activityGoalMin INTEGER NOT NULL DEFAULT 30 CHECK (activityGoalMin BETWEEN 1 AND 600),
		targetKg REAL CHECK (targetKg BETWEEN 20 AND 400),
		weekStart TEXT NOT NULL DEFAULT 'mon' CHECK (weekStart IN ('mon', 'sun')),
		units TEXT NOT NULL DEFAULT 'metric' CHECK (units IN ('metric', 'imperial'))
	) STRICT;
	INSERT INTO settings (id) VALUES ('settings');

	CREATE TABLE moodEntries (
		id TEXT PRIMARY KEY,
		date TEXT NOT NULL CHECK (date IS date(date)),
		at TEXT NOT NULL CHECK (julianday(at) IS NOT NULL),
		score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 5),
		note TEXT CHECK (length(note) BETWEEN 1 AND 2000)
	) STRICT;
	CREATE INDEX moodEntriesByDay ON moodEntries (date, at);

	CREATE TABLE moodDrafts (
		id TEXT PRIMARY KEY,
		draft TEXT NOT NULL
	) STRICT;

	CREATE TABLE sleepEntries (
		id TEXT PRIMARY KEY,
		date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
		bedtime TEXT NOT NULL CHECK (julianday(bedtime) IS NOT NULL),
		wakeTime TEXT NOT NULL CHECK (julianday(wakeTime) IS NOT NULL),
		quality INTEGER NOT NULL CHECK (quality BETWEEN 1 AND 5),
		durationMin INTEGER NOT NULL CHECK (durationMin BETWEEN 60 AND 960)
	) STRICT;

	CREATE TABLE activityEntries (
		id TEXT PRIMARY KEY,
		date TEXT NOT NULL CHECK (date IS date(date)),
		type TEXT NOT NULL CHECK (type IN ('walk', 'run', 'cycling', 'gym', 'other')),
		minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 600),
		steps INTEGER CHECK (steps BETWEEN 0 AND 200000)
	) STRICT;
	CREATE INDEX activityEntriesByDay ON activityEntries (date);

	CREATE TABLE weightEntries (
		id TEXT PRIMARY KEY,
		date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
		kg REAL NOT NULL CHECK (kg BETWEEN 20 AND 400)
	) STRICT;

	CREATE TABLE waterEntries (
		id TEXT PRIMARY KEY,
		date TEXT NOT NULL CHECK (date IS date(date)),
		at TEXT NOT NULL CHECK (julianday(at) IS NOT NULL),
		ml INTEGER NOT NULL CHECK (ml BETWEEN 50 AND 2000)
	) STRICT;
	CREATE INDEX waterEntriesByDay ON waterEntries (date, at);
	`,
	`
	CREATE TABLE tasks (
		id TEXT PRIMARY KEY,
		title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
		notes TEXT CHECK (length(notes) BETWEEN 1 AND 2000),
		dueDate TEXT CHECK (dueDate IS date(dueDate)),
		dueTime TEXT CHECK (dueTime IS NULL OR (dueDate IS NOT NULL AND dueTime IS strftime('%H:%M', dueTime))),
		priority TEXT NOT NULL CHECK (priority IN ('high', 'medium', 'low')),
		done INTEGER NOT NULL CHECK (done = (doneAt IS NOT NULL)),
		doneAt TEXT,
		createdAt TEXT NOT NULL,
		updatedAt TEXT NOT NULL,
		priorityRank INTEGER AS (CASE priority WHEN 'high' THEN 0 WHEN 'medium' THEN 1 ELSE 2 END) STORED,
		timeRank TEXT AS (coalesce(dueTime, '24:00')) STORED,
		createdRank REAL NOT NULL AS (julianday(createdAt)) STORED
	) STRICT;
	CREATE INDEX tasksByDay ON tasks (dueDate, priorityRank, timeRank, createdRank);
	CREATE INDEX openTasksByDay ON tasks (dueDate, priorityRank, timeRank, createdRank) WHERE NOT done;
	CREATE INDEX openTasksByPriority ON tasks (priorityRank, dueDate, timeRank, createdRank) WHERE NOT done;
	CREATE INDEX doneTasks ON tasks (doneAt) WHERE done;

	CREATE TABLE events (
		id TEXT PRIMARY KEY,
		title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
		start TEXT NOT NULL,
		end TEXT NOT NULL CHECK ((julianday(end) > julianday(start)) IS 1),
		allDay INTEGER NOT NULL CHECK (allDay IN (0, 1)),
		repeat TEXT NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly')),
		notes TEXT CHECK (length(notes) BETWEEN 1 AND 2000),
		isLasting INTEGER AS (repeat <> 'none' OR julianday(end) - julianday(start) > 7) STORED
	) STRICT;
	CREATE INDEX eventsByStart ON events (isLasting, start);

	CREATE TABLE weeklyGoals (
		id TEXT PRIMARY KEY,
		title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
		weekStart TEXT NOT NULL CHECK (weekStart IS date(weekStart, 'weekday 1')),
		target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 100),
		progress INTEGER NOT NULL CHECK (progress >= 0),
		unit TEXT CHECK (length(unit) BETWEEN 1 AND 30)
	) STRICT;
	CREATE INDEX weeklyGoalsByWeek ON weeklyGoals (weekStart);
	`,
	`
	CREATE TABLE fastProtocols (
		id TEXT PRIMARY KEY,
		name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
		fastHours REAL NOT NULL CHECK (fastHours BETWEEN 1 AND 72),
		builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1)),
		hidden INTEGER NOT NULL CHECK (hidden = 0 OR (hidden = 1 AND NOT builtIn))
	) STRICT;
	CREATE TRIGGER keepBuiltInProtocols BEFORE DELETE ON fastProtocols WHEN old.builtIn
	BEGIN SELECT RAISE(ABORT, 'A built-in protocol cannot be deleted'); END;
	INSERT INTO fastProtocols VALUES
		('00000000-0000-4000-8000-000000001212', '12:12', 12, 1, 0),
		('00000000-0000-4000-8000-000000001410', '14:10', 14, 1, 0),
		('00000000-0000-4000-8000-000000001608', '16:8', 16, 1, 0),
		('00000000-0000-4000-8000-000000001806', '18:6', 18, 1, 0),
		('00000000-0000-4000-8000-000000002004', '20:4', 20, 1, 0);

	CREATE TABLE fasts (
		id TEXT PRIMARY KEY,
		protocolId TEXT NOT NULL REFERENCES fastProtocols,
		targetHours REAL NOT NULL CHECK (targetHours BETWEEN 1 AND 72),
		start TEXT NOT NULL,
		end TEXT CHECK (end IS NULL OR (endRank >= startRank) IS 1),
		status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'ended_early')),
		startRank REAL NOT NULL AS (julianday(start)) STORED,
		endRank REAL AS (julianday(end)) STORED,
		CHECK ((status = 'active') = (end IS NULL))
	) STRICT;
	CREATE UNIQUE INDEX oneActiveFast ON fasts (status) WHERE status = 'active';
	CREATE INDEX fastsByEnd ON fasts (endRank);
	CREATE INDEX fastsByProtocol ON fasts (protocolId);

	CREATE TABLE reminderCategories (
		id TEXT PRIMARY KEY,
		name TEXT NOT NULL UNIQUE COLLATE NOCASE CHECK (length(name) BETWEEN 1 AND 30),
		color TEXT NOT NULL
	) STRICT;
	INSERT INTO reminderCategories VALUES
		('00000000-0000-4000-8000-00000000c001', 'Medicine', '#E5484D'),
		('00000000-0000-4000-8000-00000000c002', 'Health', '#30A46C'),
		('00000000-0000-4000-8000-00000000c003', 'Work', '#3E8EED'),
		('00000000-0000-4000-8000-00000000c004', 'Personal', '#E08A00');

	CREATE TABLE reminders (
		id TEXT PRIMARY KEY,
		title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
		time TEXT NOT NULL CHECK (time IS strftime('%H:%M', time)),
		date TEXT CHECK (date IS date(date) AND (date IS NOT NULL) = (repeat = 'once')),
		repeat TEXT NOT NULL CHECK (repeat IN ('once', 'daily', 'weekdays', 'custom')),
		weekdays TEXT NOT NULL CHECK (weekdays NOT GLOB '*[^][,1-7]*' AND (repeat <> 'custom' OR weekdays <> '[]')),
		categoryId TEXT NOT NULL REFERENCES reminderCategories,
		enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
		notificationIds TEXT NOT NULL
	) STRICT;
	CREATE INDEX remindersByDate ON reminders (date, time);
	CREATE INDEX scheduledReminders ON reminders (id) WHERE notificationIds <> '[]';
	`,
];
