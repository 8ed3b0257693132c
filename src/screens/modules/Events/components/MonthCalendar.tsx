import { useMemo, type ReactNode } from "react";
import { ActionButton, Emoji, ListRow, MonthGrid, Page, Section, Stepper } from "@/components";
import { useLoaded, useToday, useZone } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import type { Day } from "@/types/time";
import { monthFirstDay, shiftDay, shiftMonth } from "@/utils/days";
import { eventsOfMonth } from "../database";
import { listedOn } from "../useOccurrences";
import { daysWithEvents } from "../utils/occurrences";
import DayEvents from "./DayEvents";

const monthLastDay = (day: Day): Day => shiftDay(shiftMonth(monthFirstDay(day), 1), -1);

/** `drawBelow` gives what else the shown day holds. */
type Props = { day: Day; onChange: (day: Day) => void; drawBelow?: (day: Day) => ReactNode };

export default function MonthCalendar({ day: wanted, onChange, drawBelow }: Props) {
	const zone = useZone();
	const today = useToday();
	const [day, events] = useLoaded(wanted, eventsOfMonth);
	const month = monthFirstDay(day);
	const marked = useMemo(() => daysWithEvents(events ?? [], month, monthLastDay(month), zone), [events, month, zone]);
	if (!events) return null;
	const mark = { label: t("events.hasEvents") };
	const occurrences = listedOn(day, events, zone);

	function stepMonth(step: number): void {
		const next = shiftMonth(monthFirstDay(wanted), step);
		onChange(next === monthFirstDay(today) ? today : next);
	}

	return (
		<Page>
			<Stepper unit="month" title={showDayHeading(day, "month")} onStep={stepMonth} />
			<MonthGrid
				selected={day}
				onSelect={onChange}
				testID="calendar"
				markOf={(cell) => (marked.has(cell) ? mark : undefined)}
			/>
			<Section
				title={showDayHeading(day, "full", today)}
				aside={
					day !== today && (
						<ActionButton
							look="bare"
							icon="arrow-undo-outline"
							label={t("common.today")}
							aria-label={t("events.backToToday")}
							onPress={() => onChange(today)}
							testID="back-to-today"
						/>
					)
				}
			>
				{occurrences.length > 0 ? (
					<DayEvents key={day} day={day} occurrences={occurrences} />
				) : (
					<ListRow
						leading={<Emoji symbol="🗓️" />}
						title={t("events.empty")}
						detail={t("events.emptyHint")}
						testID="empty"
					/>
				)}
			</Section>
			{drawBelow?.(day)}
		</Page>
	);
}
