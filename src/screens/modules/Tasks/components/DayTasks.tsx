import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, ProgressBar, Section, ShowMore, Stack } from "@/components";
import { usePages, useQuery, type Pages } from "@/hooks";
import { t } from "@/i18n";
import { AreaTheme } from "@/theme";
import type { Day } from "@/types/time";
import { percentOf } from "@/utils/percent";
import { dayCounts, duePage } from "../database";
import type { Task } from "../types";
import { useOverdue } from "../useOverdue";
import OverdueLine from "./OverdueLine";
import TaskRow from "./TaskRow";

const DUE_A_PAGE = 10;

function rowsOf({ items, loadMore }: Pages<Task>, testID: string) {
	const rows = items?.map((task) => <TaskRow key={task.id} task={task} />) ?? [];
	if (!loadMore) return rows;
	return [...rows, <ShowMore key="more" onPress={loadMore} testID={testID} />];
}

function DayProgress({ done, due }: { done: number; due: number }) {
	return (
		<AreaTheme area={done === due ? "reached" : undefined}>
			<Stack row>
				<View style={sheet.bar}>
					<ProgressBar percent={percentOf(done, due)} label={t("tasks.progress", { done, due })} />
				</View>
				<AppText kind="buttonLabel" tone="accent" testID="task-progress">{`${done}/${due}`}</AppText>
				{done === due && <Icon name="checkmark-circle" size={18} />}
			</Stack>
		</AreaTheme>
	);
}

/** Today's tasks with their progress, under those left from earlier days. */
export default function DayTasks({ today }: { today: Day }) {
	const overdue = useOverdue(today);
	const due = usePages((limit, offset) => duePage(today, limit, offset), DUE_A_PAGE);
	const counts = useQuery(dayCounts(today));
	const [expandedOn, setExpandedOn] = useState<Day>();
	if (!counts) return null;

	const isFolded = (overdue.items?.length ?? 0) > 1;
	const isExpanded = expandedOn === today;
	return (
		<Section title={t("tasks.title")} aside={counts.due > 0 && <DayProgress {...counts} />}>
			{isFolded && (
				<OverdueLine
					count={counts.overdue}
					isExpanded={isExpanded}
					onToggle={() => setExpandedOn(isExpanded ? undefined : today)}
				/>
			)}
			{(isExpanded || !isFolded) && rowsOf(overdue, "more-overdue")}
			{rowsOf(due, "more-due")}
		</Section>
	);
}

const sheet = StyleSheet.create({
	bar: { width: 96 },
});
