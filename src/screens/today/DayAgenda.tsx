import type { ReactNode } from "react";
import { RowGroup, Section, ShowMore } from "@/components";
import { t } from "@/i18n";
import { useEventAgenda } from "@/screens/modules/Events";
import { useReminderAgenda } from "@/screens/modules/Reminders";
import type { Day } from "@/types/time";
import { sum } from "@/utils/sum";

/** Today's events and reminders: what needs the owner now stands over `children`, and the rest by time under them. */
export default function DayAgenda({ today, children }: { today: Day; children: ReactNode }) {
	const agendas = [useReminderAgenda(), useEventAgenda(today)].filter((agenda) => agenda !== undefined);
	const others = agendas.flatMap((agenda) => agenda.others).sort((a, b) => a.at - b.at);
	const foldedCount = sum(agendas.map((agenda) => agenda.foldedCount));

	return (
		<>
			<RowGroup>{agendas.flatMap(({ pressing }) => pressing)}</RowGroup>
			{children}
			{others.length > 0 && (
				<Section title={t("today.schedule")}>
					<RowGroup>
						{others.map(({ row }) => row)}
						{foldedCount > 0 && (
							<ShowMore
								count={foldedCount}
								onPress={() => agendas.forEach(({ unfold }) => unfold())}
								testID="more-schedule"
							/>
						)}
					</RowGroup>
				</Section>
			)}
		</>
	);
}
