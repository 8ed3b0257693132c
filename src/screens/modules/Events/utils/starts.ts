import type { Day } from "@/types/time";
import type { Stamped } from "@/utils/copies";
import { shiftDay } from "@/utils/days";
import type { CalendarEvent } from "../types";
import { nextDay } from "./schedule";
import { isRepeating } from "./series";

type Part = Stamped<CalendarEvent>;

/** A series or a single event that would start repeating or ringing, and its rows if it may not. */
export type EventStart = { next: Part; isRepeat: boolean; silenced: Part[] };

/** What becomes of one series' `parts`, where the phone had `ours`. Undefined if nothing starts. */
export function startAmong(parts: Part[], ours: Part[], today: Day): EventStart | undefined {
	const isAhead = (part: Part): boolean => nextDay(part, today) !== null;
	const repeats = (part: Part): boolean => isRepeating(part) && isAhead(part);
	const rings = (part: Part): boolean => part.alert !== null && isAhead(part);
	const amended = (part: Part, fields: Partial<Part>): Part => ({ ...part, ...fields, changedAt: part.changedAt + 1 });

	function ended(part: Part): Part[] {
		const own = ours.filter(({ id }) => id === part.id);
		if (!isAhead(part)) return [part];
		return isRepeating(part) && part.firstDay < today ? [amended(part, { lastDay: shiftDay(today, -1) })] : own;
	}

	const repeat = !ours.some(repeats) && parts.find(repeats);
	if (repeat) return { next: repeat, isRepeat: true, silenced: parts.flatMap(ended) };

	const next = !ours.some(rings) && parts.find(rings);
	if (!next) return undefined;
	return {
		next,
		isRepeat: false,
		silenced: parts.map((part) => (rings(part) ? amended(part, { alert: null }) : part)),
	};
}
