import { ActionButton, EmptyNotice, Stack } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { useOccurrences } from "@/screens/modules/Events";
import { activeFast } from "@/screens/modules/Fasting";
import { useHasReminders } from "@/screens/modules/Reminders";
import { useHasTasks } from "@/screens/modules/Tasks";
import { useIsTracked } from "@/settings";
import type { Day } from "@/types/time";

function DayWithoutTasks({ today }: { today: Day }) {
	const router = useRouter();
	const tracksWater = useIsTracked("water");
	const fast = useQuery(activeFast());
	const occurrences = useOccurrences(today);
	const hasReminders = useHasReminders(today);
	if (fast !== null || occurrences?.length !== 0 || hasReminders !== false) return null;
	return (
		<EmptyNotice emoji="🌤️" title={t("today.empty")} hint={t("today.emptyHint")}>
			<Stack row wrap centered>
				<ActionButton
					label={t("tasks.add")}
					onPress={() => router.navigate("TaskEditor", { dueDate: today })}
					testID="empty-add-task"
				/>
				{tracksWater && (
					<ActionButton
						label={t("today.logWater")}
						onPress={() => router.navigate("WaterEditor", { date: today })}
						testID="empty-log-water"
					/>
				)}
			</Stack>
		</EmptyNotice>
	);
}

/** Shows when there is no task, event, reminder or running fast. A day with tasks reads nothing more for it. */
export default function EmptyDay({ today }: { today: Day }) {
	return useHasTasks(today) === false && <DayWithoutTasks today={today} />;
}
