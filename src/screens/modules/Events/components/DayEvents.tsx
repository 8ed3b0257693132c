import { useState } from "react";
import { ActionButton } from "@/components";
import { t } from "@/i18n";
import type { Day, Instant } from "@/types/time";
import type { Occurrence } from "../types";
import { foldedTo, standingOf } from "../utils/standing";
import EventRow from "./EventRow";

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

/** Given `now`, what comes next stands out and what is over recedes. */
type Props = { day: Day; occurrences: readonly Occurrence[]; now?: Instant };

/** A day's rows, folded when there are many. */
export default function DayEvents({ day, occurrences, now }: Props) {
	const [count, setCount] = useState(FIRST_ROWS);
	const hiddenCount = occurrences.length - count;
	return (
		<>
			{foldedTo(count, occurrences, now).map((occurrence) => (
				<EventRow
					key={`${occurrence.event.id} ${occurrence.day}`}
					occurrence={occurrence}
					listedOn={day}
					standing={now === undefined ? undefined : standingOf(occurrence, occurrences, now)}
				/>
			))}
			{hiddenCount > 0 && (
				<ActionButton
					look="bare"
					label={t("events.more", { count: hiddenCount })}
					onPress={() => setCount(count + MORE_ROWS)}
					testID="more-events"
				/>
			)}
		</>
	);
}
