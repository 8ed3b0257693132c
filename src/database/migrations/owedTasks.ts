import { IS_REPEAT } from "./repeatCheck";

/** Tasks gain custom repeats, and remember the dates that are owed, that were skipped and that they were moved from. */
export const OWED_TASKS = `
	CREATE TABLE newTasks (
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
		alert INTEGER CHECK (alert IS NULL OR alert IN (0, 10, 60, 1440) AND dueDate IS NOT NULL),
		repeat TEXT NOT NULL DEFAULT 'none' CHECK (${IS_REPEAT}),
		seriesId TEXT,
		anchor TEXT CHECK (anchor IS date(anchor)),
		standsFor TEXT CHECK (standsFor IS date(standsFor)),
		missed INTEGER NOT NULL DEFAULT 0 CHECK (missed = 0 OR missed = 1 AND NOT done AND seriesId IS NOT NULL),
		followsMiss INTEGER NOT NULL DEFAULT 0 CHECK (followsMiss IN (0, 1)),
		isFolded INTEGER NOT NULL DEFAULT 0 CHECK (isFolded = 0 OR isFolded = 1 AND seriesId IS NOT NULL),
		owedBefore TEXT NOT NULL DEFAULT '[]'
			CHECK (owedBefore = '[]' OR json_type(owedBefore) = 'array' AND seriesId IS NOT NULL AND NOT done AND NOT missed),
		priorityRank INTEGER AS (CASE priority WHEN 'high' THEN 0 WHEN 'medium' THEN 1 ELSE 2 END) STORED,
		timeRank TEXT AS (coalesce(dueTime, '24:00')) STORED,
		createdRank REAL NOT NULL AS (julianday(createdAt)) STORED,
		CHECK (iif(
			repeat = 'none',
			coalesce(seriesId, anchor, standsFor) IS NULL,
			seriesId || anchor || standsFor || dueDate IS NOT NULL
		))
	) STRICT;
	INSERT INTO newTasks (
		id, title, notes, dueDate, dueTime, priority, done, doneAt, createdAt, updatedAt,
		alert, repeat, seriesId, anchor, missed, followsMiss, standsFor
	) SELECT
		id, title, notes, dueDate, dueTime, priority, done, doneAt, createdAt, updatedAt,
		alert, repeat, seriesId, anchor, missed, followsMiss, iif(seriesId IS NULL, NULL, dueDate)
	FROM tasks ORDER BY rowid;
	DROP TABLE tasks;
	ALTER TABLE newTasks RENAME TO tasks;

	CREATE INDEX tasksByDay ON tasks (dueDate, priorityRank, timeRank, createdRank);
	CREATE INDEX listedTasksByDay ON tasks (dueDate, priorityRank, timeRank, createdRank)
		WHERE NOT done AND NOT missed AND NOT isFolded;
	CREATE INDEX listedTasksByPriority ON tasks (priorityRank, dueDate, timeRank, createdRank)
		WHERE NOT done AND NOT missed AND NOT isFolded;
	CREATE INDEX doneTasks ON tasks (julianday(doneAt)) WHERE done;
	CREATE INDEX occurrencesByDay ON tasks (seriesId, dueDate) WHERE seriesId IS NOT NULL;
	CREATE INDEX occurrencesBySchedule ON tasks (seriesId, standsFor) WHERE seriesId IS NOT NULL;
	CREATE INDEX openOccurrences ON tasks (seriesId, standsFor) WHERE seriesId IS NOT NULL AND NOT done AND NOT missed;
	CREATE INDEX alertingTasks ON tasks (dueDate) WHERE alert IS NOT NULL AND seriesId IS NULL AND NOT done;

	CREATE TABLE taskSkips (
		id TEXT PRIMARY KEY,
		seriesId TEXT NOT NULL,
		date TEXT NOT NULL CHECK (date IS date(date)),
		UNIQUE (seriesId, date)
	) STRICT;

	-- A skip left no record, only an open occurrence that lies beyond dates still to come.
	WITH RECURSIVE passed (seriesId, repeat, anchor, since, day) AS (
		SELECT seriesId, repeat, anchor, max(anchor, substr(updatedAt, 1, 10)), date(dueDate, '-1 day')
		FROM tasks WHERE seriesId IS NOT NULL AND NOT done AND NOT missed
		UNION ALL
		SELECT seriesId, repeat, anchor, since, date(day, '-1 day') FROM passed WHERE day > since
	)
	INSERT INTO taskSkips SELECT seriesId || ' ' || day, seriesId, day FROM passed
	WHERE day >= since AND CASE repeat
		WHEN 'daily' THEN 1
		WHEN 'weekdays' THEN strftime('%w', day) NOT IN ('0', '6')
		WHEN 'weekly' THEN strftime('%w', day) = strftime('%w', anchor)
		ELSE (repeat = 'monthly' OR strftime('%m', day) = strftime('%m', anchor))
			AND strftime('%d', day) = min(strftime('%d', anchor), strftime('%d', day, 'start of month', '+1 month', '-1 day'))
	END AND NOT EXISTS (SELECT 1 FROM tasks WHERE seriesId = passed.seriesId AND dueDate = day);

	-- A past day that a task was moved away from, and whether it had been done by then.
	CREATE TABLE taskMoves (
		id TEXT PRIMARY KEY,
		taskId TEXT NOT NULL,
		seriesId TEXT,
		date TEXT NOT NULL CHECK (date IS date(date)),
		wasDone INTEGER NOT NULL CHECK (wasDone IN (0, 1)),
		UNIQUE (date, taskId)
	) STRICT;
`;
