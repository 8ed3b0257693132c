import { areIntervalsOverlapping } from "date-fns/areIntervalsOverlapping";
import type { Timestamp } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { andThen, checkAll, Problem, refuse, type Checked } from "@/utils/problems";
import { momentOf, readMoment, readPastMoment, type Moment } from "@/utils/readMoment";
import { dayOf, HOUR, instantOf, offsetTextOf, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import type { Fast } from "../types";
import { endedAt, minuteOf, plannedEnd } from "./timer";

const EVENING = "20:00";

/** `end` is null while the fast is running. */
export type FastDraft = { start: Moment; end: Moment | null };

// The form shows minutes, so seconds that the user cannot see must not decide a status or an overlap.
const wholeMinute = (stamp: Timestamp): Timestamp => `${dayOf(stamp)}T${timeOf(stamp)}:00.000${offsetTextOf(stamp)}`;

export function checkFastTimes(draft: FastDraft, saved: Fast, now: Timestamp): Checked<Fast> {
	const fields = checkAll({
		start: readPastMoment(draft.start, now),
		end: draft.end && readPastMoment(draft.end, now),
	});
	return andThen(fields, (times) => {
		if (times.start === saved.start && times.end === saved.end) return { value: saved };
		const start = wholeMinute(times.start);
		if (times.end === null) return { value: { ...saved, start } };

		const end = wholeMinute(times.end);
		if (instantOf(end) <= instantOf(start)) return refuse("end", "endBeforeStart");
		return { value: endedAt({ ...saved, start }, end) };
	});
}

/** The length that the form's times give, if they give one. */
export function minutesIn({ start, end }: FastDraft): number | undefined {
	const [from, to] = [readMoment(start), end && readMoment(end)];
	if (from instanceof Problem || to instanceof Problem || to === null) return;
	return minuteOf(to) > minuteOf(from) ? minuteOf(to) - minuteOf(from) : undefined;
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

/** Where a past fast starts out: from the latest evening whose fast would be over by now. */
export function usualPastFast(targetHours: number, now: Timestamp): FastDraft {
	const latestStart = stampAt(instantOf(now) - targetHours * HOUR);
	const day = timeOf(latestStart) < EVENING ? shiftDay(dayOf(latestStart), -1) : dayOf(latestStart);
	const start = stampOn(day, EVENING);
	return { start: momentOf(start), end: momentOf(stampAt(plannedEnd({ start, targetHours }))) };
}

/** History reads as it was written, and a running fast reads in the zone that the user is in. */
export function draftOf(fast: Fast, isEnding: boolean, now: Timestamp): FastDraft {
	if (fast.end) return { start: momentOf(fast.start), end: momentOf(fast.end) };
	const end = isEnding ? momentOf(stampAt(Math.min(plannedEnd(fast), instantOf(now)))) : null;
	return { start: momentOf(stampAt(instantOf(fast.start))), end };
}
