import { showDayHeading, showTime, t } from "@/i18n";
import type { Instant } from "@/types/time";
import type { DueAlert } from "@/utils/alerts";
import { dayOf, stampAt, timeOf } from "@/utils/timestamps";
import { deviceZone } from "@/utils/zone";
import { alertingEvents } from "./database";
import { ringingsAfter } from "./utils/ringings";

/** Soonest first. Every event's next alert is there; `limit` bounds the later ones of repeats. */
export async function eventAlerts(now: Instant, limit: number): Promise<DueAlert[]> {
	const events = await alertingEvents(dayOf(stampAt(now)));
	return ringingsAfter(events, now, limit, deviceZone()).map(({ occurrence: { event, day, start }, at }) => {
		const time = (): string => (event.allDay ? t("events.allDay") : showTime(timeOf(start)));
		const describe = (): string => `${showDayHeading(dayOf(start), "medium")} · ${time()}`;
		return { kind: "event", recordId: event.id, day, at, isWallTime: event.allDay, title: event.title, describe };
	});
}
