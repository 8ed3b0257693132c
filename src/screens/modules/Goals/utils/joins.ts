import type { Instant } from "@/types/time";
import { changedFields, hasAny } from "@/utils/changedFields";
import {
	joinById,
	joinByPlace,
	later,
	latestFirst,
	sidesBy,
	type Copies,
	type Renames,
	type Sides,
	type Stamped,
} from "@/utils/copies";
import { groupedBy } from "@/utils/groupedBy";
import { likeness, type TwinRule } from "@/utils/twins";
import type { WeeklyGoal } from "../types";
import { goesOn, isSameGoal } from "./weeks";

type Week = Stamped<WeeklyGoal>;

const inOrder = (weeks: readonly Week[]): Week[] => [...weeks].sort((a, b) => a.weekStart.localeCompare(b.weekStart));

const lastChange = (weeks: readonly Week[]): Instant =>
	weeks.reduce((latest, { changedAt }) => Math.max(latest, changedAt), 0);

/** Each repeating goal's latest week, with those that go on first. */
export function latestWeeks(goals: Week[]): Week[] {
	const all = [...groupedBy(goals, ({ seriesId }) => seriesId)].flatMap(([seriesId, weeks]) =>
		seriesId === null ? [] : inOrder(weeks).slice(-1),
	);
	return all.sort((a, b) => Number(goesOn(b)) - Number(goesOn(a)));
}

export const SERIES_TWINS: TwinRule<WeeklyGoal> = {
	idOf: ({ id, seriesId }) => seriesId ?? id,
	likenessOf: ({ title }) => likeness(title),
	fits: isSameGoal,
};

/** Two weeks that both repeat are joined with their series. */
export const WEEK_TWINS: TwinRule<WeeklyGoal> = {
	idOf: ({ id }) => id,
	likenessOf: ({ title, weekStart }) => likeness(title, weekStart),
	fits: (ours, theirs) => isSameGoal(ours, theirs) && (ours.seriesId === null || theirs.seriesId === null),
};

/** A week that was typed again may have been counted again too, so it takes the higher count and not their sum. */
function joinWeek(ours: Week, theirs: Week): Week {
	const week = later(ours, theirs);
	if (ours.id === theirs.id) return week;

	const [{ seriesId, everyWeek, carried } = week] = latestFirst(ours, theirs).filter((each) => each.seriesId !== null);
	return {
		...week,
		seriesId,
		everyWeek,
		carried,
		progress: Math.max(ours.progress, theirs.progress),
		unit: week.unit ?? ours.unit ?? theirs.unit,
	};
}

const detailsOf = ({ title, target, unit }: WeeklyGoal) => ({ title, target, unit });

/** A week that the app started from one that the other side has edited since follows the edit. */
function followingEdits(weeks: Week[], sides: Sides<Week>): Week[] {
	const knew = (side: Week[], week: Week): boolean =>
		side.some((own) => own.weekStart === week.weekStart && !hasAny(changedFields(detailsOf(own), detailsOf(week))));
	const followed: Week[] = [];

	for (const week of weeks) {
		const previous = followed.at(-1);
		const isStale =
			previous &&
			week.changedAt === 0 &&
			!Object.values(sides).some((side) => knew(side, week) && knew(side, previous));
		followed.push(isStale ? { ...week, ...detailsOf(previous) } : week);
	}
	return followed;
}

/** Whether the user turned a goal off on one side after all that they did with it on the other. */
function isTurnedOff(stopped: Week[], running: Week[]): boolean {
	const last = inOrder(stopped).at(-1);
	return last !== undefined && !last.everyWeek && last.changedAt > lastChange(running);
}

/** `mayGoOn` is asked about a goal that would go on although it does not on the phone. */
type MayGoOn = (latest: Week, wasEnded: boolean) => boolean;

function joinSeries(joined: Week[], sides: Sides<Week>, mayGoOn: MayGoOn): Week[] {
	const { ours, theirs } = sides;
	const weeks = ours.length > 0 && theirs.length > 0 ? followingEdits(inOrder(joined), sides) : inOrder(joined);
	const last = weeks.at(-1);
	if (!last || theirs.length === 0) return joined;

	const runs = ours.some(goesOn)
		? theirs.some(goesOn) || !isTurnedOff(theirs, ours)
		: theirs.some(goesOn) &&
			!isTurnedOff(ours, theirs) &&
			mayGoOn({ ...last, changedAt: lastChange(theirs) }, ours.length > 0);
	if (runs) return ours.length === 0 ? weeks : [...weeks.slice(0, -1), { ...last, everyWeek: true, carried: false }];
	return weeks.map((week) =>
		goesOn(week) ? { ...week, ...(week === last ? { everyWeek: false } : { carried: true }) } : week,
	);
}

/** The backup's series have the phone's ids by now. */
export function joinGoals(sides: Copies<WeeklyGoal>, twins: Renames, mayGoOn: MayGoOn): Week[] {
	const placeOf = ({ seriesId, weekStart }: Week): string | null => seriesId && `${seriesId} ${weekStart}`;
	const weeks = joinByPlace(joinById(sides, joinWeek, twins), sides, placeOf, joinWeek);
	const sidesOf = sidesBy(sides, ({ seriesId }) => seriesId);

	return [...groupedBy(weeks, ({ seriesId }) => seriesId)].flatMap(([seriesId, own]) =>
		seriesId === null ? own : joinSeries(own, sidesOf(seriesId), mayGoOn),
	);
}
