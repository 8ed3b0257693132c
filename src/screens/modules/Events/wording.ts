import { showDay, showMoment, showTime, t } from "@/i18n";
import type { Day, Timestamp } from "@/types/time";
import { dayOf, timeOf } from "@/utils/timestamps";
import type { Occurrence } from "./types";
import { lastDayTouched } from "./utils/occurrences";

/** An occurrence's times under the heading of `day`, which they do not name again. */
export function showSpan(occurrence: Occurrence, day: Day, today: Day): string {
	const { event, start, end } = occurrence;
	const [firstDay, lastDay] = [dayOf(start), lastDayTouched(occurrence)];
	if (event.allDay) {
		if (firstDay === lastDay) return t("events.allDay");
		return `${t("events.allDay")} · ${showDay(firstDay, "short")} – ${showDay(lastDay, "short", firstDay)}`;
	}
	const show = (stamp: Timestamp, on: Day): string => (on === day ? showTime(timeOf(stamp)) : showMoment(stamp, today));
	return `${show(start, firstDay)} – ${show(end, lastDay)}`;
}
