import { ActionButton, EmptyNotice, Section, Stack } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { EventRow, useOccurrences } from "@/screens/modules/Events";
import { activeFast, FastCard } from "@/screens/modules/Fasting";
import { NextReminders, useHasReminders } from "@/screens/modules/Reminders";
import { DayTasks, useHasTasks } from "@/screens/modules/Tasks";
import { AreaTheme } from "@/theme";
import type { Day } from "@/types/time";

/** The running fast, tasks, events and reminders, or the empty state when there are none. */
export default function DayPlan({ today }: { today: Day }) {
	const router = useRouter();
	const fast = useQuery(activeFast());
	const occurrences = useOccurrences(today);
	const hasTasks = useHasTasks(today);
	const hasReminders = useHasReminders(today);
	const isEmpty = fast === null && occurrences?.length === 0 && hasTasks === false && hasReminders === false;

	return (
		<>
			{isEmpty && (
				<EmptyNotice emoji="🌤️" title={t("today.empty")} hint={t("today.emptyHint")}>
					<Stack row wrap centered>
						<ActionButton
							label={t("tasks.add")}
							onPress={() => router.navigate("TaskEditor", { dueDate: today })}
							testID="empty-add-task"
						/>
						<ActionButton
							label={t("today.logWater")}
							onPress={() => router.navigate("WaterEditor", { date: today })}
							testID="empty-log-water"
						/>
					</Stack>
				</EmptyNotice>
			)}
			<AreaTheme area="fasting">{fast && <FastCard fast={fast} />}</AreaTheme>
			<DayTasks today={today} />
			<Section title={t("events.title")}>
				{occurrences?.map((occurrence) => (
					<EventRow key={occurrence.event.id} occurrence={occurrence} />
				))}
			</Section>
			<AreaTheme area="reminders">
				<NextReminders />
			</AreaTheme>
		</>
	);
}
