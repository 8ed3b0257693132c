import { ScheduleWarning } from "@/components";
import { useClock } from "@/hooks";
import { instantOf } from "@/utils/timestamps";
import type { Occurrence } from "../types";
import { ringsAt } from "../utils/ringings";

/** Why an alert that still lies ahead will not ring. */
export default function AlertWarning({ occurrence }: { occurrence: Occurrence }) {
	const isAhead = useClock(({ now, zone }) => (ringsAt(occurrence, zone) ?? 0) > instantOf(now));
	return isAhead && <ScheduleWarning id={occurrence.event.id} />;
}
