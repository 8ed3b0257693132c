import { newId, type Joining, type Start } from "@/database";
import { showNearDay, showRepeat, showTime, t } from "@/i18n";
import type { Day } from "@/types/time";
import { onBothSides, sidesBy, type Renames, type Sides, type Stamped } from "@/utils/copies";
import { groupedBy } from "@/utils/groupedBy";
import { dayOf, instantOf } from "@/utils/timestamps";
import { hasAlertAhead } from "./alerts";
import { moveTable, skipTable, taskTable } from "./database";
import type { Occurrence, Task } from "./types";
import { joinRepeat, templateAmong } from "./utils/joinRepeat";
import { joinMoves, joinSkips, joinTasks, SINGLE_TASK_TWINS, TASK_SERIES_TWINS } from "./utils/joins";
import { isOccurrence, isOpen } from "./utils/series";

type Row = Stamped<Task>;

const KIND = "backup.kinds.tasks";

const IS_OPEN = "NOT done AND NOT missed";

/** Finds the repeats that were typed again, by each one's latest row, and gives the backup's rows the phone's series ids. */
async function pairRepeats({ read, pair, repoint }: Joining): Promise<Renames> {
	const latest = await read(
		taskTable,
		({ own }) => `rowid IN (
			SELECT row FROM (SELECT rowid AS row, max((${IS_OPEN}) || standsFor) FROM ${own}.tasks WHERE seriesId NOTNULL GROUP BY seriesId)
		)`,
	);
	// Those that run come first, and each series once.
	const speakers = (tasks: Row[]): Row[] =>
		[
			...groupedBy(
				tasks.filter(isOccurrence).sort((a, b) => rankOf(b).localeCompare(rankOf(a))),
				({ seriesId }) => seriesId,
			).values(),
		].flatMap((rows) => rows.slice(0, 1));
	const twins = pair(KIND, onBothSides(latest, speakers), TASK_SERIES_TWINS);

	await repoint(taskTable, "seriesId", twins);
	await repoint(moveTable, "seriesId", twins);
	return twins;
}

const rankOf = (task: Task): string => `${Number(isOpen(task))}${task.standsFor}`;

function startOf(task: Row, today: Day, isRepeat: boolean): Start {
	const { id, seriesId, title, repeat, dueDate, dueTime, updatedAt, changedAt } = task;
	const when = repeat === "none" ? dueDate && showNearDay(dueDate, today) : showRepeat(repeat);
	const detail = [!isRepeat && t("alertChoice.title"), dueTime && showTime(dueTime), when].filter(Boolean).join(" · ");
	return { id: seriesId ?? id, kind: "task", title, detail, changedAt: Math.max(changedAt, instantOf(updatedAt)) };
}

/** Asks about each repeat that the phone does not run. One that may not start brings only its closed rows. */
async function allowedRows({ now, list, mayStart }: Joining, { ours, theirs }: Sides<Row>): Promise<Row[]> {
	const known = await list<string | null>("DISTINCT seriesId", ({ own }) => `${own}.tasks WHERE seriesId NOTNULL`);
	const running = new Set(ours.filter(isOpen).map(({ seriesId }) => seriesId));
	const stopped = new Set<string | null>();

	for (const [id, rows] of groupedBy(occurrencesAmong(theirs), ({ seriesId }) => seriesId)) {
		const template = !running.has(id) && templateAmong(rows);
		const wasEnded = known.ours.includes(id);
		if (template && !mayStart({ ...startOf(template, dayOf(now), true), wasEnded })) stopped.add(id);
	}
	return theirs.filter((task) => !isOpen(task) || !stopped.has(task.seriesId));
}

/** Asks about each other alert that the phone does not have. */
function withAllowedAlerts({ now, mayStart }: Joining, rows: Row[], ours: Row[]): Row[] {
	const ownerOf = ({ id, seriesId }: Task): string => seriesId ?? id;
	const rings = (task: Task): boolean => isOpen(task) && hasAlertAhead(task, instantOf(now));
	const before = groupedBy(ours, ownerOf);

	return [...groupedBy(rows, ownerOf)].flatMap(([owner, tasks]) => {
		const own = before.get(owner) ?? [];
		const ringing = !own.some(rings) && tasks.find(rings);
		const isAskedAbout = ringing && isOccurrence(ringing) && !own.some(isOpen);
		if (!ringing || isAskedAbout || mayStart(startOf(ringing, dayOf(now), false))) return tasks;
		return tasks.map((task) => (rings(task) ? { ...task, alert: null, changedAt: task.changedAt + 1 } : task));
	});
}

const occurrencesAmong = (tasks: Row[]): Stamped<Occurrence>[] =>
	tasks.filter((task): task is Stamped<Occurrence> => isOccurrence(task));

export async function joinTaskRecords(joining: Joining): Promise<void> {
	const { now, read, settle, pair } = joining;
	const today = dayOf(now);
	const seriesTwins = await pairRepeats(joining);
	const [storedSkips, moves] = [await read(skipTable), await read(moveTable)];
	const skips = joinSkips(storedSkips, seriesTwins);
	const tasks = await read(
		taskTable,
		({ contested }) => `${IS_OPEN} AND (seriesId NOTNULL OR alert NOTNULL AND dueDate >= ?1) OR standsFor >= ?1
			OR missed AND seriesId || standsFor IN (SELECT value FROM json_each(?2))
			OR ${contested("coalesce(seriesId || standsFor, dueDate, '')")}`,
		today,
		JSON.stringify(skips.map(({ seriesId, date }) => seriesId + date)),
	);

	const sides = { ours: tasks.ours, theirs: await allowedRows(joining, tasks) };
	const twins = pair(KIND, sides, SINGLE_TASK_TWINS);
	const joined = joinTasks(sides, twins);
	const sidesOf = sidesBy(onBothSides(sides, occurrencesAmong), ({ seriesId }) => seriesId);
	const skipsOf = groupedBy(skips, ({ seriesId }) => seriesId);
	const typedTwice = new Set(seriesTwins.values());
	const occurrences = [...groupedBy(occurrencesAmong(joined), ({ seriesId }) => seriesId)].flatMap(([id, rows]) =>
		joinRepeat({ rows, sides: sidesOf(id), skips: skipsOf.get(id) ?? [], isTwin: typedTwice.has(id), today, newId }),
	);
	const rows = withAllowedAlerts(
		joining,
		[...joined.filter((task) => !isOccurrence(task)), ...occurrences],
		tasks.ours,
	);

	await settle(taskTable, tasks, rows);
	await settle(skipTable, storedSkips, skips);
	await settle(moveTable, moves, joinMoves(moves, tasks.theirs, rows, twins));
}
