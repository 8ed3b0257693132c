import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, ProgressBar, RowGroup, Section, ShowMore, Stack } from "@/components";
import ReachedMark from "@/components/ReachedMark";
import { holdInPlace, useHeldRows, useLoaded, useQuery } from "@/hooks";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { percentOf } from "@/utils/percent";
import { dayCounts, dayTasks } from "../database";
import type { Task } from "../types";
import { useOverdue } from "../useOverdue";
import { shownAmong } from "../utils/lists";
import OverdueLine from "./OverdueLine";
import TaskRow from "./TaskRow";

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

const hold = ({ id }: Task): void => holdInPlace(id, "tasks");

const drawRow = (task: Task) => <TaskRow key={task.id} task={task} onToggle={hold} />;

function DayProgress({ done, due }: { done: number; due: number }) {
	return (
		<Stack row>
			<View style={sheet.bar}>
				<ProgressBar percent={percentOf(done, due)} label={t("tasks.progress", { done, due })} />
			</View>
			<AppText kind="buttonLabel" testID="task-progress">{`${done}/${due}`}</AppText>
			{done === due && <ReachedMark />}
		</Stack>
	);
}

/** Today's tasks with their progress, under those left from earlier days. */
export default function DayTasks({ today }: { today: Day }) {
	const overdue = useOverdue(today);
	const counts = useQuery(dayCounts(today));
	const held = useHeldRows();
	const [isExpanded, setIsExpanded] = useState(false);
	const [wantedRoom, setRoom] = useState(FIRST_ROWS);
	const [room, tasks] = useLoaded(wantedRoom, (rows) => dayTasks(today, rows + MORE_ROWS));
	if (!counts || !tasks || !overdue.items || tasks.length + overdue.items.length === 0) return null;

	const due = shownAmong(tasks, room, ({ id }) => id in held);
	const isFolded = overdue.items.length > 1;
	const showsOverdue = isExpanded || !isFolded;

	return (
		<Section title={t("tasks.title")} aside={counts.due > 0 && <DayProgress {...counts} />}>
			<RowGroup>
				{isFolded && (
					<OverdueLine count={counts.overdue} isExpanded={isExpanded} onToggle={() => setIsExpanded(!isExpanded)} />
				)}
				{showsOverdue && overdue.items.map(drawRow)}
				{showsOverdue && overdue.loadMore && <ShowMore onPress={overdue.loadMore} testID="more-overdue" />}
				{due.map(drawRow)}
				{due.length < tasks.length && (
					<ShowMore count={counts.due - due.length} onPress={() => setRoom(room + MORE_ROWS)} testID="more-due" />
				)}
			</RowGroup>
		</Section>
	);
}

const sheet = StyleSheet.create({
	bar: { width: 96 },
});
