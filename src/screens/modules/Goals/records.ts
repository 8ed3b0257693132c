import type { Joining, ModuleRecords } from "@/database";
import { DAY } from "@/database/shapes";
import { t } from "@/i18n";
import { onBothSides } from "@/utils/copies";
import { goalTable } from "./database";
import { joinGoals, latestWeeks, SERIES_TWINS, WEEK_TWINS } from "./utils/joins";

const KIND = "backup.kinds.weeklyGoals";

async function join({ read, settle, repoint, pair, mayStart }: Joining): Promise<void> {
	await repoint(goalTable, "seriesId", pair(KIND, onBothSides(await read(goalTable), latestWeeks), SERIES_TWINS));

	const goals = await read(goalTable);
	const rows = joinGoals(goals, pair(KIND, goals, WEEK_TWINS), ({ id, seriesId, title, changedAt }, wasEnded) =>
		mayStart({ id: seriesId ?? id, kind: "goal", title, detail: t("goals.everyWeek"), changedAt, wasEnded }),
	);
	await settle(goalTable, goals, rows);
}

export const GOAL_RECORDS: ModuleRecords = {
	tables: [
		{
			table: goalTable,
			countedAs: KIND,
			namedBy: "title",
			shapes: { weekStart: DAY },
			keptSince: "SELECT min(weekStart) FROM weeklyGoals",
		},
	],
	join,
};
