import { useState, type ReactElement } from "react";
import { useClock } from "@/hooks";
import type { Agenda } from "@/types/agenda";
import type { Day } from "@/types/time";
import { HOUR, instantOf } from "@/utils/timestamps";
import EventRow from "./components/EventRow";
import type { Occurrence } from "./types";
import { useOccurrences } from "./useOccurrences";
import { foldedTo, standingOf, type Standing } from "./utils/standing";

const FIRST_OTHERS = 3;
const MORE_OTHERS = 25;

/** The next event presses, and so does the latest that is on, unless it lasts for days. */
export function useEventAgenda(today: Day): Agenda | undefined {
	const occurrences = useOccurrences(today);
	const now = useClock((clock) => instantOf(clock.now));
	const [unfolded, setUnfolded] = useState({ on: today, count: 0 });
	if (!occurrences) return undefined;

	const standing = (occurrence: Occurrence): Standing => standingOf(occurrence, occurrences, now);
	const running = occurrences.filter(
		(each) => standing(each).is === "on" && instantOf(each.end) - instantOf(each.start) < 24 * HOUR,
	);
	const pressing = [...running.slice(-1), ...occurrences.filter((each) => standing(each).is === "next")];
	const others = occurrences.filter((each) => !pressing.includes(each));
	const count = FIRST_OTHERS + (unfolded.on === today ? unfolded.count : 0);
	const draw = (occurrence: Occurrence): ReactElement => (
		<EventRow
			key={`${occurrence.event.id} ${occurrence.day}`}
			occurrence={occurrence}
			listedOn={today}
			standing={standing(occurrence)}
		/>
	);

	return {
		pressing: pressing.map(draw),
		others: foldedTo(count, others, now).map((each) => ({
			at: each.event.allDay ? 0 : instantOf(each.start),
			row: draw(each),
		})),
		foldedCount: Math.max(others.length - count, 0),
		unfold: () => setUnfolded({ on: today, count: count - FIRST_OTHERS + MORE_OTHERS }),
	};
}
