import { useState } from "react";
import { ShowMore } from "@/components";
import type { Day } from "@/types/time";
import type { Occurrence } from "../types";
import EventRow from "./EventRow";

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

/** A day's rows, folded when there are many. */
export default function DayEvents({ day, occurrences }: { day: Day; occurrences: readonly Occurrence[] }) {
	const [count, setCount] = useState(FIRST_ROWS);
	const hiddenCount = occurrences.length - count;

	return (
		<>
			{occurrences.slice(0, count).map((occurrence) => (
				<EventRow key={`${occurrence.event.id} ${occurrence.day}`} occurrence={occurrence} listedOn={day} />
			))}
			{hiddenCount > 0 && (
				<ShowMore count={hiddenCount} onPress={() => setCount(count + MORE_ROWS)} testID="more-events" />
			)}
		</>
	);
}
