/** Events gain three repeats, a last day, an alert, and changes to a part of a repeat. */
export const REPEATING_EVENTS = `
	CREATE TABLE newEvents (
		id TEXT PRIMARY KEY,
		title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
		start TEXT NOT NULL,
		end TEXT NOT NULL CHECK ((julianday(end) > julianday(start)) IS 1),
		allDay INTEGER NOT NULL CHECK (allDay IN (0, 1)),
		repeat TEXT NOT NULL CHECK (repeat IN ('none', 'daily', 'weekdays', 'weekly', 'monthly', 'yearly')),
		notes TEXT CHECK (length(notes) BETWEEN 1 AND 2000),
		zone TEXT NOT NULL DEFAULT '',
		alert INTEGER CHECK (alert IN (0, 10, 60, 1440)),
		lastDay TEXT CHECK (lastDay IS date(lastDay)),
		anchor TEXT CHECK (anchor IS date(anchor)),
		skipped TEXT NOT NULL DEFAULT '[]' CHECK (json_type(skipped) = 'array'),
		seriesId TEXT,
		isLasting INTEGER AS (repeat <> 'none' OR julianday(end) - julianday(start) > 7) STORED,
		-- No occurrence runs past this day, so a repeat that has ended is never read again.
		reach TEXT AS (CASE repeat
			WHEN 'none' THEN substr(end, 1, 10)
			ELSE coalesce(date(julianday(lastDay) + julianday(end) - julianday(start) + 1), '9999-12-31')
		END) STORED
	) STRICT;
	INSERT INTO newEvents (id, title, start, end, allDay, repeat, notes, zone)
		SELECT id, title, start, end, allDay, repeat, notes, zone FROM events ORDER BY rowid;
	DROP TABLE events;
	ALTER TABLE newEvents RENAME TO events;

	CREATE INDEX shortEvents ON events (start) WHERE NOT isLasting;
	CREATE INDEX lastingEvents ON events (reach) WHERE isLasting;
	CREATE INDEX alertingEvents ON events (reach) WHERE alert IS NOT NULL;
	CREATE INDEX eventsBySeries ON events (seriesId) WHERE seriesId IS NOT NULL;
`;
