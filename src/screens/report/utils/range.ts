import type { Day, Timestamp } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { andThen, checkAll, refuse, type Checked } from "@/utils/problems";
import { readPastDay } from "@/utils/readMoment";
import { dayOf } from "@/utils/timestamps";

export const LENGTHS = ["30", "90"] as const;

export type RangeDraft = { range: (typeof LENGTHS)[number] | "custom"; from: string; to: string };

export type Range = { first: Day; last: Day };

export function checkRange({ range, from, to }: RangeDraft, now: Timestamp): Checked<Range> {
	if (range !== "custom") return { value: { first: shiftDay(dayOf(now), 1 - Number(range)), last: dayOf(now) } };

	return andThen(checkAll({ from: readPastDay(from, now), to: readPastDay(to, now) }), ({ from: first, to: last }) =>
		last < first ? refuse("to", "lastDayTooEarly") : { value: { first, last } },
	);
}
