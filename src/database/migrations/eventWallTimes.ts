import type { Timestamp, Zone } from "@/types/time";
import { daysBetween } from "@/utils/days";
import { dayOf, instantOf, stampAt, timeOf } from "@/utils/timestamps";
import { deviceZone } from "@/utils/zone";
import type { Handle } from "../handle";
import { IS_REPEAT } from "./repeatCheck";

/** Events gain custom repeats and are stored by wall time, and one that was changed alone names the day that it stands for. */
export const EVENT_WALL_TIMES = `
	CREATE TABLE newEvents (
		id TEXT PRIMARY KEY,
		title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
		start TEXT NOT NULL,
		end TEXT NOT NULL CHECK ((julianday(end) > julianday(start)) IS 1),
		allDay INTEGER NOT NULL CHECK (allDay IN (0, 1)),
		repeat TEXT NOT NULL CHECK (${IS_REPEAT}),
		notes TEXT CHECK (length(notes) BETWEEN 1 AND 2000),
		alert INTEGER CHECK (alert IN (0, 10, 60, 1440)),
		zone TEXT NOT NULL,
		firstDay TEXT NOT NULL CHECK (firstDay IS date(firstDay)),
		startTime TEXT NOT NULL CHECK (startTime IS strftime('%H:%M', startTime)),
		endTime TEXT NOT NULL CHECK (endTime IS strftime('%H:%M', endTime)),
		nights INTEGER NOT NULL,
		lastDay TEXT CHECK (lastDay IS date(lastDay)),
		anchor TEXT CHECK (anchor IS date(anchor)),
		skipped TEXT NOT NULL DEFAULT '[]' CHECK (json_type(skipped) = 'array'),
		seriesId TEXT,
		repeatId TEXT,
		standsFor TEXT CHECK (standsFor IS date(standsFor)),
		isLasting INTEGER AS (repeat <> 'none' OR julianday(end) - julianday(start) > 7) STORED,
		-- No occurrence runs past this day, so a repeat that has ended is never read again.
		reach TEXT AS (CASE repeat
			WHEN 'none' THEN substr(end, 1, 10)
			ELSE coalesce(date(julianday(lastDay) + nights), '9999-12-31')
		END) STORED
	) STRICT;
	INSERT INTO newEvents (
		id, title, start, end, allDay, repeat, notes, alert, zone, lastDay, anchor, skipped, seriesId,
		firstDay, startTime, endTime, nights
	) SELECT
		id, title, start, end, allDay, repeat, notes, alert, zone, lastDay, anchor, skipped, seriesId,
		substr(start, 1, 10), substr(start, 12, 5), substr(end, 12, 5),
		julianday(substr(end, 1, 10)) - julianday(substr(start, 1, 10))
	FROM events ORDER BY rowid;

	-- Its day was not stored, so it takes the nearest that its series leaves out.
	UPDATE newEvents SET repeatId = nearest.repeatId, standsFor = nearest.day FROM (
		SELECT alone.id, part.id AS repeatId, skip.value AS day, min(abs(julianday(skip.value) - julianday(substr(alone.start, 1, 10))))
		FROM events AS alone
		JOIN events AS part ON part.id = alone.seriesId OR part.seriesId = alone.seriesId
		JOIN json_each(part.skipped) AS skip
		WHERE alone.repeat = 'none' AND alone.seriesId IS NOT NULL GROUP BY alone.id
	) AS nearest WHERE newEvents.id = nearest.id;
	DROP TABLE events;
	ALTER TABLE newEvents RENAME TO events;

	CREATE INDEX shortEvents ON events (start) WHERE NOT isLasting;
	CREATE INDEX lastingEvents ON events (reach) WHERE isLasting;
	CREATE INDEX alertingEvents ON events (reach) WHERE alert IS NOT NULL;
	CREATE INDEX eventsBySeries ON events (seriesId) WHERE seriesId IS NOT NULL;
`;

/**
 * The rest of that step, since SQL knows no zones. An event stored without one takes the phone's, and a repeat's wall
 * times are those of its zone, wherever its timestamps were written.
 */
export async function readEventsInTheirZones({ rows }: Handle): Promise<void> {
	await rows("UPDATE events SET zone = ? WHERE zone = ''", [deviceZone()]);
	const repeats = await rows<{ id: string; start: Timestamp; end: Timestamp; zone: Zone }>(
		"SELECT id, start, end, zone FROM events WHERE repeat <> 'none' AND NOT allDay",
	);
	for (const { id, start, end, zone } of repeats) {
		const [from, to] = [stampAt(instantOf(start), zone), stampAt(instantOf(end), zone)];
		if (from === start && to === end) continue;
		const walls = [dayOf(from), timeOf(from), timeOf(to), daysBetween(dayOf(from), dayOf(to))];
		await rows("UPDATE events SET (firstDay, startTime, endTime, nights) = (?, ?, ?, ?) WHERE id = ?", [...walls, id]);
	}
}
