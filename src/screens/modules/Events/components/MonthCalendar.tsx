import { EmptyNotice, Page, Section, Stepper } from "@/components";
import { useQuery, useToday, useZoneOffset } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { monthFirstDay, monthWeeks, shiftMonth } from "@/utils/days";
import { eventsAround } from "../database";
import { daysWithEvents, occurrencesOn } from "../utils/occurrences";
import EventRow from "./EventRow";
import MonthGrid from "./MonthGrid";

type Props = { day: Day; onChange: (day: Day) => void };

export default function MonthCalendar({ day, onChange }: Props) {
	useZoneOffset();
	const today = useToday();
	const weeks = monthWeeks(day, useSettings().weekStart);
	const month = monthFirstDay(day);
	const events = useQuery(eventsAround(month, shiftMonth(month, 1)));
	if (!events) return null;

	function stepMonth(step: number): void {
		const next = shiftMonth(month, step);
		onChange(next === monthFirstDay(today) ? today : next);
	}

	const occurrences = occurrencesOn(events, day);
	return (
		<Page>
			<Stepper unit="month" title={showDayHeading(day, "month")} onStep={stepMonth} />
			<MonthGrid
				weeks={weeks}
				selected={day}
				today={today}
				marked={daysWithEvents(events, weeks.flat())}
				onSelect={onChange}
			/>
			<Section title={showDayHeading(day, "full", today)}>
				{occurrences.map((occurrence) => (
					<EventRow key={occurrence.event.id} occurrence={occurrence} />
				))}
				{occurrences.length === 0 && <EmptyNotice emoji="🗓️" title={t("events.empty")} hint={t("events.emptyHint")} />}
			</Section>
		</Page>
	);
}
