import { useState } from "react";
import { IconButton, Segmented, TabFrame } from "@/components";
import { usePickedDay, useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { MonthCalendar } from "@/screens/modules/Events";
import { WeekGoals } from "@/screens/modules/Goals";
import {
	CalendarTasks,
	FilteredTasks,
	QuickTask,
	startingDay,
	TaskFilters,
	type TaskFilter,
} from "@/screens/modules/Tasks";

const VIEWS = ["tasks", "calendar", "goals"] as const;

export default function PlanTab() {
	const router = useRouter();
	const today = useToday();
	const [view, setView] = useState<(typeof VIEWS)[number]>("tasks");
	const [filter, setFilter] = useState<TaskFilter>("today");
	const [calendarDay, pickCalendarDay] = usePickedDay();
	const [goalDay, pickGoalDay] = usePickedDay();

	// A new record starts where the user is looking.
	const newTask = { dueDate: startingDay(filter, today) };
	const add = {
		tasks: { label: t("tasks.add"), onPress: () => router.navigate("TaskEditor", newTask) },
		calendar: { label: t("events.add"), onPress: () => router.navigate("EventEditor", { date: calendarDay }) },
		goals: { label: t("goals.add"), onPress: () => router.navigate("GoalEditor", { date: goalDay }) },
	}[view];

	const choices = VIEWS.map((value) => ({ value, label: t(`plan.${value}`) }));
	const controls = (
		<>
			<Segmented label={t("tabs.Plan")} choices={choices} value={view} onChange={setView} testID="plan" />
			{view === "tasks" && <TaskFilters value={filter} onChange={setFilter} />}
		</>
	);
	return (
		<TabFrame
			title={t("tabs.Plan")}
			actions={
				<>
					<IconButton
						icon="search"
						label={t("plan.search")}
						onPress={() => router.navigate("Search")}
						testID="open-plan-search"
					/>
					<IconButton look="filled" icon="add" testID="new-in-plan" {...add} />
				</>
			}
			controls={controls}
		>
			{view === "tasks" && <FilteredTasks key={filter} filter={filter} />}
			{view === "calendar" && (
				<MonthCalendar
					day={calendarDay}
					onChange={pickCalendarDay}
					drawBelow={(day) => <CalendarTasks key={day} day={day} />}
				/>
			)}
			{view === "goals" && <WeekGoals day={goalDay} onChange={pickGoalDay} />}
			<QuickTask list={view === "tasks" ? filter : undefined} />
		</TabFrame>
	);
}
