import { Section } from "@/components";
import { useClock } from "@/hooks";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { instantOf } from "@/utils/timestamps";
import { useOccurrences } from "../useOccurrences";
import DayEvents from "./DayEvents";

export default function TodayEvents({ today }: { today: Day }) {
	const occurrences = useOccurrences(today);
	const now = useClock((clock) => instantOf(clock.now));
	if (!occurrences?.length) return null;
	return (
		<Section title={t("events.title")}>
			<DayEvents key={today} day={today} occurrences={occurrences} now={now} />
		</Section>
	);
}
