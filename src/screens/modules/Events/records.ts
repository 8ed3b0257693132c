import { CHANGED_ON, type Joining, type ModuleRecords } from "@/database";
import { DAY, DAY_LIST, TIME, TIMESTAMP } from "@/database/shapes";
import { showNearDay, showRepeat, showTime, t } from "@/i18n";
import { onBothSides, type Stamped } from "@/utils/copies";
import { groupedBy } from "@/utils/groupedBy";
import { dayOf } from "@/utils/timestamps";
import { eventTable } from "./database";
import type { CalendarEvent } from "./types";
import { EVENT_SERIES_TWINS, finalRepeats, joinEvents, SINGLE_EVENT_TWINS } from "./utils/joins";
import { seriesIdOf } from "./utils/series";
import { startAmong } from "./utils/starts";

const KIND = "backup.kinds.events";

/** Each day lists every occurrence that runs over it, so a repeat that outlasts hundreds of its own would hang the app. */
const isShortEnough = (days: string): string =>
	`${days} BETWEEN -2 AND CASE WHEN repeat = 'none' THEN 1e6 WHEN repeat LIKE '%month%' OR repeat LIKE '%year%' THEN 4e4 ELSE 700 END`;

function asAllowed(
	{ now, mayStart }: Joining,
	rows: Stamped<CalendarEvent>[],
	ours: Stamped<CalendarEvent>[],
): Stamped<CalendarEvent>[] {
	const today = dayOf(now);
	const before = groupedBy(ours, seriesIdOf);

	return [...groupedBy(rows, seriesIdOf)].flatMap(([id, parts]) => {
		const start = startAmong(parts, before.get(id) ?? [], today);
		if (!start) return parts;

		const { title, repeat, allDay, startTime, firstDay, changedAt } = start.next;
		const when = repeat === "none" ? showNearDay(firstDay, today) : showRepeat(repeat);
		const detail = [!start.isRepeat && t("alertChoice.title"), !allDay && showTime(startTime), when]
			.filter(Boolean)
			.join(" · ");
		return mayStart({ id, kind: "event", title, detail, changedAt }) ? parts : start.silenced;
	});
}

async function join(joining: Joining): Promise<void> {
	const { now, read, settle, pair } = joining;
	// An event has the day of the zone that it was typed in, so its twin is looked for by its instant.
	const events = await read(
		eventTable,
		({ contested }) => `repeat <> 'none' OR seriesId NOTNULL OR alert NOTNULL AND firstDay >= ?1
			OR ${contested("iif(allDay, firstDay, unixepoch(start))")}`,
		dayOf(now),
	);
	const series = pair(KIND, onBothSides(events, finalRepeats), EVENT_SERIES_TWINS);
	const rows = joinEvents(events, { series, singles: pair(KIND, events, SINGLE_EVENT_TWINS) });
	await settle(eventTable, events, asAllowed(joining, rows, events.ours));
}

export const EVENT_RECORDS: ModuleRecords = {
	tables: [
		{
			table: eventTable,
			countedAs: KIND,
			namedBy: "title",
			shapes: {
				start: TIMESTAMP,
				end: (end) => `${TIMESTAMP(end)} AND ${isShortEnough(`julianday(${end}) - julianday(start)`)}`,
				nights: isShortEnough,
				firstDay: DAY,
				lastDay: DAY,
				anchor: DAY,
				standsFor: DAY,
				skipped: DAY_LIST,
				startTime: TIME,
				endTime: TIME,
			},
			keptSince: `SELECT min(firstDay, coalesce(${CHANGED_ON}, firstDay)) FROM events WHERE rowid = (SELECT min(rowid) FROM events)`,
		},
	],
	join,
};
