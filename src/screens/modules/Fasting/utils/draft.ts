import { areIntervalsOverlapping } from "date-fns/areIntervalsOverlapping";
import type { Timestamp } from "@/types/time";
import { andThen, checkAll, refuse, type Checked } from "@/utils/problems";
import { readPastMoment, type Moment } from "@/utils/readMoment";
import { dayOf, instantOf, MINUTE, offsetTextOf, timeOf } from "@/utils/timestamps";
import type { Fast } from "../types";
import { endedAt } from "./timer";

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

/** A running fast reaches up to now. Fasts that only touch do not overlap. */
export function overlapsAny(fast: Fast, others: readonly Fast[], now: Timestamp): boolean {
	const minuteOf = (stamp: Timestamp): number => Math.floor(instantOf(stamp) / MINUTE);
	const interval = ({ start, end }: Fast) => ({
		start: minuteOf(start),
		end: Math.max(minuteOf(end ?? now), minuteOf(start)),
	});
	return others.some((other) => areIntervalsOverlapping(interval(fast), interval(other)));
}
