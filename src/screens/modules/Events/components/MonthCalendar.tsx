import { Dot, EmptyNotice, MonthGrid, Page, Section, Stepper } from "@/components";
import { useQuery, useToday, useZone } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import { useSettings } from "@/settings";
import { useLook } from "@/theme";
import type { Day } from "@/types/time";
import { monthFirstDay, monthWeeks, shiftMonth } from "@/utils/days";
import { eventsAround } from "../database";
import { daysWithEvents, occurrencesOn } from "../utils/occurrences";
import EventRow from "./EventRow";

type Props = { day: Day; onChange: (day: Day) => void };

export default function MonthCalendar({ day, onChange }: Props) {
	const { colors } = useLook();
	const zone = useZone();
	const today = useToday();
	const weeks = monthWeeks(day, useSettings().weekStart);
	const month = monthFirstDay(day);
	const events = useQuery(eventsAround(month, shiftMonth(month, 1)));
	if (!events) return null;

	function stepMonth(step: number): void {
		const next = shiftMonth(month, step);
		onChange(next === monthFirstDay(today) ? today : next);
	}

	const marked = daysWithEvents(events, weeks.flat(), zone);
	const occurrences = occurrencesOn(events, day, zone);
	return (
		<Page>
			<Stepper unit="month" title={showDayHeading(day, "month")} onStep={stepMonth} />
			<MonthGrid
				selected={day}
				onSelect={onChange}
				testID="calendar"
				markOf={(cell) =>
					marked.has(cell)
						? {
								label: t("events.hasEvents"),
								mark: <Dot color={cell === day ? colors.onFill : colors.bright} size={5} testID={`dot-${cell}`} />,
							}
						: undefined
				}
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
