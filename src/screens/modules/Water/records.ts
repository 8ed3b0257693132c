import { entryRecords, type ModuleRecords } from "@/database";
import { TIMESTAMP } from "@/database/shapes";
import { waterTable } from "./database";

export const WATER_RECORDS: ModuleRecords = {
	tables: [
		entryRecords(waterTable, "backup.kinds.waterEntries", {
			shapes: { at: TIMESTAMP },
			trackedAs: "water",
			goal: "waterGoalMl",
		}),
	],
};
