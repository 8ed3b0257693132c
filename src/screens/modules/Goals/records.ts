import type { TableRecords } from "@/database";
import { goalTable } from "./database";

export const GOAL_RECORDS: TableRecords[] = [
	{
		table: goalTable,
		countedAs: "backup.kinds.weeklyGoals",
		join: {
			unless:
				"EXISTS (SELECT 1 FROM main.weeklyGoals WHERE seriesId = theirs.seriesId AND weekStart = theirs.weekStart)",
		},
	},
];
