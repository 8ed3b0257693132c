import { Section } from "@/components";
import { useClock, useToday } from "@/hooks";
import { showDuration, showMoment, t } from "@/i18n";
import type { Day, Timestamp } from "@/types/time";
import type { Fast } from "../types";
import { minuteOf } from "../utils/timer";
import FastRow from "./FastRow";

const DAY_MIN = 1440;

function showTimeSince(end: Timestamp, now: Timestamp, today: Day): string {
	const minutes = minuteOf(now) - minuteOf(end);
	// A clock that was set back leaves the end ahead.
	if (minutes < 0) return showMoment(end, today);
	if (minutes === 0) return t("fasting.endedNow");
	const time =
		minutes < 2 * DAY_MIN ? showDuration(minutes) : t("fasting.days", { count: Math.floor(minutes / DAY_MIN) });
	return t("fasting.endedAgo", { time });
}

export default function LastFast({ fast }: { fast: Fast }) {
	const today = useToday();
	const now = useClock((clock) => clock.now);
	return (
		<Section title={t("fasting.lastFast")}>
			<FastRow fast={fast} title={showTimeSince(fast.end ?? fast.start, now, today)} testID="last-fast" />
		</Section>
	);
}
