import { Icon, ListRow } from "@/components";
import { useRouter } from "@/hooks";
import { showDay, showTime, t } from "@/i18n";
import type { Occurrence } from "../utils/occurrences";

function showSpan({ event, firstDay, startTime, endDay, endTime }: Occurrence): string {
	if (firstDay === endDay) return event.allDay ? t("events.allDay") : `${showTime(startTime)} – ${showTime(endTime)}`;
	const [from, to] = [showDay(firstDay, "short"), showDay(endDay, "short", firstDay)];
	if (event.allDay) return `${t("events.allDay")} · ${from} – ${to}`;
	return `${from}, ${showTime(startTime)} – ${to}, ${showTime(endTime)}`;
}

export default function EventRow({ occurrence }: { occurrence: Occurrence }) {
	const router = useRouter();
	const { event, firstDay } = occurrence;
	const repeat = event.repeat === "none" ? "" : ` · ${t(`events.repeats.${event.repeat}`)}`;
	return (
		<ListRow
			title={event.title}
			detail={showSpan(occurrence) + repeat}
			leading={<Icon name="calendar-outline" />}
			onPress={() => router.navigate("EventEditor", { date: firstDay, id: event.id })}
			testID="event-row"
		/>
	);
}
