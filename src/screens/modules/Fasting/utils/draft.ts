import { areIntervalsOverlapping } from "date-fns/areIntervalsOverlapping";
import type { Timestamp } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { andThen, checkAll, Problem, refuse, type Checked } from "@/utils/problems";
import { momentOf, readMoment, readPastMoment, type Moment } from "@/utils/readMoment";
import { dayOf, HOUR, instantOf, offsetTextOf, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import type { Fast } from "../types";
import { endedAt, minuteOf, minutesOf, plannedEnd } from "./timer";

const EVENING = "20:00";

/** `end` is null while the fast is running. */
export type FastDraft = { start: Moment; end: Moment | null };

// The form shows minutes, so seconds that the user cannot see must not decide a status or an overlap.
const wholeMinute = (stamp: Timestamp): Timestamp => `${dayOf(stamp)}T${timeOf(stamp)}:00.000${offsetTextOf(stamp)}`;

function withTimes(fast: Fast, times: Pick<Fast, "start" | "end">): Checked<Fast> {
	if (times.start === fast.start && times.end === fast.end) return { value: fast.end ? endedAt(fast, fast.end) : fast };
	const start = wholeMinute(times.start);
	if (times.end === null) return { value: { ...fast, start } };
	const end = wholeMinute(times.end);
	return instantOf(end) > instantOf(start)
		? { value: endedAt({ ...fast, start }, end) }
		: refuse("end", "endBeforeStart");
}

export function checkFastTimes(draft: FastDraft, fast: Fast, now: Timestamp): Checked<Fast> {
	const fields = checkAll({
		start: readPastMoment(draft.start, now),
		end: draft.end && readPastMoment(draft.end, now),
	});
	return andThen(fields, (times) => withTimes(fast, times));
}

/** The length that History would give a fast with the form's times, if they give one. */
export function minutesIn({ start, end }: FastDraft, fast: Fast): number | undefined {
	const checked = andThen(checkAll({ start: readMoment(start), end: end && readMoment(end) }), (times) =>
		withTimes(fast, times),
	);
	return end && "value" in checked ? minutesOf(checked.value) : undefined;
}

/** A running fast reaches up to now. Fasts that only touch do not overlap. */
export function overlapping(fast: Fast, others: readonly Fast[], now: Timestamp): Fast[] {
	const interval = ({ start, end }: Fast) => ({
		start: minuteOf(start),
		end: Math.max(minuteOf(end ?? now), minuteOf(start)),
	});
	return others.filter((other) => areIntervalsOverlapping(interval(fast), interval(other)));
}

/** The field that an overlap is shown under: the only one that moved, or else Start if that lies in the other fast. */
export function fieldAtFault(fast: Fast, before: Fast | undefined, other: Fast): "start" | "end" {
	if (fast.end === null || (before?.end && minuteOf(before.end) === minuteOf(fast.end))) return "start";
	if (before && minuteOf(before.start) === minuteOf(fast.start)) return "end";
	return minuteOf(fast.start) >= minuteOf(other.start) ? "start" : "end";
}

function usualStart(targetHours: number, now: Timestamp): Moment {
	const latestStart = stampAt(instantOf(now) - targetHours * HOUR);
	const day = timeOf(latestStart) < EVENING ? shiftDay(dayOf(latestStart), -1) : dayOf(latestStart);
	return momentOf(stampOn(day, EVENING));
}

/** Until they are set by hand, a past fast starts on the latest evening whose fast is over by now, and ends at its target. */
export function pastFastTimes(
	byHand: Record<"start" | "end", Moment | null>,
	targetHours: number,
	now: Timestamp,
): FastDraft {
	const start = byHand.start ?? usualStart(targetHours, now);
	const stamp = readMoment(start);
	const target = plannedEnd({ start: stamp instanceof Problem ? start.original : stamp, targetHours });
	return { start, end: byHand.end ?? momentOf(stampAt(target)) };
}

/** History reads as it was written, and a running fast reads in the zone that the user is in. */
export function draftOf(fast: Fast, isEnding: boolean, now: Timestamp): FastDraft {
	if (fast.end) return { start: momentOf(fast.start), end: momentOf(fast.end) };
	const end = isEnding ? momentOf(stampAt(Math.min(plannedEnd(fast), instantOf(now)))) : null;
	return { start: momentOf(stampAt(instantOf(fast.start))), end };
}
